import {createProviderLink} from '@havali/domain';
import {expect, test, type Page} from '@playwright/test';
import {TEST_LOGINS, getTestProviderId} from '../../dev/testLogins';
import {backend, getVisibleText, launchApp, openLink, pressControl} from '../browser/app';
import {captureScreen} from './captureScreen';

/** Leaves each Firestore request whose body contains `bodyText` without a response. */
function stallRequests(page: Page, bodyText: string) {
  return page.route('**/google.firestore.v1.Firestore/**', route =>
    route.request().postData()?.includes(bodyText) ? undefined : route.fallback(),
  );
}

test('partial list', async ({page}) => {
  await backend.firestore
    .collection('listingShards')
    .doc('tehran_group_plumbing_0')
    .update({isOnlyShard: false});
  await launchApp(page);
  // Only the request for a later shard has a document reference in its cursor.
  await stallRequests(page, 'referenceValue');
  await pressControl(page, 'Plumbing');
  await expect(getVisibleText(page, /^Loading the rest of the list/)).toBeVisible();
  await captureScreen(page, 'list-partial-loading');
  await expect(getVisibleText(page, 'Only part of this list has loaded.')).toBeVisible({
    timeout: 60_000,
  });
  await captureScreen(page, 'list-partial-error');
});

test('loading and failed gallery', async ({page}) => {
  await launchApp(page);
  await openLink(page, createProviderLink(getTestProviderId(TEST_LOGINS.provider)));
  await expect(getVisibleText(page, 'Portfolio')).toBeVisible();
  await stallRequests(page, 'portfolio');
  await pressControl(page, /^All \d+ photos/);
  await captureScreen(page, 'gallery-grid-loading');
  await expect(getVisibleText(page, 'Retry')).toBeVisible({timeout: 60_000});
  await captureScreen(page, 'gallery-grid-error');
  await page.locator('img:visible').last().click();
  await pressControl(page, 'Next photo');
  await captureScreen(page, 'gallery-loading');
  await expect(getVisibleText(page, 'Retry')).toBeVisible({timeout: 60_000});
  await captureScreen(page, 'gallery-error');
});
