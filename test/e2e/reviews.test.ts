import {DAY_MS, HOUR_MS, createProviderLink, summarizeRatings} from '@havali/domain';
import {expect, test} from '@playwright/test';
import {CALLABLES} from '../../functions/src/registry';
import {backend, getVisibleText, launchApp, openLink, pressControl} from '../browser/app';
import {launchOnDashboard} from '../browser/dashboard';
import {insertFollowUp, insertParties} from '../browser/followUps';
import {createReviewFixture} from '../support/fixtures';
import {insertProvider, insertUser} from '../support/insertFixtures';

async function insertProviderWithFiveStarReview(reviewOverrides = {}) {
  const provider = await insertProvider(backend, summarizeRatings([0, 0, 0, 0, 1]));
  const review = createReviewFixture({providerId: provider.id, rating: 5, ...reviewOverrides});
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

test('a provider deletes a reply that predates an edit', async ({page}) => {
  const provider = await insertProviderWithFiveStarReview({
    reply: 'All true',
    isReplyOutdated: true,
  });
  await launchOnDashboard(page, provider);
  await pressControl(page, /^Reviews/);
  await expect(getVisibleText(page, 'Written before the review was edited')).toBeVisible();

  await pressControl(page, 'Delete reply');
  await pressControl(page, 'Yes, delete it');

  await expect(getVisibleText(page, 'All true')).toBeHidden();
});

test('a star filter lists only the reviews with that rating', async ({page}) => {
  const {id: providerId} = await insertProvider(backend, summarizeRatings([1, 0, 0, 0, 1]));
  for (const rating of [1, 5]) {
    const review = createReviewFixture({providerId, rating, text: `Rated ${rating}`});
    await backend.collections.reviews.doc(review.id).set(review);
  }
  await launchApp(page);
  await openLink(page, createProviderLink(providerId));

  await pressControl(page, '1 star', 'checkbox');

  await expect(page.getByText(/^Rated \d/)).toHaveText(['Rated 1']);
});

test('the page counts a done follow-up only once its time has passed', async ({page}) => {
  const parties = await insertParties();
  const caller = {userId: parties.customerId, isAdmin: false, ipAddress: '127.0.0.1'};
  for (const offsetMs of [-HOUR_MS, 30 * DAY_MS, 89 * DAY_MS]) {
    const {id} = await insertFollowUp({
      ...parties,
      state: 'Confirmed',
      scheduledAt: Date.now() + offsetMs,
    });
    await CALLABLES.markFollowUpDone(backend, caller, {id});
  }
  await launchApp(page);

  await openLink(page, createProviderLink(parties.providerId));

  await expect(getVisibleText(page, 'job done')).toBeVisible();
});
