import {DAY_MS, MINUTE_MS, createAgendaEntryLink, getDefaultVisitTime} from '@havali/domain';
import {expect, type Page} from '@playwright/test';
import {
  backend,
  expectText,
  launchApp,
  openLink,
  pressControl,
  reloadApp,
  updateDevice,
  waitForServerData,
} from '../browser/app';
import {callAsUser, dropResponses} from '../browser/callables';
import {launchOnDashboard} from '../browser/dashboard';
import {insertFollowUp, insertParties, insertVisit, openFollowUpForm} from '../browser/followUps';
import {collectSmsTexts, runScheduledTask} from '../browser/notifications';
import {test} from '../browser/twoPhones';

/** Opens a new provider's agenda entry for tomorrow at 10:00. */
async function launchOnEntry(page: Page) {
  const {providerUserId: userId} = await insertParties();
  const entry = {
    title: 'Install a radiator',
    customerName: '',
    customerPhone: '',
    addressText: '',
    leadMinutes: 60,
    id: crypto.randomUUID(),
    scheduledAt: getDefaultVisitTime(Date.now() + DAY_MS),
  };
  await callAsUser(userId, 'saveAgendaEntry', entry);
  await launchApp(page, {userId});
  await openLink(page, createAgendaEntryLink(entry.id));
  await expectText(page, 'Only you see this job');
  await waitForServerData(page);
  return {userId, entry};
}

test('a request whose responses are lost is shown after a restart and sent once', async ({
  page,
}) => {
  const {customerId, providerId, providerUserId} = await insertParties();
  await launchApp(page, {userId: customerId});
  await dropResponses(page, 'createFollowUp');
  await openFollowUpForm(page, providerId);
  await pressControl(page, 'Save follow-up');
  await expectText(page, /^We could not confirm this/);

  await reloadApp(page);
  await expect(page.getByRole('tab', {name: 'Home'})).toBeVisible();
  await openFollowUpForm(page, providerId);

  await expectText(page, 'Your follow-up was saved');
  expect(await collectSmsTexts(providerUserId)).toEqual([expect.stringMatching(/New job request/)]);
});

test('the form stops refusing a fourth request once the provider answers one', async ({page}) => {
  const visit = await insertVisit();
  const {customerId, providerId, providerUserId, scheduledAt} = visit;
  await insertFollowUp({customerId, providerId, providerUserId, scheduledAt});
  await insertFollowUp({customerId, providerId, providerUserId, scheduledAt});
  await launchApp(page, {userId: customerId});
  await openFollowUpForm(page, providerId);
  await expectText(page, /Call them, or cancel one first/);
  await waitForServerData(page);

  await callAsUser(providerUserId, 'confirmFollowUp', visit);

  await expect(page.getByText(/Call them, or cancel one first/)).toHaveCount(0);
  await pressControl(page, 'Save follow-up');
  await expectText(page, 'Sent to the specialist');
});

test('a customer who is unblocked from the dashboard can register a follow-up again', async ({
  page,
  otherPage,
}) => {
  const {id, customerId, providerId, providerUserId} = await insertVisit();
  await callAsUser(providerUserId, 'blockCustomer', {followUpId: id});
  await Promise.all([
    launchApp(page, {userId: customerId}),
    launchOnDashboard(otherPage, {userId: providerUserId}),
  ]);
  await openFollowUpForm(page, providerId);
  await expectText(page, 'This specialist does not accept follow-ups from you.');
  await pressControl(page, 'Close');

  await pressControl(otherPage, /^Blocked customers/);
  await pressControl(otherPage, /^Unblock/);
  await expectText(otherPage, 'You have not blocked anyone');

  await pressControl(page, 'Register follow-up');
  await pressControl(page, 'Save follow-up');
  await expectText(page, 'Sent to the specialist');
});

test('the next form offers the address that a slowly answered edit corrected', async ({page}) => {
  const {customerId, providerId} = await insertParties();
  await launchApp(page, {userId: customerId});
  await openFollowUpForm(page, providerId);
  await page.getByLabel('Address (optional)').fill('13th Street');
  await pressControl(page, 'Save follow-up');
  await pressControl(page, 'Edit');
  await page.getByLabel('Address (optional)').fill('14th Street');
  await page.route('**/editFollowUp', route => route.fetch().then(() => route.abort()), {times: 1});
  await pressControl(page, 'Save changes');
  await expectText(page, 'Changes saved');

  await pressControl(page, 'Back');
  await pressControl(page, 'Register follow-up');

  await expectText(page, 'Last address: 14th Street');
});

test('an agenda entry’s form follows a move that a second phone saves', async ({page}) => {
  const {userId, entry} = await launchOnEntry(page);
  await pressControl(page, 'Edit');
  await page.getByLabel('Job title').fill('Install two radiators');

  await callAsUser(userId, 'saveAgendaEntry', {
    ...entry,
    scheduledAt: entry.scheduledAt + 360 * MINUTE_MS,
  });

  await expectText(page, /^We will remind you on .* at 15:00/);
  await pressControl(page, 'Save changes');
  await expectText(page, 'Install two radiators');
  await expectText(page, 'Tomorrow at 16:00');
});

test('an agenda entry reminds its provider by SMS and sends nothing to its number', async ({
  page,
}) => {
  const {userId, entry} = await launchOnEntry(page);
  const {customerId} = await insertParties();
  const {phone} = (await backend.collections.users.doc(customerId).get()).data();
  await callAsUser(userId, 'saveAgendaEntry', {...entry, customerPhone: phone});
  await page.close();

  await runScheduledTask('dispatchAgendaReminders', entry.scheduledAt - 60 * MINUTE_MS);

  const smsTime = entry.scheduledAt - 57 * MINUTE_MS;
  expect(await collectSmsTexts(userId, smsTime)).toEqual([
    expect.stringMatching(/^Havali reminder: You have a job on .* at 10:00\.$/),
  ]);
  expect(await collectSmsTexts(customerId, smsTime)).toEqual([]);
});

test('removing an agenda entry withdraws a reminder that awaits its SMS', async ({page}) => {
  const {userId, entry} = await launchOnEntry(page);
  await updateDevice(page, {notificationPermission: 'blocked'});
  await runScheduledTask('dispatchAgendaReminders', entry.scheduledAt - 60 * MINUTE_MS);

  await pressControl(page, 'Remove');
  await pressControl(page, 'Yes, remove it');

  await expect(page.getByText('Remove this job?')).toHaveCount(0);
  expect(await collectSmsTexts(userId, entry.scheduledAt - 57 * MINUTE_MS)).toEqual([]);
});
