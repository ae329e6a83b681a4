import {createProviderLink, summarizeRatings} from '@havali/domain';
import {expect, test} from '@playwright/test';
import {backend, getVisibleText, launchApp, openLink, pressControl} from '../browser/app';
import {launchOnDashboard} from '../browser/dashboard';
import {createReviewFixture} from '../support/fixtures';
import {insertProvider, insertUser} from '../support/insertFixtures';

async function insertProviderWithFiveStarReview() {
  const provider = await insertProvider(backend, summarizeRatings([0, 0, 0, 0, 1]));
  const review = createReviewFixture({providerId: provider.id, rating: 5});
  await backend.collections.reviews.doc(review.id).set(review);
  return provider;
}

test('acceptance 9: a review needs a call, and ratings of 5 and 4 show as 4.5', async ({page}) => {
  const provider = await insertProviderWithFiveStarReview();
  await launchApp(page, {userId: (await insertUser(backend)).id});
  await openLink(page, createProviderLink(provider.id));

  await pressControl(page, 'Write review');
  await expect(page.getByRole('button', {name: 'Post review'})).toBeDisabled();

  await pressControl(page, 'Call');
  await pressControl(page, '4 stars, Good', 'radio');
  await page.getByRole('textbox', {name: 'Your review'}).fill('Quick work at a fair price.');
  await pressControl(page, 'Post review');

  await expect(getVisibleText(page, '4.5')).toBeVisible();
  await expect(getVisibleText(page, '2 reviews')).toBeVisible();
});

test('a reply keeps its draft when the sheet is closed and opened again', async ({page}) => {
  const replyField = page.getByRole('textbox', {name: 'Your reply'});
  await launchOnDashboard(page, await insertProviderWithFiveStarReview());
  await pressControl(page, /^Reviews/);
  await pressControl(page, 'Reply');
  await replyField.fill('Thank you, Sara');
  await pressControl(page, 'Close');
  await expect(replyField).toBeHidden();

  await pressControl(page, 'Continue draft');

  await expect(replyField).toHaveValue('Thank you, Sara');
});
