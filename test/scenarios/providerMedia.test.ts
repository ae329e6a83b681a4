import {expect} from '@playwright/test';
import {callAsAdmin} from '../../dev/devServerClient';
import {expectText, getVisibleText, pressControl, updateDevice} from '../browser/app';
import {dropResponses} from '../browser/callables';
import {collectSmsTexts} from '../browser/notifications';
import {
  approveSubmission,
  expectNotifications,
  launchOnProviderPage,
  launchProviderPhone,
  openProviderPage,
  pressLastNotification,
  rejectSubmission,
  restartApp,
} from '../browser/providerPhones';
import {uploadPhoto} from '../browser/providerWizard';
import {test} from '../browser/twoPhones';

async function sendLicense(page) {
  await pressControl(page, /^Licenses/);
  await pressControl(page, 'Add a license');
  await pressControl(page, 'Trade license', 'radio');
  await page.getByLabel('License title').fill('Gas fitting');
  await uploadPhoto(page);
  await pressControl(page, 'Send for review');
}

async function launchWithPendingLicense(page) {
  const provider = await launchProviderPhone(page);
  await sendLicense(page);
  await expectText(page, 'Your license was sent for review');
  return provider;
}

test('an approved license turns Confirmed on a page that a customer has cached', async ({
  page,
  otherPage: customerPage,
}) => {
  const provider = await launchWithPendingLicense(page);
  await updateDevice(page, {isAppOpen: false});
  await launchOnProviderPage(customerPage, provider);
  await expectText(customerPage, 'Not checked yet');

  await approveSubmission(provider, 'license');

  await restartApp(customerPage);
  await openProviderPage(customerPage, provider);
  await expectText(customerPage, 'Confirmed');
  await updateDevice(page, {isAppOpen: true});
  await expectNotifications(page, provider.userId, [
    'Your license is confirmed: Your page now shows it as confirmed.',
  ]);
});

test('a rejected license leaves the customer’s page, and the dashboard says why', async ({
  page,
  otherPage: customerPage,
}) => {
  const provider = await launchWithPendingLicense(page);
  await updateDevice(page, {isAppOpen: false});
  await launchOnProviderPage(customerPage, provider);
  await expectText(customerPage, 'Gas fitting');
  await updateDevice(customerPage, {isOnline: false});

  await rejectSubmission(provider, 'license', 'It has expired');

  await updateDevice(customerPage, {isOnline: true});
  await expect(getVisibleText(customerPage, 'Gas fitting')).toBeHidden();
  await updateDevice(page, {isAppOpen: true});
  await expectNotifications(page, provider.userId, [
    'Your license was not accepted: See why on your dashboard.',
  ]);
  await pressLastNotification(page);
  await pressControl(page, 'See why');
  await expectText(page, 'It has expired');
});

test('no SMS reports the rejection of a license that the provider has deleted', async ({page}) => {
  const provider = await launchWithPendingLicense(page);
  await updateDevice(page, {notificationPermission: 'blocked'});
  await rejectSubmission(provider, 'license', 'It has expired');
  await expectText(page, 'It has expired');

  await pressControl(page, 'Delete Gas fitting');
  await pressControl(page, 'Delete license');

  await expectText(page, 'No licenses yet');
  expect(await collectSmsTexts(provider.userId)).toEqual([]);
});

test('a license that the operator has removed is not announced as confirmed', async ({page}) => {
  const provider = await launchWithPendingLicense(page);
  await updateDevice(page, {isAppOpen: false});
  const id = await approveSubmission(provider, 'license');
  await callAsAdmin('removeContent', {kind: 'license', id});

  await updateDevice(page, {isAppOpen: true});

  await expectNotifications(page, provider.userId, []);
});

test('a license that was rejected after a lost response can be sent again', async ({page}) => {
  const provider = await launchProviderPhone(page);
  await dropResponses(page, 'addLicense');
  await sendLicense(page);
  await expectText(page, /^We could not confirm this/);
  await updateDevice(page, {isAppOpen: false});
  await page.unrouteAll();
  await rejectSubmission(provider, 'license', 'It has expired');
  await updateDevice(page, {isAppOpen: true});
  await pressControl(page, 'See why');

  await pressControl(page, 'Add a license');

  await expectText(page, 'Add another license');
  await expect(page.getByText(/You need not send it again/)).toBeHidden();
  await pressControl(page, 'Add another license');
  await expect(page.getByLabel('License title')).toBeVisible();
});

test('a deleted photo whose upload had no response is not reported as unsent', async ({page}) => {
  await launchProviderPhone(page);
  await dropResponses(page, 'addPortfolioItem');
  await pressControl(page, /^Portfolio/);
  await pressControl(page, 'Add photos');
  await pressControl(page, 'Gallery');
  await pressControl(page, 'Edit');

  await pressControl(page, 'Delete photo 1');
  await pressControl(page, 'Delete photo');

  await expectText(page, 'Show your work');
});
