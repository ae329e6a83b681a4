import {
  FORMAT_1_DOCUMENTS,
  FORMAT_1_IDS,
  insertFormat1Data,
  insertMigratedFormat1Data,
} from '../../../test/format1/serverFixture';
import {runCommand} from '../../../test/support/adminCommands';
import {createTestContext} from '../../../test/support/testContext';

const PROVIDER_PATH = `providers/${FORMAT_1_IDS.providerId}`;

async function createMigratedContext() {
  const context = createTestContext();
  await insertMigratedFormat1Data(context);
  return context;
}

async function readDocument(context, path: string) {
  return (await context.firestore.doc(path).get()).data();
}

it('keeps every field of a provider, and replaces doneJobCount with a recount', async () => {
  const {doneJobCount, ...unchangedFields} = FORMAT_1_DOCUMENTS[PROVIDER_PATH];

  const provider = await readDocument(await createMigratedContext(), PROVIDER_PATH);

  expect(provider).toMatchObject({...unchangedFields, doneFollowUpCount: 0});
  expect(provider).not.toHaveProperty('doneJobCount');
});

it('copies a name that was changed under format 1 to the open follow-up', async () => {
  const followUp = await readDocument(await createMigratedContext(), 'followUps/pending-1');

  expect(followUp.customerName).toBe('Sara Kamali');
});

it('keeps the converted values when every step runs again', async () => {
  const context = await createMigratedContext();
  const {version, ...expectedFields} = await readDocument(context, PROVIDER_PATH);
  await context.firestore.doc('system/migration').delete();

  await runCommand(context, 'migrate');

  expect(await readDocument(context, PROVIDER_PATH)).toMatchObject(expectedFields);
});

it('prints the format at the end of the migrate command', async () => {
  const context = createTestContext();
  await insertFormat1Data(context);

  expect((await runCommand(context, 'migrate')).at(-1)).toEqual(['Stored data has format 2.']);
});
