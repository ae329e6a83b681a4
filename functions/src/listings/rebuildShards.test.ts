import {createProviderFixture} from '../../../test/support/fixtures';
import {insertProvider} from '../../../test/support/insertFixtures';
import {
  changeProvider,
  readListedNames,
  readShardContents,
} from '../../../test/support/listingIndex';
import {createTestContext, readDocuments} from '../../../test/support/testContext';
import {getNameListings} from './nameListings';
import {rebuildShards} from './rebuildShards';
import {getShardAssignments, getShards} from './shards';

async function insertUnindexedProviders(context, providerCount, overrides = {}) {
  const providers = Array.from({length: providerCount}, (_, index) =>
    createProviderFixture({id: `p${index + 1}`, ...overrides}),
  );
  const batch = context.firestore.batch();
  providers.forEach(provider =>
    batch.set(context.collections.providers.doc(provider.id), provider),
  );
  await batch.commit();
  return providers;
}

function runBeforeNextTransaction({firestore}, runAction) {
  jest.spyOn(firestore, 'runTransaction').mockImplementationOnce(async updateFunction => {
    await runAction();
    return firestore.runTransaction(updateFunction);
  });
}

describe('rebuildShards', () => {
  it('indexes providers that have no rows', async () => {
    const context = createTestContext();
    await insertUnindexedProviders(context, 2);

    await rebuildShards(context);

    expect(await readShardContents(context)).toEqual({
      tehran_group_plumbing_0: ['p1', 'p2'],
    });
  });

  it('splits an index that exceeds the fill size', async () => {
    const context = createTestContext();
    await insertUnindexedProviders(context, 3, {displayName: 'x'.repeat(110_000)});

    await rebuildShards(context);

    expect(await readShardContents(context)).toMatchObject({
      tehran_group_plumbing_0: ['p1', 'p2'],
      tehran_group_plumbing_1: ['p3'],
    });
  });

  it('indexes more providers than one batch holds', async () => {
    const context = createTestContext();
    await insertUnindexedProviders(context, 501);

    await rebuildShards(context);

    expect(await readListedNames(context)).toHaveLength(501);
  });

  it('writes nothing when the index is correct', async () => {
    const context = createTestContext();
    await insertProvider(context);
    const previousShards = await readDocuments(getShards(context));

    await rebuildShards(context);

    expect(await readDocuments(getShards(context))).toEqual(previousShards);
  });

  it('replaces an outdated row', async () => {
    const context = createTestContext();
    const {id} = await insertProvider(context);
    await context.collections.providers.doc(id).update({displayName: 'Ali Karimi'});

    await rebuildShards(context);

    expect(await readListedNames(context)).toEqual(['Ali Karimi']);
  });

  it('empties a surplus shard instead of deleting it', async () => {
    const context = createTestContext();
    await insertProvider(context, {id: 'p1'});
    const shard = (await getShards(context).doc('tehran_group_plumbing_0').get()).data();
    await getShards(context).doc('tehran_group_plumbing_1').set(shard);

    await rebuildShards(context);

    expect(await readShardContents(context)).toMatchObject({
      tehran_group_plumbing_0: ['p1'],
      tehran_group_plumbing_1: [],
    });
  });

  it('removes the rows of a provider that has no document', async () => {
    const context = createTestContext();
    const {id} = await insertProvider(context);
    await context.collections.providers.doc(id).delete();

    await rebuildShards(context);

    expect(await readListedNames(context)).toEqual([]);
  });

  it('restores a missing name listing', async () => {
    const context = createTestContext();
    const {id} = await insertProvider(context, {displayName: 'Ali'});
    await getNameListings(context).doc(id).delete();

    await rebuildShards(context);

    expect(await readDocuments(getNameListings(context))).toMatchObject([
      {nameKeys: ['al', 'ali']},
    ]);
  });

  it('deletes a name listing that has no provider', async () => {
    const context = createTestContext();
    await getNameListings(context).doc('p1').set({cityId: 'tehran'});

    await rebuildShards(context);

    expect(await readDocuments(getNameListings(context))).toEqual([]);
  });

  it('restores a missing shard assignment', async () => {
    const context = createTestContext();
    const {id} = await insertProvider(context);
    await getShardAssignments(context).doc(id).delete();

    await rebuildShards(context);

    expect(await readDocuments(getShardAssignments(context))).toEqual([
      {
        shardIds: {
          tehran_group_plumbing: 'tehran_group_plumbing_0',
        },
      },
    ]);
  });

  it.each([
    [{displayName: 'Ali Karimi'}, ['Ali Karimi']],
    [{status: 'Suspended'}, []],
  ])('keeps the change %j that commits after the scan', async (changes, expectedNames) => {
    const context = createTestContext();
    const [provider] = await insertUnindexedProviders(context, 1);
    runBeforeNextTransaction(context, () => changeProvider(context, provider, changes));

    await rebuildShards(context);

    expect(await readListedNames(context)).toEqual(expectedNames);
  });
});
