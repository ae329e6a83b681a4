// A screen test's remote procedures on its backend. Each function runs in the backend server's process.
import type {CallableName} from '@havali/domain';
import type {FakeSmsSender} from '../../dev/fakes/FakeSmsSender';
import type {FakeObjectStorage} from '../../dev/fakes/FakeObjectStorage';
import type {Context} from '../../functions/src/core/context';
import {CALLABLES, SCHEDULED_TASKS} from '../../functions/src/registry';
import {insertAdminCaller} from '../support/insertFixtures';

export {writeCatalog} from '../../functions/src/admin/writeCatalog';
export {rebuildShards} from '../../functions/src/listings/rebuildShards';
export {insertMigratedFormat1Data} from '../format1/serverFixture';
export {insertMigratedFormat2Data} from '../format2/serverFixture';
export {insertProvider, insertUser} from '../support/insertFixtures';

export async function insertDocuments(
  context: Context,
  collectionName: string,
  documents: {id: string}[],
) {
  const batch = context.firestore.batch();
  documents.forEach(document =>
    batch.set(context.firestore.collection(collectionName).doc(document.id), document),
  );
  await batch.commit();
}

export async function mergeDocument(context: Context, path: string, fields: object) {
  await context.firestore.doc(path).set(fields, {merge: true});
}

export async function readCollection(context: Context, collectionName: string) {
  return (await context.firestore.collection(collectionName).get()).docs.map(snapshot =>
    snapshot.data(),
  );
}

export function callAsUser(context: Context, userId: string, name: CallableName, input: object) {
  return CALLABLES[name](context, {userId, isAdmin: false, ipAddress: '127.0.0.1'}, input);
}

export async function callAsAdmin(context: Context, name: CallableName, input: object) {
  return CALLABLES[name](context, await insertAdminCaller(context), input);
}

export async function runScheduledTasks(context: Context) {
  for (const task of Object.values(SCHEDULED_TASKS)) {
    await task.run(context);
  }
}

/** Stops the server's clock at `time`. */
export async function setServerTime(context: Context, time: number) {
  context.clock.now = () => time;
}

export async function readSmsMessages(context: Context) {
  return (context.smsSender as FakeSmsSender).messages;
}

export async function storeObject(context: Context, fileKey: string) {
  (context.objectStorage as FakeObjectStorage).fileKeys.add(fileKey);
}

export function createCustomToken(context: Context, userId: string) {
  return context.auth.createCustomToken(userId);
}
