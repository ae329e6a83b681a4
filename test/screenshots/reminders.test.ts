import {DAY_MS, HOUR_MS, createFollowUpLink} from '@havali/domain';
import {expect, test} from '@playwright/test';
import {backend, getVisibleText, launchApp, openLink, pressControl} from '../browser/app';
import {
  insertFollowUp,
  insertParties,
  insertVisit,
  launchOnFollowUp,
  openFollowUpForm,
  pressMenuCommand,
} from '../browser/followUps';
import {captureScreen} from './captureScreen';

test('request that is too late for a reminder', async ({page}) => {
  const parties = await insertParties();
  const {id} = await insertFollowUp({...parties, scheduledAt: Date.now() + HOUR_MS / 2});
  await launchApp(page, {userId: parties.providerUserId});
  await openLink(page, createFollowUpLink(id));
  await expect(getVisibleText(page, 'No reminder')).toBeVisible();
  await captureScreen(page, 'reminder-none');
});

test('form with a shortened lead', async ({page}) => {
  const parties = await insertParties();
  const {id} = await insertFollowUp({
    ...parties,
    scheduledAt: Date.now() + 5 * HOUR_MS,
    leadMinutes: 1440,
  });
  await launchApp(page, {userId: parties.customerId});
  await openLink(page, createFollowUpLink(id));
  await pressControl(page, 'Edit');
  await captureScreen(
    page,
    'reminder-shortened',
    getVisibleText(page, /It is too late to remind you/),
  );
});

test('request limit', async ({page}) => {
  const parties = await insertParties();
  for (const dayCount of [1, 2, 3]) {
    await insertFollowUp({...parties, scheduledAt: Date.now() + dayCount * DAY_MS});
  }
  await launchApp(page, {userId: parties.customerId});
  await openFollowUpForm(page, parties.providerId);
  await expect(page.getByRole('button', {name: 'Save follow-up'})).toBeDisabled();
  await captureScreen(page, 'follow-up-refused');
});

test('other party with notifications off', async ({page}) => {
  const {id, customerId, providerUserId} = await insertVisit({state: 'Confirmed'});
  await backend.collections.users.doc(providerUserId).update({areNotificationsEnabled: false});
  await launchOnFollowUp(page, customerId, id);
  await captureScreen(page, 'follow-up-muted', getVisibleText(page, /^Havali cannot notify/));
  await pressMenuCommand(page, 'Cancel job');
  await expect(getVisibleText(page, /Please call/)).toBeVisible();
  await expect(page.getByRole('button', {name: 'Yes, cancel it'})).toBeEnabled();
  await captureScreen(page, 'follow-up-cancel-muted');
});
