import {HOUR_MS, MINUTE_MS} from '@havali/domain';
import {
  FORMAT_1_DOCUMENTS,
  FORMAT_1_IDS,
  insertFormat1Data,
} from '../../../../test/format1/serverFixture';
import {readFollowUp} from '../../../../test/support/followUpContext';
import {listSmsTexts} from '../../../../test/support/smsSweeps';
import {createTestContext, readDocuments} from '../../../../test/support/testContext';
import {dispatchReminders} from '../../followUps/dispatchReminders';
import {sendFallbackSms} from '../../notifications/sendFallbackSms';
import {migrateStoredData} from '../migrateStoredData';

const CANCELLATION_PATH = 'notifications/TdfbQEGRz9t4phuRuWWG';
const CANCELLATION_TEXT = 'Havali: The job on 14 Jan at 10:00 was cancelled by the customer.';
const CONFIRMED = FORMAT_1_DOCUMENTS['followUps/confirmed-1'];
const PENDING = FORMAT_1_DOCUMENTS['followUps/pending-1'];

/** Merges `fieldsByPath` into the format 1 fixture before the migration. */
async function createMigratedContext(fieldsByPath = {}) {
  const context = createTestContext();
  await insertFormat1Data(context);
  for (const [path, fields] of Object.entries(fieldsByPath)) {
    await context.firestore.doc(path).set(fields, {merge: true});
  }
  await migrateStoredData(context, () => {});
  return context;
}

async function runTasksAt(context, time: number) {
  context.clock.now = () => time;
  await dispatchReminders(context);
  await sendFallbackSms(context);
}

it('sends the pending SMS that are still true', async () => {
  const context = await createMigratedContext();

  await runTasksAt(context, context.clock.now() + 5 * MINUTE_MS);

  expect(listSmsTexts(context).sort()).toEqual([
    'Havali: New job request for 15 Jan at 10:00. Answer in the app.',
    CANCELLATION_TEXT,
    'Havali: The job on 16 Jan at 10:00 was declined by the specialist.',
  ]);
});

it.each([
  ['resumes an SMS that format 1 abandoned', 15, true],
  ['does not repeat an SMS that format 1 sent', 1, false],
])('%s', async (_title, smsAttemptCount, isExpected) => {
  const context = await createMigratedContext({
    [CANCELLATION_PATH]: {smsDueAt: null, isSmsCounted: true, smsAttemptCount},
  });

  await runTasksAt(context, context.clock.now());

  expect(listSmsTexts(context).includes(CANCELLATION_TEXT)).toBe(isExpected);
});

it('deletes the alarm reports', async () => {
  const context = await createMigratedContext();

  expect(await readDocuments(context.firestore.collection('alarmReports'))).toEqual([]);
});

it('sends the reminder SMS to a user who had reported an alarm', async () => {
  const context = await createMigratedContext();
  await runTasksAt(context, CONFIRMED.reminderDueAt);

  await runTasksAt(context, CONFIRMED.reminderDueAt + 2 * MINUTE_MS);

  expect(context.smsSender.messages).toContainEqual(
    expect.objectContaining({phone: '09351112233', templateName: 'followUpReminder'}),
  );
});

it('sets a shorter lead on a follow-up that was confirmed after its reminder time', async () => {
  const scheduledAt = CONFIRMED.updatedAt + 5 * HOUR_MS;

  const context = await createMigratedContext({
    'followUps/confirmed-1': {scheduledAt, leadMinutes: 1440, reminderDueAt: null},
  });

  expect((await readFollowUp(context, 'confirmed-1')).reminderDueAt).toBe(
    scheduledAt - 3 * HOUR_MS,
  );
});

it.each([
  [
    'Declined',
    'blocks/block-1',
    {customerId: PENDING.customerId, providerUserId: PENDING.providerUserId},
  ],
  ['Cancelled', `providers/${FORMAT_1_IDS.providerId}`, {status: 'Suspended'}],
])('stores %s on a request that %s left open', async (expectedState, path, fields) => {
  const context = await createMigratedContext({[path]: fields});

  expect((await readFollowUp(context, 'pending-1')).state).toBe(expectedState);
});
