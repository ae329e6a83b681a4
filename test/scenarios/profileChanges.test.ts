import {expect} from '@playwright/test';
import {callAsAdmin} from '../../dev/devServerClient';
import {expectText, pressControl, readDevice, updateDevice} from '../browser/app';
import {dropResponses} from '../browser/callables';
import {collectSmsTexts} from '../browser/notifications';
import {
  approveSubmission,
  expectNotifications,
  fetchPublicPage,
  launchOnProviderPage,
  launchProviderPhone,
  pressLastNotification,
  rejectSubmission,
  restartApp,
  searchFor,
} from '../browser/providerPhones';
import {test} from '../browser/twoPhones';

async function editField(page, stepName: RegExp, label: string, value: string) {
  await pressControl(page, stepName);
  await page.getByRole('textbox', {name: label}).fill(value);
  await pressControl(page, 'Continue');
}

async function requestName(page, displayName: string) {
  await pressControl(page, 'Edit profile');
  await editField(page, /^Name and description/, 'Display name', displayName);
  await pressControl(page, 'Save changes');
  await expectText(page, 'Your new name, photo or number is under review.');
}

test('a new name and number reach a customer’s saved card only after approval', async ({
  page,
  otherPage: customerPage,
}) => {
  const provider = await launchProviderPhone(page);
  await pressControl(page, 'Edit profile');
  await editField(page, /^Name and description/, 'Display name', 'Kaveh Daneshvar');
  await editField(page, /^Contact number/, 'Contact number', '09127654321');
  await pressControl(page, 'Save changes');
  await expectText(page, 'Saved. Your new name, photo or number appears once approved.');
  await updateDevice(page, {platform: 'ios', isAppOpen: false});
  await launchOnProviderPage(customerPage, provider);
  await expectText(customerPage, 'Reza Ahmadi');
  await pressControl(customerPage, 'Save specialist');

  await approveSubmission(provider, 'profileChange');

  await restartApp(customerPage);
  await pressControl(customerPage, 'Call Kaveh Daneshvar');
  expect((await readDevice(customerPage)).dialedNumbers).toEqual(['09127654321']);
  await searchFor(customerPage, 'Daneshvar');
  await expectText(customerPage, 'Specialists with this name');
  expect(await (await fetchPublicPage(provider)).text()).toContain('tel:09127654321');
  expect(await collectSmsTexts(provider.userId)).toEqual([
    'Havali: Your profile change was approved. See the details in the app.',
  ]);
});

test('a rejected name leaves the previous one on the page, and shows its reason', async ({
  page,
  otherPage: customerPage,
}) => {
  const provider = await launchProviderPhone(page);
  await requestName(page, 'Kaveh Daneshvar');
  await updateDevice(page, {isAppOpen: false});

  await rejectSubmission(provider, 'profileChange', 'The name is not on your document');

  await updateDevice(page, {isAppOpen: true});
  await expectNotifications(page, provider.userId, [
    'Your profile change was not accepted: Your page keeps its previous details.',
  ]);
  await pressLastNotification(page);
  await expectText(page, 'Your new name, photo or number was not approved.');
  await pressControl(page, 'Details');
  await expectText(page, 'The name is not on your document');
  await launchOnProviderPage(customerPage, provider);
  await expectText(customerPage, 'Reza Ahmadi');
});

test('a suspended provider is not told that customers see an approved change', async ({page}) => {
  const provider = await launchProviderPhone(page, {status: 'Suspended'});
  await requestName(page, 'Kaveh Daneshvar');
  await updateDevice(page, {isAppOpen: false});

  await approveSubmission(provider, 'profileChange');

  await updateDevice(page, {isAppOpen: true});
  await expectNotifications(page, provider.userId, [
    'Your profile change is approved: Your page now has your new details.',
  ]);
  await expectText(page, 'Hello, Kaveh Daneshvar');
});

test('no SMS reports a rejection while the next profile change is under review', async ({page}) => {
  const provider = await launchProviderPhone(page);
  await updateDevice(page, {notificationPermission: 'blocked'});
  await requestName(page, 'Kaveh Daneshvar');
  await rejectSubmission(provider, 'profileChange', 'The name is not on your document');
  await expectText(page, 'Your new name, photo or number was not approved.');

  await requestName(page, 'Ahmadi Plumbing');

  expect(await collectSmsTexts(provider.userId)).toEqual([]);
});

test('no SMS reports an approval while the next profile change is under review', async ({page}) => {
  const provider = await launchProviderPhone(page);
  await updateDevice(page, {notificationPermission: 'blocked'});
  await requestName(page, 'Kaveh Daneshvar');
  await approveSubmission(provider, 'profileChange');
  await expectText(page, 'Hello, Kaveh Daneshvar');

  await requestName(page, 'Ahmadi Plumbing');

  expect(await collectSmsTexts(provider.userId)).toEqual([]);
});

test('a description whose response is lost is live at once, and safe to send again', async ({
  page,
}) => {
  const description = 'I now also repair boilers and water heaters.';
  const provider = await launchProviderPhone(page);
  await dropResponses(page, 'updateProviderProfile');
  await pressControl(page, 'Edit profile');
  await editField(page, /^Name and description/, 'About your work', description);

  await pressControl(page, 'Save changes');

  await expectText(page, /^We could not confirm this/);
  expect(await (await fetchPublicPage(provider)).text()).toContain(description);
  await page.unrouteAll();
  await pressControl(page, 'Save changes');
  await expectText(page, 'Your changes are saved');
});

for (const kind of ['description', 'photo'] as const) {
  test(`the checklist asks for a ${kind} that the operator has removed`, async ({page}) => {
    const provider = await launchProviderPhone(page, {photoKey: 'profile/fixture'});

    await callAsAdmin('removeContent', {kind, id: provider.id});

    await expect(
      page.getByRole('button', {name: 'Add a photo and a description', exact: true}),
    ).toBeVisible();
  });
}
