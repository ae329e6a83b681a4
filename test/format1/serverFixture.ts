import type {Context} from '../../functions/src/core/context';
import {migrateStoredData} from '../../functions/src/migrations/migrateStoredData';
import {createGpsTaggedJpeg} from '../support/imageFixtures';
import fixture from './server.json';

export const FORMAT_1_IDS = fixture.ids;
export const FORMAT_1_DOCUMENTS = fixture.documents;

function reviveTimestamp(_key, value) {
  return value?.timestampMs === undefined ? value : new Date(value.timestampMs);
}

/** Also stops the clock at the time of the capture, when the open follow-ups are still ahead. */
export async function insertFormat1Data(context: Context) {
  const batch = context.firestore.batch();
  for (const [path, document] of Object.entries(FORMAT_1_DOCUMENTS)) {
    batch.set(context.firestore.doc(path), JSON.parse(JSON.stringify(document), reviveTimestamp));
  }
  await batch.commit();
  const image = await createGpsTaggedJpeg();
  fixture.fileKeys.forEach(fileKey => context.objectStorage.setObject('public', fileKey, image));
  context.clock.now = () => fixture.capturedAt;
}

export async function insertMigratedData(context: Context) {
  await insertFormat1Data(context);
  await migrateStoredData(context, () => {});
}
