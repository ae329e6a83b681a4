import {randomUUID} from 'node:crypto';
import {expect} from '@playwright/test';
import {callAsAdmin} from '../../dev/devServerClient';
import {
  backend,
  expectText,
  getVisibleText,
  launchApp,
  pressControl,
  updateDevice,
  waitForServerData,
} from '../browser/app';
import {callAsUser, dropResponses} from '../browser/callables';
import {insertCity} from '../browser/insertCity';
import {
  expectNotifications,
  launchOnProviderPage,
  launchProviderPhone,
  openProviderPage,
  pressLastNotification,
  suspendProvider,
} from '../browser/providerPhones';
import {test} from '../browser/twoPhones';
import {insertProvider, insertUser} from '../support/insertFixtures';

function submitReview(authorId: string, providerId: string, text: string) {
  return callAsUser(authorId, 'submitReview', {providerId, rating: 4, text});
}

async function insertCaller(providerId: string) {
  const {id} = await insertUser(backend);
  const call = {id: randomUUID(), providerId, installationId: randomUUID(), at: Date.now()};
  await callAsUser(id, 'logContactEvent', call);
  return id;
}

async function fillReviewForm(customerPage, provider) {
  await launchOnProviderPage(customerPage, provider);
  await pressControl(customerPage, 'Write review');
  await expectText(customerPage, 'Call first, then review');
  await pressControl(customerPage, 'Call');
  await pressControl(customerPage, '4 stars, Good', 'radio');
  await customerPage.getByRole('textbox', {name: 'Your review'}).fill('Polite on the phone.');
}

test('a review that is sent again after a lost response reaches the provider once', async ({
  page,
  otherPage: customerPage,
}) => {
  const provider = await launchProviderPhone(page);
  await updateDevice(page, {isAppOpen: false});
  await fillReviewForm(customerPage, provider);
  await dropResponses(customerPage, 'submitReview');
  await pressControl(customerPage, 'Post review');
  await expectText(customerPage, /it is safe to try again/);
  await customerPage.unrouteAll();

  await pressControl(customerPage, 'Post review');

  await expectText(customerPage, 'Your review is saved. Thank you!');
  await updateDevice(page, {isAppOpen: true});
  await expectNotifications(page, provider.userId, [
    'You have a new review: Read it and reply from your dashboard.',
  ]);
  await pressLastNotification(page);
  await pressControl(page, /^Reviews.*1 review/);
  await expectText(page, 'Polite on the phone.');
});

test('a review of a provider who was suspended during typing is refused', async ({
  page,
  otherPage: customerPage,
}) => {
  const provider = await launchProviderPhone(page);
  await fillReviewForm(customerPage, provider);
  await suspendProvider(provider);

  await pressControl(customerPage, 'Post review');

  await expectText(customerPage, 'This specialist is no longer listed.');
  await pressControl(page, /^Reviews/);
  await expectText(page, 'Customers can write reviews only while your page is live.');
});

test('a review that the operator has hidden is not announced to a closed app', async ({page}) => {
  const provider = await launchProviderPhone(page);
  await updateDevice(page, {isAppOpen: false});
  const review = await submitReview(await insertCaller(provider.id), provider.id, 'Visit my shop!');
  await callAsAdmin('setReviewHidden', {reviewId: review.id, hidden: true});

  await updateDevice(page, {isAppOpen: true});

  await expectNotifications(page, provider.userId, []);
});

test('the notification of an edited review does not assume a reply', async ({page}) => {
  const provider = await launchProviderPhone(page);
  const authorId = await insertCaller(provider.id);
  await submitReview(authorId, provider.id, 'Polite on the phone.');

  await submitReview(authorId, provider.id, 'Polite, but an hour late.');

  await expectNotifications(page, provider.userId, [
    'You have a new review: Read it and reply from your dashboard.',
    'A customer edited their review: Read it again and reply from your dashboard.',
  ]);
});

test('a deleted reply leaves a customer’s cached page, and the review stays', async ({
  page,
  otherPage: customerPage,
}) => {
  const provider = await launchProviderPhone(page);
  await submitReview(await insertCaller(provider.id), provider.id, 'Polite on the phone.');
  await pressControl(page, /^Reviews/);
  await pressControl(page, 'Reply');
  await waitForServerData(page);
  await page.getByRole('textbox', {name: 'Your reply'}).fill('Thank you, Maryam');
  await page.getByRole('button', {name: 'Post reply'}).dblclick();
  await expectText(page, 'Your reply is saved');
  await launchOnProviderPage(customerPage, provider);
  await expectText(customerPage, 'Thank you, Maryam');
  await updateDevice(customerPage, {isOnline: false});

  await pressControl(page, 'Delete reply');
  await pressControl(page, 'Yes, delete it');

  await expectText(page, 'Your reply is deleted');
  await updateDevice(customerPage, {isOnline: true});
  await expect(getVisibleText(customerPage, 'Thank you, Maryam')).toBeHidden();
  await expectText(customerPage, 'Polite on the phone.');
});

test('a guest’s call to another provider is not reported as unlocking a review', async ({page}) => {
  const cityId = await insertCity();
  const calledProvider = await insertProvider(backend, {cityId, displayName: 'Kaveh Daneshvar'});
  const otherProvider = await insertProvider(backend, {cityId});
  await page.route('**/claimContactEvents', route => route.abort());
  await launchApp(page, {settings: {cityId}});
  await openProviderPage(page, calledProvider);
  await Promise.all([page.waitForResponse('**/logContactEvent'), pressControl(page, 'Call')]);
  const token = await backend.auth.createCustomToken((await insertUser(backend, {cityId})).id);
  await page.evaluate(value => window.previewControls.signInWithToken(value), token);
  await page.waitForEvent('requestfailed', request => request.url().endsWith('claimContactEvents'));
  await openProviderPage(page, otherProvider);
  await expectText(page, 'Reza Ahmadi');

  await pressControl(page, 'Write review');

  await expectText(page, /^You can write a review after you have called this specialist from/);
});
