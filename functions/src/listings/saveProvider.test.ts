import {insertProvider} from '../../../test/support/insertFixtures';
import {
  changeProvider,
  readListedNames,
  readShardContents,
} from '../../../test/support/listingIndex';
import {createTestContext, readDocuments} from '../../../test/support/testContext';
import {getNameListings} from './nameListings';
import {deleteProvider} from './saveProvider';
import {createShard, getShardAssignments, getShards, parseRows} from './shards';

async function padShard(context, byteCount) {
  const reference = getShards(context).doc('tehran_group_plumbing_0');
  const shard = (await reference.get()).data();
  const paddingLength = byteCount - shard.byteCount - ',["padding",""]'.length;
  await reference.set(
    createShard('tehran_group_plumbing', [
      ...parseRows(shard),
      ['padding', 'x'.repeat(paddingLength)],
    ]),
  );
}

describe('saveProvider', () => {
  it('lists a Verified provider in each of its groups', async () => {
    const context = createTestContext();

    await insertProvider(context, {id: 'p1', groupIds: ['plumbing', 'heating']});

    expect(await readShardContents(context)).toEqual({
      tehran_group_heating_0: ['p1'],
      tehran_group_plumbing_0: ['p1'],
    });
  });

  it.each(['PendingVerification', 'Rejected', 'Suspended'])(
    'does not list a %s provider',
    async status => {
      const context = createTestContext();

      await insertProvider(context, {status});

      expect(await readShardContents(context)).toEqual({});
    },
  );

  it('replaces the row of an edited provider', async () => {
    const context = createTestContext();
    const provider = await insertProvider(context);

    await changeProvider(context, provider, {displayName: 'Ali Karimi'});

    expect(await readListedNames(context)).toEqual(['Ali Karimi']);
  });

  it('moves the rows when cityId changes', async () => {
    const context = createTestContext();
    const provider = await insertProvider(context, {id: 'p1'});

    await changeProvider(context, provider, {cityId: 'karaj'});

    expect(await readShardContents(context)).toEqual({
      karaj_group_plumbing_0: ['p1'],
      tehran_group_plumbing_0: [],
    });
  });

  it('writes no shard when only an unlisted field changes', async () => {
    const context = createTestContext();
    const provider = await insertProvider(context);
    const previousShards = await readDocuments(getShards(context));

    await changeProvider(context, provider, {description: 'A new description'});

    expect(await readDocuments(getShards(context))).toEqual(previousShards);
  });

  it.each([
    [{displayName: 'Ali'}, [{cityId: 'tehran', nameKeys: ['al', 'ali']}]],
    [{cityId: 'karaj'}, [{cityId: 'karaj'}]],
    [{ratingAvg: 4.5}, [{ratingAvg: 4.5}]],
    [{status: 'Suspended'}, []],
  ])('applies %j to the name listing', async (changes, expectedListings) => {
    const context = createTestContext();
    const provider = await insertProvider(context);

    await changeProvider(context, provider, changes);

    expect(await readDocuments(getNameListings(context))).toMatchObject(expectedListings);
  });

  it.each([
    [1, [true]],
    [3, [false, false]],
  ])('sets isOnlyShard after %i rows of 90 KB to %j', async (rowCount, expectedValues) => {
    const context = createTestContext();

    for (let index = 0; index < rowCount; index++) {
      await insertProvider(context, {displayName: 'x'.repeat(110_000)});
    }

    const shards = await readDocuments(getShards(context));
    expect(shards.map(shard => shard.isOnlyShard)).toEqual(expectedValues);
  });

  it('opens a new shard when the existing one is filled', async () => {
    const context = createTestContext();
    await insertProvider(context, {id: 'p1'});
    await padShard(context, 200_000);

    await insertProvider(context, {id: 'p2'});

    expect(await readShardContents(context)).toMatchObject({
      tehran_group_plumbing_0: ['p1', 'padding'],
      tehran_group_plumbing_1: ['p2'],
    });
  });

  it('keeps an edited row in a filled shard that is below the maximum size', async () => {
    const context = createTestContext();
    const provider = await insertProvider(context, {id: 'p1', displayName: 'Ali'});
    await padShard(context, 399_999);

    await changeProvider(context, provider, {displayName: 'Reza'});

    expect(await readShardContents(context)).toMatchObject({
      tehran_group_plumbing_0: ['padding', 'p1'],
    });
  });

  it('moves an edited row out of a shard that it would overflow', async () => {
    const context = createTestContext();
    const provider = await insertProvider(context, {id: 'p1', displayName: 'Ali'});
    await padShard(context, 400_000);

    await changeProvider(context, provider, {displayName: 'Reza'});

    expect(await readShardContents(context)).toMatchObject({
      tehran_group_plumbing_0: ['padding'],
      tehran_group_plumbing_1: ['p1'],
    });
  });
});

describe('deleteProvider', () => {
  it('removes the rows, the shard assignment and the name listing', async () => {
    const context = createTestContext();
    const provider = await insertProvider(context);

    await context.firestore.runTransaction(transaction =>
      deleteProvider(context, transaction, provider),
    );

    expect(await readShardContents(context)).toEqual({
      tehran_group_plumbing_0: [],
    });
    expect(await readDocuments(getShardAssignments(context))).toEqual([]);
    expect(await readDocuments(getNameListings(context))).toEqual([]);
  });
});
