import {FORMAT_1_IDS, insertMigratedFormat1Data} from '../../../../test/format1/serverFixture';
import {createTestContext, readDocuments} from '../../../../test/support/testContext';
import {findStaleProviders} from '../../listings/findStaleProviders';
import {getNameListings} from '../../listings/nameListings';
import {getShards} from '../../listings/shards';

let context;

beforeEach(async () => {
  context = createTestContext();
  await insertMigratedFormat1Data(context);
});

it('gives a Verified provider a name listing', async () => {
  const listing = await getNameListings(context).doc(FORMAT_1_IDS.providerId).get();

  expect(listing.data()).toMatchObject({cityId: 'tehran'});
});

it('keeps only the group shards', async () => {
  expect(await readDocuments(getShards(context))).toMatchObject([
    {indexKey: 'tehran_group_plumbing', isOnlyShard: true},
  ]);
});

it('leaves no listing to repair', async () => {
  expect(await findStaleProviders(context)).toEqual([]);
});
