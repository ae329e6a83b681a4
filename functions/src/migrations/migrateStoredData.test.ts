import {GrpcStatus} from 'firebase-admin/firestore';
import {createTestContext} from '../../../test/support/testContext';
import {migrateStoredData, readMigrationState} from './migrateStoredData';

const DOCUMENT_IDS = Array.from({length: 250}, (_, index) => String(index).padStart(3, '0'));

let context;

/** Returns the ids that the step visited. It fails at `failingId`. */
async function runMigration(failingId?: string) {
  const visitedIds = [];
  async function migrateDocument(_context, {id}) {
    if (id === failingId) {
      throw new Error('Connection lost');
    }
    visitedIds.push(id);
  }
  await migrateStoredData(context, () => {}, [
    {name: 'format2/items', collectionName: 'items', migrateDocument},
  ]);
  return visitedIds;
}

beforeEach(async () => {
  context = createTestContext();
  const batch = context.firestore.batch();
  DOCUMENT_IDS.forEach(id => batch.set(context.firestore.doc(`items/${id}`), {}));
  await batch.commit();
});

it('visits every document once across pages', async () => {
  expect(await runMigration()).toEqual(DOCUMENT_IDS);
});

it('repeats a document whose transaction was aborted', async () => {
  const migrateDocument = jest
    .fn()
    .mockRejectedValueOnce({code: GrpcStatus.ABORTED})
    .mockResolvedValue(undefined);

  await migrateStoredData(context, () => {}, [
    {name: 'format2/items', collectionName: 'items', migrateDocument},
  ]);

  expect(migrateDocument.mock.calls.filter(([, {id}]) => id === '000')).toHaveLength(2);
});

it('records format 2', async () => {
  await runMigration();

  expect((await readMigrationState(context)).format).toBe(2);
});

it('skips a completed step', async () => {
  await runMigration();

  expect(await runMigration()).toEqual([]);
});

describe('an interrupted run', () => {
  it('names the step and the document', async () => {
    await expect(runMigration('150')).rejects.toThrow('Step format2/items failed at items/150');
  });

  it('leaves the format at 1', async () => {
    await Promise.allSettled([runMigration('150')]);

    expect((await readMigrationState(context)).format).toBe(1);
  });

  it('resumes at the unfinished page', async () => {
    await Promise.allSettled([runMigration('150')]);

    expect(await runMigration()).toEqual(DOCUMENT_IDS.slice(100));
  });
});
