import {decodeListingShard} from '@havali/domain';
import {readProvider, setUpProvider} from '../../../test/support/providerFixtures';
import {getShards} from '../listings/shards';
import {setProviderAway, updateAvailability} from './updateAvailability';

describe('updateAvailability', () => {
  it.each([
    [{acceptsNightCalls: false}, false],
    [{}, true],
  ])('with %j stores acceptsNightCalls %s', async (fields, expectedValue) => {
    const {context, caller} = await setUpProvider({acceptsNightCalls: true});

    await updateAvailability(context, caller, {workingHours: null, isAway: false, ...fields});

    expect((await readProvider(context)).acceptsNightCalls).toBe(expectedValue);
  });

  it('keeps an away provider listed with its working hours', async () => {
    const {context, caller} = await setUpProvider();
    const workingHours = [...Array(6).fill({opensAt: 1320, closesAt: 120}), null];

    await updateAvailability(context, caller, {workingHours, isAway: true});

    const shard = await getShards(context).doc('tehran_group_plumbing_0').get();
    expect(decodeListingShard(shard.get('rowsJson'))).toMatchObject([
      {id: 'p1', workingHours, isAway: true},
    ]);
  });
});

describe('setProviderAway', () => {
  it('keeps the stored working hours', async () => {
    const workingHours = Array(7).fill({opensAt: 540, closesAt: 1020});
    const {context, caller} = await setUpProvider({workingHours});

    await setProviderAway(context, caller, {isAway: true});

    expect(await readProvider(context)).toMatchObject({isAway: true, workingHours});
  });
});
