import {DAY_MS, decodeListingShard} from '@havali/domain';
import {
  createProfileFields,
  readProvider,
  setUpProvider,
  setUpUser,
} from '../../../test/support/providerFixtures';
import {readDocuments} from '../../../test/support/testContext';
import {getShards} from '../listings/shards';
import {updateProviderProfile} from './updateProviderProfile';
import {updateStatedDetails} from './updateStatedDetails';

const NOW = 300 * DAY_MS;
const STORED_PRICE = {
  skillId: 'faucet-installation',
  amountToman: 300_000,
  unit: 'visit',
  statedAt: DAY_MS,
};

function createDetails(priceOverrides = {}) {
  const {skillId, amountToman, unit} = STORED_PRICE;
  return {
    prices: [{skillId, amountToman, unit, isRenewed: false, ...priceOverrides}],
    experienceYearCount: 12,
    warrantyMonthCount: 6,
    gender: 'male',
  };
}

describe('updateStatedDetails', () => {
  it('lists the price and gender at once', async () => {
    const {context, caller} = await setUpProvider();
    context.clock.setTime(NOW);

    await updateStatedDetails(context, caller, createDetails());

    const [{rowsJson}] = await readDocuments(getShards(context));
    expect(decodeListingShard(rowsJson, 'tehran')).toMatchObject([
      {gender: 'male', prices: [{...STORED_PRICE, statedAt: NOW}]},
    ]);
  });

  it.each([
    [{}, DAY_MS],
    [{isRenewed: true}, NOW],
    [{amountToman: 350_000}, NOW],
    [{unit: 'hour'}, NOW],
  ])('after the change %j sets statedAt to %d', async (change, statedAt) => {
    const {context, caller} = await setUpProvider({prices: [STORED_PRICE]});
    context.clock.setTime(NOW);

    await updateStatedDetails(context, caller, createDetails(change));

    expect((await readProvider(context)).prices).toMatchObject([{statedAt}]);
  });

  it.each([
    {skillId: 'drain-unblocking'},
    {amountToman: 300},
    {amountToman: 1000.5},
    {unit: 'day'},
  ])('rejects a price with %j', async change => {
    const {context, caller} = await setUpProvider();

    await expect(updateStatedDetails(context, caller, createDetails(change))).rejects.toMatchObject(
      {code: 'invalidInput'},
    );
  });

  it('rejects a caller without a provider profile', async () => {
    const {context, caller} = await setUpUser();

    await expect(updateStatedDetails(context, caller, createDetails())).rejects.toMatchObject({
      code: 'forbidden',
    });
  });
});

it('deletes the price of a skill that updateProviderProfile removes', async () => {
  const {context, caller} = await setUpProvider({prices: [STORED_PRICE]});

  await updateProviderProfile(
    context,
    caller,
    createProfileFields({categoryIds: ['drain-unblocking']}),
  );

  expect((await readProvider(context)).prices).toEqual([]);
});
