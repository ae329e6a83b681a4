import {createProviderLink} from '@havali/domain';
import {expect, test, type Page} from '@playwright/test';
import {TEST_LOGINS, getTestProviderId} from '../../dev/testLogins';
import {
  backend,
  getVisibleText,
  launchApp,
  openLink,
  pressControl,
  updateDevice,
} from '../browser/app';
import {launchOnDashboard} from '../browser/dashboard';
import {insertUser} from '../support/insertFixtures';
import {captureScreen} from './captureScreen';

/** The seeded customer has reviewed this provider. */
async function openCleanerPage(page: Page, userId = TEST_LOGINS.customer.userId) {
  await launchApp(page, {userId});
  await openLink(page, createProviderLink(getTestProviderId({userId: 'seed-cleaner'})));
}

test('review form', async ({page}) => {
  await openCleanerPage(page);
  await pressControl(page, 'Write review');
  await expect(getVisibleText(page, 'Excellent')).toBeVisible();
  await captureScreen(page, 'write-review');
});

test('review form before a call', async ({page}) => {
  await openCleanerPage(page, (await insertUser(backend)).id);
  await pressControl(page, 'Write review');
  await expect(getVisibleText(page, 'Call first, then review')).toBeVisible();
  await captureScreen(page, 'write-review-disabled');
});

test('report form', async ({page}) => {
  await openCleanerPage(page);
  await pressControl(page, 'Report this specialist');
  await pressControl(page, 'Send report');
  await updateDevice(page, {isOnline: false});
  await captureScreen(page, 'report-invalid-offline');
});

test('received reviews', async ({page}) => {
  await launchOnDashboard(page, TEST_LOGINS.provider);
  await pressControl(page, /^Reviews/);
  await expect(getVisibleText(page, 'Reply')).toBeVisible();
  await captureScreen(page, 'provider-reviews');
  await pressControl(page, 'Reply');
  await captureScreen(page, 'provider-reviews-reply');
});
