import {createAgendaEntryLink, createFollowUpLink} from '@havali/domain';
import {expect, test} from '@playwright/test';
import {TEST_LOGINS} from '../../dev/testLogins';
import {getVisibleText, launchApp, openLink, pressControl} from '../browser/app';
import {launchOnDashboard} from '../browser/dashboard';
import {insertParties, openFollowUpForm, returnFromDialer} from '../browser/followUps';
import {captureScreen} from './captureScreen';

test('sheet after a call', async ({page}) => {
  await launchApp(page, {device: {locationPermission: 'granted'}});
  await pressControl(page, 'Plumbing');
  await pressControl(page, /^Call /);
  await returnFromDialer(page);
  await captureScreen(page, 'after-call');
});

test('optional fields and confirmation', async ({page}) => {
  const {customerId, providerId} = await insertParties();
  await launchApp(page, {userId: customerId});
  await openFollowUpForm(page, providerId);
  await pressControl(page, 'Every 2 weeks', 'radio');
  await page.getByLabel('Address (optional)').fill('خیابان ۱۳، پلاک ۸، واحد ۴');
  await page.getByLabel(/^Agreed amount/).fill('1200000');
  await captureScreen(page, 'follow-up-form-details', page.getByLabel('Address (optional)'));
  await pressControl(page, 'Save follow-up');
  await expect(getVisibleText(page, 'Sent to the specialist')).toBeVisible();
  await captureScreen(page, 'follow-up-saved');
});

test('series, proposal and declined request', async ({page}) => {
  await launchApp(page, {userId: TEST_LOGINS.customer.userId});
  for (const [name, index] of Object.entries({series: 11, proposal: 1, declined: 5})) {
    await openLink(page, createFollowUpLink(`seed-follow-up-${index}`));
    await expect(page.getByRole('button', {name: 'More actions', exact: true})).toBeVisible();
    await captureScreen(page, `follow-up-${name}`);
    await pressControl(page, 'Back');
  }
});

test('agenda and proposal', async ({page}) => {
  await launchOnDashboard(page, TEST_LOGINS.provider);
  await expect(getVisibleText(page, 'Directions')).toBeVisible();
  await pressControl(page, 'Jobs', 'tab');
  await captureScreen(page, 'agenda');
  await pressControl(page, 'Other time');
  await captureScreen(page, 'agenda-proposal');
  await pressControl(page, 'Close');
  await pressControl(page, 'Decline');
  await captureScreen(page, 'agenda-decline');
});

test('agenda entry', async ({page}) => {
  await launchApp(page, {userId: TEST_LOGINS.provider.userId});
  await openLink(page, createAgendaEntryLink('seed-agenda-entry-0'));
  await expect(getVisibleText(page, 'Invite this customer')).toBeVisible();
  await captureScreen(page, 'agenda-entry');
  await pressControl(page, 'Edit');
  await captureScreen(page, 'agenda-entry-form');
});
