import {HOUR_MS, MINUTE_MS, createProviderLink} from '@havali/domain';
import {expect} from '@playwright/test';
import {
  backend,
  expectText,
  getVisibleText,
  launchApp,
  openLink,
  pressControl,
  readDevice,
  updateDevice,
} from '../browser/app';
import {callAsUser} from '../browser/callables';
import {
  chooseTime,
  insertParties,
  insertVisit,
  launchOnBothPhones,
  launchOnFollowUp,
  openFollowUpForm,
  pressMenuCommand,
  returnFromDialer,
} from '../browser/followUps';
import {collectSmsTexts, expectNotification, runScheduledTask} from '../browser/notifications';
import {test} from '../browser/twoPhones';

function disableNotifications(userId: string) {
  return backend.collections.users.doc(userId).update({areNotificationsEnabled: false});
}

test('the sheet after a call promises a reminder only for a confirmed time', async ({page}) => {
  const {customerId, providerId, providerUserId} = await insertParties();
  await launchApp(page, {userId: customerId});
  await openLink(page, createProviderLink(providerId));
  await pressControl(page, /^Call/);
  await returnFromDialer(page);
  const hint = await getVisibleText(page, /^Save the time/).textContent();
  await pressControl(page, 'We agreed on a time');
  await pressControl(page, 'Save follow-up');
  await expectText(page, 'Sent to the specialist');
  await updateDevice(page, {platform: 'ios', isAppOpen: false});

  const {docs} = await backend.collections.followUps.where('customerId', '==', customerId).get();
  const {reminderDueAt} = docs[0].data();
  await runScheduledTask('dispatchReminders', reminderDueAt);

  expect(await collectSmsTexts(providerUserId, reminderDueAt + 3 * MINUTE_MS)).toEqual([
    expect.stringMatching(/^Havali: New job request for .* at 10:00\. Answer in the app\.$/),
    expect.stringMatching(/^Havali: The request for .* at 10:00 still needs your answer\.$/),
  ]);
  expect(await collectSmsTexts(customerId, reminderDueAt + 3 * MINUTE_MS)).toEqual([]);
  expect(hint).toBe('Save the time. Once the specialist confirms, we remind you both.');
});

test('a request for a time four minutes ahead reaches a closed phone before that time', async ({
  page,
}) => {
  const {customerId, providerId, providerUserId} = await insertParties();
  const id = crypto.randomUUID();
  const scheduledAt = Date.now() + 4 * MINUTE_MS;
  await callAsUser(customerId, 'createFollowUp', {
    id,
    providerId,
    scheduledAt,
    title: 'Burst pipe',
    note: '',
    leadMinutes: 60,
  });
  await launchOnFollowUp(page, customerId, id);
  await pressControl(page, 'Edit');
  await expectText(page, /Call the specialist, who may not see this in time/);

  const smsTexts = await collectSmsTexts(providerUserId, scheduledAt - MINUTE_MS);

  expect(smsTexts).toEqual([expect.stringMatching(/^Havali: New job request/)]);
});

test('the form promises no reminder to a customer whose notifications are off', async ({page}) => {
  const {customerId, providerId} = await insertParties();
  await disableNotifications(customerId);
  await launchApp(page, {userId: customerId});

  await openFollowUpForm(page, providerId);

  await expectText(page, 'Reminder before the job');
  await expect(page.getByText(/Reminders go out/)).toHaveCount(0);
  await pressControl(page, 'Turn on');
  await expectText(page, /^Reminders go out/);
});

test('a customer who cancels is asked to call a provider whose notifications are off', async ({
  page,
}) => {
  const visit = await insertVisit({state: 'Confirmed'});
  await disableNotifications(visit.providerUserId);
  await launchOnFollowUp(page, visit.customerId, visit.id);

  await pressMenuCommand(page, 'Cancel job');
  const message = await page.getByText(/This cannot be undone/).textContent();
  await pressControl(page, 'Yes, cancel it');
  await expectText(page, 'Job cancelled');

  expect(await collectSmsTexts(visit.providerUserId)).toEqual([]);
  expect(message).toMatch(/^We cannot tell Reza Ahmadi, who has turned notifications off/);
});

test('a moved time reaches a phone that blocks notifications by SMS, as does its reminder', async ({
  page,
  otherPage,
}) => {
  const visit = await insertVisit({state: 'Confirmed'});
  await launchOnBothPhones(page, otherPage, visit);
  await updateDevice(otherPage, {notificationPermission: 'blocked'});
  await returnFromDialer(otherPage);
  await expectText(otherPage, /so reminders come only by text message/);

  await pressControl(page, 'Edit');
  await chooseTime(page, '16:00');
  await expectText(page, /^We will remind you both on .* at 15:00.?\.$/);
  await pressControl(page, 'Save changes');
  await expectText(otherPage, 'The customer moved this job. Check the new time.');
  const reminderTime = visit.scheduledAt + 5 * HOUR_MS;
  await runScheduledTask('dispatchReminders', reminderTime);

  await expectNotification(page, 'Job reminder');
  expect(await collectSmsTexts(visit.providerUserId, reminderTime + 3 * MINUTE_MS)).toEqual([
    expect.stringMatching(/^Havali: The customer moved the job on .* at 10:00 to .* at 16:00\.$/),
    expect.stringMatching(/^Havali reminder: You have a job on .* at 16:00\.$/),
  ]);
});

test('a confirmation reaches a Persian-speaking customer’s closed iPhone by SMS', async ({
  page,
}) => {
  const visit = await insertVisit();
  await backend.collections.users.doc(visit.customerId).update({language: 'fa'});
  await launchOnFollowUp(page, visit.providerUserId, visit.id);

  await page.getByRole('button', {name: 'Confirm', exact: true}).dblclick();

  await expectText(page, 'Job confirmed');
  expect(await collectSmsTexts(visit.customerId)).toEqual([
    expect.stringMatching(/^حوالی: متخصص قرار .* ساعت ۱۰:۰۰ را تأیید کرد\.$/),
  ]);
});

test('a failed check of a closed, offline phone opens the saved follow-up', async ({page}) => {
  const visit = await insertVisit({state: 'Confirmed'});
  await launchOnFollowUp(page, visit.customerId, visit.id);
  await expect.poll(async () => (await readDevice(page)).alarms).toHaveLength(1);
  await updateDevice(page, {isAppOpen: false, isOnline: false});
  await page.route('**/checkNotifications', route => route.abort());
  await page.clock.setSystemTime(visit.reminderDueAt + MINUTE_MS);
  await expectNotification(page, 'We could not check your jobs');

  const [{url}] = (await readDevice(page)).notifications;
  await updateDevice(page, {isAppOpen: true, pendingNotificationUrl: url});

  await expectText(page, 'Offline. These details may have changed.');
  await expectText(page, 'Today at 10:00');
});
