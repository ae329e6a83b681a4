import type {TestContext} from './testContext';

/** Returns the path and data of every document as one searchable string. */
export async function serializeDatabase(
  context: TestContext,
  excludedCollectionIds: string[] = [],
) {
  const collections = await context.firestore.listCollections();
  const snapshots = await Promise.all(
    collections
      .filter(({id}) => !excludedCollectionIds.includes(id))
      .map(collection => collection.get()),
  );
  return JSON.stringify(
    snapshots.flatMap(({docs}) => docs).map(document => [document.ref.path, document.data()]),
  );
}
