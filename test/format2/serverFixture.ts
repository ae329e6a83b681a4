import type {Context} from '../../functions/src/core/context';
import {migrateStoredData} from '../../functions/src/migrations/migrateStoredData';
import {insertServerFixture} from '../support/insertServerFixture';
import fixture from './server.json';

export async function insertMigratedFormat2Data(context: Context) {
  await insertServerFixture(context, fixture);
  await migrateStoredData(context, () => {});
}
