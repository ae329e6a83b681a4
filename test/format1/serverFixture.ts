import type {Context} from '../../functions/src/core/context';
import {migrateStoredData} from '../../functions/src/migrations/migrateStoredData';
import {createGpsTaggedJpeg} from '../support/imageFixtures';
import {insertServerFixture} from '../support/insertServerFixture';
import fixture from './server.json';

export const FORMAT_1_IDS = fixture.ids;
export const FORMAT_1_DOCUMENTS = fixture.documents;

export async function insertFormat1Data(context: Context) {
  await insertServerFixture(context, fixture);
  const image = await createGpsTaggedJpeg();
  fixture.fileKeys.forEach(fileKey => context.objectStorage.setObject('public', fileKey, image));
}

export async function insertMigratedFormat1Data(context: Context) {
  await insertFormat1Data(context);
  await migrateStoredData(context, () => {});
}
