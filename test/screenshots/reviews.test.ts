import {createProviderLink, summarizeRatings} from '@havali/domain';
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
import {createReviewFixture} from '../support/fixtures';
import {insertProvider, insertUser} from '../support/insertFixtures';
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
  await pressControl(page, 'More options');
  await captureScreen(page, 'provider-menu');
  await pressControl(page, 'Report this specialist');
  await pressControl(page, 'Send report');
  await updateDevice(page, {isOnline: false});
  await captureScreen(page, 'report-invalid-offline');
});

test('report of a review', async ({page}) => {
  await openCleanerPage(page);
  await pressControl(page, 'Report this review');
  await pressControl(page, 'False information', 'radio');
  await captureScreen(page, 'report-review');
});

test('received reviews', async ({page}) => {
  await launchOnDashboard(page, TEST_LOGINS.provider);
  await pressControl(page, /^Reviews/);
  await expect(getVisibleText(page, 'Reply')).toBeVisible();
  await captureScreen(page, 'provider-reviews');
  await pressControl(page, 'Reply');
  await captureScreen(page, 'provider-reviews-reply');
  await page.getByLabel('Your reply').fill('ممنون که نوشتید. هزینهٔ قطعه جدا حساب شده بود.');
  await pressControl(page, 'Close');
  await pressControl(page, 'Continue draft');
  await captureScreen(page, 'provider-reviews-draft');
});

test('no received reviews', async ({page}) => {
  await launchOnDashboard(page, await insertProvider(backend));
  await pressControl(page, /^Reviews/);
  await expect(getVisibleText(page, /^After a job/)).toBeVisible();
  await captureScreen(page, 'provider-reviews-empty');
});

test('outdated reply', async ({page}) => {
  const provider = await insertProvider(backend, summarizeRatings([1, 0, 0, 0, 0]));
  const review = createReviewFixture({
    providerId: provider.id,
    rating: 1,
    text: 'یک هفته بعد دوباره نشتی داد و دیگر جواب تلفن را ندادند.',
    reply: 'ممنون از لطف شما.',
    isEdited: true,
    isReplyOutdated: true,
  });
  await backend.collections.reviews.doc(review.id).set(review);
  await launchOnDashboard(page, provider);
  await pressControl(page, /^Reviews/);
  await expect(getVisibleText(page, 'Edit reply')).toBeVisible();
  await captureScreen(page, 'outdated-reply');
  await pressControl(page, 'Delete reply');
  await captureScreen(page, 'delete-reply');
});
