import {readFileSync, readdirSync} from 'node:fs';
import {join} from 'node:path';
import {PERSONAL_DATA, createPopulatedAccount} from '../../../test/support/populatedAccount';
import {createReviewContext} from '../../../test/support/reviews';
import {deleteAccount} from './deleteAccount';

const SOURCE_DIRECTORY = join(__dirname, '..');
const COLLECTION_ID_PATTERN = /getCollection(?:<\w+>)?\(\s*[\w.]+,\s*'(\w+)'/g;

function listSourceCollectionIds() {
  const source = readdirSync(SOURCE_DIRECTORY, {recursive: true})
    .filter(path => path.endsWith('.ts') && !path.endsWith('.test.ts'))
    .map(path => readFileSync(join(SOURCE_DIRECTORY, path), 'utf8'))
    .join('\n');
  return [...new Set(Array.from(source.matchAll(COLLECTION_ID_PATTERN), ([, id]) => id))];
}

/** Returns the id of each collection that has one of `values` in a document's id or data. */
async function findCollectionsContaining(context, values) {
  const collections = await context.firestore.listCollections();
  const snapshots = await Promise.all(collections.map(collection => collection.get()));
  const collectionIds = snapshots
    .flatMap(({docs}) => docs)
    .filter(document =>
      values.some(value => JSON.stringify([document.id, document.data()]).includes(value)),
    )
    .map(document => document.ref.parent.id);
  return [...new Set(collectionIds)];
}

describe('deleting an account that has used every feature', () => {
  // Fails for a new collection until createPopulatedAccount writes to it, so that the scans cover it.
  it('starts with a document in every collection except pending work, histories and system', async () => {
    const context = await createReviewContext();

    await createPopulatedAccount(context);

    const populatedIds = (await context.firestore.listCollections()).map(({id}) => id);
    const emptyIds = listSourceCollectionIds().filter(id => !populatedIds.includes(id));
    expect(emptyIds.sort()).toEqual([
      'pendingDeletions',
      'pendingSuspensions',
      // The deletion itself writes this one, so the scans cover it.
      'providerHistories',
      'system',
    ]);
  });

  it('leaves its user id, phone numbers and names in no collection, and no stored object', async () => {
    const context = await createReviewContext();
    const {caller} = await createPopulatedAccount(context);

    await deleteAccount(context, caller, {});

    const values = [caller.userId, ...Object.values(PERSONAL_DATA)];
    expect(await findCollectionsContaining(context, values)).toEqual([]);
    expect([...context.objectStorage.fileKeys]).toEqual([]);
  });

  it('leaves its provider id only in the audit log', async () => {
    const context = await createReviewContext();
    const {caller, providerId} = await createPopulatedAccount(context);

    await deleteAccount(context, caller, {});

    expect(await findCollectionsContaining(context, [providerId])).toEqual(['auditLog']);
  });
});
