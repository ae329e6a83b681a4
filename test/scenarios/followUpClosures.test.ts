import {DAY_MS, HOUR_MS, MINUTE_MS, getDefaultVisitTime} from '@havali/domain';
import {expect} from '@playwright/test';
import {
  backend,
  expectText,
  launchApp,
  pressControl,
  readDevice,
  updateDevice,
} from '../browser/app';
import {callAsUser, delayRequest} from '../browser/callables';
import {
  insertParties,
  insertVisit,
  launchOnBothPhones,
  launchOnFollowUp,
  openFollowUpForm,
  pressMenuCommand,
} from '../browser/followUps';
import {collectSmsTexts, expectNotification, runScheduledTask} from '../browser/notifications';
import {test} from '../browser/twoPhones';

function insertSeries(state: 'Pending' | 'Confirmed') {
  const id = crypto.randomUUID();
  const nextVisitDueAt = state === 'Confirmed' ? getDefaultVisitTime(Date.now() + DAY_MS) : null;
  return insertVisit({
    id,
    state,
    series: {id, intervalDayCount: 7, visitCount: 4, visitNumber: 1, nextVisitDueAt},
  });
}

async function readStates(customerId: string) {
  const {docs} = await backend.collections.followUps.where('customerId', '==', customerId).get();
  return docs.map(snapshot => snapshot.data().state).sort();
}

test('a cancellation reaches a closed iPhone by SMS, and no reminder follows', async ({
  page,
  otherPage,
}) => {
  const visit = await insertVisit({state: 'Confirmed'});
  await launchOnBothPhones(page, otherPage, visit);
  await updateDevice(otherPage, {platform: 'ios', isAppOpen: false});

  await pressMenuCommand(page, 'Cancel job');
  await expectText(page, /^We will tell Reza Ahmadi/);
  await pressControl(page, 'Yes, cancel it');
  await expectText(page, 'Job cancelled');
  await runScheduledTask('dispatchReminders', visit.reminderDueAt);

  expect(await collectSmsTexts(visit.providerUserId, visit.reminderDueAt + 3 * MINUTE_MS)).toEqual([
    expect.stringMatching(/^Havali: The job on .* at 10:00 was cancelled by the customer\.$/),
  ]);
  await expect.poll(async () => (await readDevice(page)).alarms).toEqual([]);
});

test('withdrawing a request that the provider never received promises no notification', async ({
  page,
}) => {
  const {customerId, providerId, providerUserId} = await insertParties();
  await launchApp(page, {userId: customerId});
  await openFollowUpForm(page, providerId);
  await pressControl(page, 'Save follow-up');
  await expectText(page, 'Sent to the specialist');

  await pressMenuCommand(page, 'Cancel job');
  const message = await page.getByText(/This cannot be undone/).textContent();
  await pressControl(page, 'Yes, cancel it');
  await expectText(page, 'Job cancelled');

  expect(await collectSmsTexts(providerUserId)).toEqual([]);
  expect(message).toMatch(/^If Reza Ahmadi has already been notified of this request/);
});

test('declining a request whose time has passed only closes it', async ({page, otherPage}) => {
  const visit = await insertVisit({scheduledAt: Date.now() - HOUR_MS});
  await launchOnBothPhones(page, otherPage, visit);
  await expectText(page, 'The specialist did not answer in time. Call them, or choose a new time.');
  await expectText(otherPage, 'The time passed before you answered.');

  await pressMenuCommand(otherPage, 'Decline request');
  await expectText(otherPage, /^Its time has passed, so this only closes it/);
  await pressControl(otherPage, 'Yes, decline');

  await expectText(page, 'The specialist declined this request.');
  expect(await collectSmsTexts(visit.customerId)).toEqual([]);
  expect((await readDevice(page)).notifications).toEqual([]);
});

test('a slow cancellation of a requested series ends it although the provider confirms first', async ({
  page,
}) => {
  const visit = await insertSeries('Pending');
  await launchOnFollowUp(page, visit.customerId, visit.id);
  await delayRequest(page, 'cancelFollowUp', () =>
    callAsUser(visit.providerUserId, 'confirmFollowUp', visit),
  );

  await pressMenuCommand(page, 'Cancel job');
  await expectText(page, /No more visits follow/);
  await pressControl(page, 'Yes, cancel it');

  await expectText(page, 'Job cancelled');
  expect(await readStates(visit.customerId)).toEqual(['Cancelled']);
});

test('a skipped visit leaves the next one on the provider’s restarted phone', async ({
  page,
  otherPage,
}) => {
  const visit = await insertSeries('Confirmed');
  await launchOnBothPhones(page, otherPage, visit);
  await updateDevice(otherPage, {isAppOpen: false});

  await pressMenuCommand(page, 'Skip this visit');
  await pressControl(page, 'Yes, skip it');
  await expectText(page, 'You cancelled this job. Only this visit was skipped.');
  await updateDevice(otherPage, {isAppOpen: true});

  await expectNotification(otherPage, 'The customer cancelled a job');
  expect(await readStates(visit.customerId)).toEqual(['Cancelled', 'Confirmed']);
});

test('a block closes the confirmation which says that the later visits stay', async ({page}) => {
  const visit = await insertSeries('Confirmed');
  await launchOnFollowUp(page, visit.customerId, visit.id);
  await pressMenuCommand(page, 'Skip this visit');
  await expectText(page, /The later visits stay/);

  await callAsUser(visit.providerUserId, 'blockCustomer', {followUpId: visit.id});

  await expectNotification(page, 'The specialist ended a repeating job');
  await expect(page.getByText(/The later visits stay/)).toHaveCount(0);
});

test('a slow skip is not reported as one after the provider has ended the series', async ({
  page,
}) => {
  const visit = await insertSeries('Confirmed');
  await launchOnFollowUp(page, visit.customerId, visit.id);
  await delayRequest(page, 'cancelFollowUp', () =>
    callAsUser(visit.providerUserId, 'cancelFollowUp', {id: visit.id, isSeriesEnd: true}),
  );

  await pressMenuCommand(page, 'Skip this visit');
  await pressControl(page, 'Yes, skip it');

  await expectText(page, /^(Visit skipped|This follow-up has just changed)/);
  expect(await page.getByText('Visit skipped').count()).toBe(0);
  await expectText(page, 'The specialist cancelled this job. No more visits follow.');
});

test('ending a series also cancels an earlier visit that was moved past this one', async ({
  page,
}) => {
  const {id, customerId} = await insertSeries('Confirmed');
  await backend.collections.followUps
    .doc(id)
    .update({scheduledAt: Date.now() + 9 * DAY_MS, 'series.nextVisitDueAt': Date.now()});
  await runScheduledTask('continueSeries', Date.now());
  await launchApp(page, {userId: customerId});
  await pressControl(page, 'Follow-ups', 'tab');
  await pressControl(page, /visit 2 of 4/);

  await pressMenuCommand(page, 'End the series');
  await pressControl(page, 'Yes, end it');

  await expectText(page, 'You cancelled this job. No more visits follow.');
  expect(await readStates(customerId)).toEqual(['Cancelled', 'Cancelled']);
});

test('marking a job done early tells the closed provider and reminds nobody', async ({page}) => {
  const visit = await insertVisit({state: 'Confirmed'});
  await launchOnFollowUp(page, visit.customerId, visit.id);

  await pressMenuCommand(page, 'Mark done');
  await pressControl(page, 'Yes, it is done');
  await expectText(page, 'Job done. How did it go?');
  await runScheduledTask('dispatchReminders', visit.reminderDueAt);

  expect(await collectSmsTexts(visit.providerUserId, visit.reminderDueAt + 3 * MINUTE_MS)).toEqual([
    expect.stringMatching(/ at 10:00 was marked done by the customer\.$/),
  ]);
});
