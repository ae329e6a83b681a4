import {HOUR_MS, getTehranDayStart, type EpochMs} from '@havali/domain';
import {expect, type Page} from '@playwright/test';
import {fetchInboxMessages} from '../../dev/devServerClient';
import {createFirestorePushSender} from '../../functions/src/notifications/firestorePushSender';
import {SCHEDULED_TASKS} from '../../functions/src/registry';
import {backend, readDevice} from './app';

export async function readNotificationTitles(page: Page) {
  return (await readDevice(page)).notifications.map(({title}) => title);
}

export function expectNotification(page: Page, expectedTitle: string) {
  return expect.poll(() => readNotificationTitles(page)).toContain(expectedTitle);
}

/** Runs the task on every document of the shared project, so no other test may be running. */
export function runScheduledTask(taskName: string, now: EpochMs) {
  const clock = {now: () => now};
  const pushSender = createFirestorePushSender(backend.firestore, clock);
  return SCHEDULED_TASKS[taskName].run({...backend, clock, pushSender});
}

/**
 * Sends the SMS that are due at `now`, and returns those that the user has received, oldest first.
 * The default is within the hours in which account notifications are sent.
 */
export async function collectSmsTexts(
  userId: string,
  now: EpochMs = getTehranDayStart(Date.now(), 1) + 8 * HOUR_MS,
) {
  await runScheduledTask('sendFallbackSms', now);
  const {phone} = (await backend.collections.users.doc(userId).get()).data();
  return (await fetchInboxMessages(phone)).map(({text}) => text).reverse();
}
