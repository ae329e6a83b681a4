import {test} from '@playwright/test';
import {backend, getVisibleText, launchApp, pressControl} from '../browser/app';
import {launchOnDashboard} from '../browser/dashboard';
import {insertParties, openFollowUpForm} from '../browser/followUps';
import {createReviewFixture} from '../support/fixtures';
import {insertProvider} from '../support/insertFixtures';
import {captureScreen} from './captureScreen';

const REVIEW_TEXTS = [
  'Late\n'.repeat(40),
  `Bad${'\n'.repeat(900)}work`,
  'تلفن 0912 345 6789 یا ۰۲۱-۸۸۷۷-۶۶۵۵\nهمراه +98 912 345 6789\nمغازه ٠٢١-٨٨٧٧-٦٦٥٥\nGood work.',
];

test('a lost response', async ({page}) => {
  const {customerId, providerId} = await insertParties();
  await launchApp(page, {userId: customerId});
  await openFollowUpForm(page, providerId);
  await page.route('**/createFollowUp', route => route.fetch().then(() => route.abort()));
  await pressControl(page, 'Save follow-up');
  await getVisibleText(page, /^We could not confirm/).waitFor();
  await captureScreen(page, 'form-outcome-unknown');
  await page.getByLabel('Note (optional)').fill('Third bell');
  await pressControl(page, 'Close');
  await captureScreen(page, 'form-close-unconfirmed');
  await pressControl(page, 'Close anyway');
  await pressControl(page, 'Register follow-up');
  await getVisibleText(page, 'Your follow-up was saved').waitFor();
  await captureScreen(page, 'follow-up-already-saved');
});

test('text in both directions', async ({page}) => {
  const provider = await insertProvider(backend, {
    displayName: 'سیده فاطمه‌زهرا میرمحمدصادقی طباطبایی اصفهانی‌نژاد',
    description: 'Plumbing and heating since 2010.',
    ratingAvg: 5,
    reviewCount: 3,
    ratingCounts: [0, 0, 0, 0, 3],
  });
  for (const [index, text] of REVIEW_TEXTS.entries()) {
    const review = createReviewFixture({
      providerId: provider.id,
      text,
      createdAt: Date.now() + index,
    });
    await backend.collections.reviews.doc(review.id).set(review);
  }
  await launchOnDashboard(page, provider);
  await captureScreen(page, 'dashboard-long-name');
  await pressControl(page, /^Reviews/);
  await getVisibleText(page, 'More').waitFor();
  await captureScreen(page, 'reviews-mixed-text');
  await pressControl(page, 'Back');
  await pressControl(page, 'Edit profile');
  await captureScreen(page, 'edit-provider-mixed-text');
});
