import {expect} from '@playwright/test';
import {callAsAdmin} from '../../dev/devServerClient';
import {backend, expectText, pressControl, updateDevice} from '../browser/app';
import {collectSmsTexts} from '../browser/notifications';
import {
  approveSubmission,
  expectNotifications,
  fetchPublicPage,
  insertIdentityDocument,
  launchCustomerPhone,
  launchOnProviderPage,
  launchProviderPhone,
  pressLastNotification,
  rejectSubmission,
  restartApp,
  searchFor,
  suspendProvider,
} from '../browser/providerPhones';
import {uploadPhoto} from '../browser/providerWizard';
import {test} from '../browser/twoPhones';

async function launchPendingProvider(page) {
  const provider = await launchProviderPhone(page, {status: 'PendingVerification'});
  await insertIdentityDocument(provider);
  return provider;
}

test('a closed app learns why its identity document was rejected, and stays unlisted', async ({
  page,
  otherPage: customerPage,
}) => {
  const provider = await launchPendingProvider(page);
  await pressControl(page, 'Profile', 'tab');
  await updateDevice(page, {isAppOpen: false});

  await rejectSubmission(provider, 'identity', 'The photo is blurred');

  await updateDevice(page, {isAppOpen: true});
  await expectNotifications(page, provider.userId, [
    'Your identity document was not accepted: See why, and send a new one.',
  ]);
  await pressLastNotification(page);
  await expectText(page, 'The photo is blurred');
  await pressControl(page, 'View my page');
  await expectText(page, 'Not approved. Only you can see this page; your dashboard says why.');
  await launchOnProviderPage(customerPage, provider);
  await expectText(customerPage, 'No longer listed');
  expect((await fetchPublicPage(provider)).status).toBe(404);
});

test('a closed iPhone gets an SMS about each decision on its identity document', async ({page}) => {
  const provider = await launchPendingProvider(page);
  await updateDevice(page, {platform: 'ios', isAppOpen: false});
  await rejectSubmission(provider, 'identity', 'The photo is blurred');
  await collectSmsTexts(provider.userId);
  await updateDevice(page, {isAppOpen: true});
  await uploadPhoto(page);
  await pressControl(page, 'Send for review');
  await expectText(page, 'Your document was sent for review');
  await updateDevice(page, {isAppOpen: false});

  await approveSubmission(provider, 'identity');

  expect(await collectSmsTexts(provider.userId)).toEqual([
    'Havali: Your identity document was rejected. See the details in the app.',
    'Havali: Your identity document was approved. See the details in the app.',
  ]);
  expect((await fetchPublicPage(provider)).status).toBe(200);
});

test('no SMS reports a rejection while the next identity document is under review', async ({
  page,
}) => {
  const provider = await launchPendingProvider(page);
  await updateDevice(page, {notificationPermission: 'blocked'});
  await rejectSubmission(provider, 'identity', 'The photo is blurred');
  await uploadPhoto(page);

  await pressControl(page, 'Send for review');

  await expectText(page, 'We are checking your document');
  expect(await collectSmsTexts(provider.userId)).toEqual([]);
});

test('a provider who was approved and then suspended is not told that customers can call', async ({
  page,
}) => {
  const provider = await launchPendingProvider(page);
  await updateDevice(page, {isAppOpen: false});
  await approveSubmission(provider, 'identity');
  await suspendProvider(provider);

  await updateDevice(page, {isAppOpen: true});

  await expectNotifications(page, provider.userId, [
    'Your page is suspended: See why on your dashboard.',
  ]);
  await pressLastNotification(page);
  await expectText(page, 'A complaint is being checked');
});

test('a suspension removes the provider from a customer’s page, list and search, and the web', async ({
  page,
  otherPage: customerPage,
}) => {
  const provider = await launchProviderPhone(page);
  await updateDevice(page, {platform: 'ios', isAppOpen: false});
  await launchCustomerPhone(customerPage, provider);
  await pressControl(customerPage, 'Plumbing');
  await pressControl(customerPage, /^Reza Ahmadi/);
  await expectText(customerPage, 'Direct number, no middleman');
  await updateDevice(customerPage, {isOnline: false});

  await suspendProvider(provider);

  await updateDevice(customerPage, {isOnline: true});
  await expectText(customerPage, 'No longer listed');
  await pressControl(customerPage, 'Back');
  await expectText(customerPage, 'No specialists here yet');
  await searchFor(customerPage, 'Ahmadi');
  await expectText(customerPage, 'No match — try another word');
  expect((await fetchPublicPage(provider)).status).toBe(404);
  expect(await collectSmsTexts(provider.userId)).toEqual([
    'Havali: Your page was suspended. See the details in the app.',
  ]);
});

test('a reinstated provider is found by a customer who saw the suspension', async ({
  page,
  otherPage: customerPage,
}) => {
  const provider = await launchProviderPhone(page);
  await updateDevice(page, {isAppOpen: false});
  await suspendProvider(provider);
  await launchOnProviderPage(customerPage, provider);
  await expectText(customerPage, 'No longer listed');

  await callAsAdmin('reinstateProvider', {providerId: provider.id});

  await restartApp(customerPage);
  await searchFor(customerPage, 'Ahmadi');
  await pressControl(customerPage, /^Reza Ahmadi/);
  await expectText(customerPage, 'Direct number, no middleman');
  expect(await collectSmsTexts(provider.userId)).toEqual([
    'Havali: Your page was reinstated. See the details in the app.',
  ]);
});

test('the dashboard does not call a page live in a city that is no longer served', async ({
  page,
}) => {
  const provider = await launchProviderPhone(page);
  await expectText(page, 'Your page is live in Test City');
  const city = (await backend.collections.cities.doc(provider.cityId).get()).data();

  await callAsAdmin('addCity', {...city, active: false});

  await restartApp(page);
  await expectText(page, 'Havali is not available in Test City for now');
});
