import {expect, test} from '@playwright/test';
import {
  backend,
  getVisibleText,
  pressControl,
  updateDevice,
  waitForServerData,
} from '../browser/app';
import {delayRequest} from '../browser/callables';
import {launchAsNewProvider} from '../browser/providerAccount';
import {approveSubmission} from '../browser/providerPhones';
import {chooseBaseDistrict, continueTo, launchWizard, uploadPhoto} from '../browser/providerWizard';
import {captureScreen} from './captureScreen';

test('provider wizard', async ({page}) => {
  test.slow();
  await launchWizard(page, 'کاوه دانشور', 'karaj');
  await captureScreen(page, 'wizard-start');
  await pressControl(page, 'Plumbing');
  await pressControl(page, 'Faucet installation', 'checkbox');
  await getVisibleText(page, 'What work do you do?').scrollIntoViewIfNeeded();
  await captureScreen(page, 'wizard-skills');
  await continueTo(page, 'Step 2 of 7');
  await captureScreen(page, 'wizard-city');
  await continueTo(page, 'Step 3 of 7');
  await chooseBaseDistrict(page, 'Azimiyeh');
  await pressControl(page, 'Continue');
  await captureScreen(page, 'wizard-districts');
  await pressControl(page, 'All of Karaj', 'checkbox');
  await continueTo(page, 'Step 4 of 7');
  await pressControl(page, 'Continue');
  await captureScreen(page, 'wizard-about');
  await page.getByLabel('About your work').fill('هزینه را پیش از شروع کار می‌گویم. '.repeat(5));
  await continueTo(page, 'Step 5 of 7');
  await updateDevice(page, {imagePickStatus: 'blocked'});
  await pressControl(page, 'Camera');
  await captureScreen(page, 'wizard-photo');
  await updateDevice(page, {imagePickStatus: 'picked'});
  await uploadPhoto(page);
  await continueTo(page, 'Step 6 of 7');
  await captureScreen(page, 'wizard-contact');
  await continueTo(page, 'Step 7 of 7');
  // The stand-in camera's third image is the identity card.
  await uploadPhoto(page);
  await uploadPhoto(page);
  await captureScreen(page, 'wizard-identity');
  await continueTo(page, 'Final check');
  await expect(page.getByRole('button', {name: 'Send for review'})).toBeEnabled();
  await captureScreen(page, 'wizard-summary');
});

for (const [status, rejectReason] of [
  ['Pending', null],
  ['Rejected', 'این نام با مدرک شناسایی شما یکی نیست.'],
]) {
  test(`profile editor with a ${status} change`, async ({page}) => {
    const {id: providerId, userId} = await launchAsNewProvider(page, {status: 'Verified'});
    await pressControl(page, 'Edit profile');
    await getVisibleText(page, /^A new name, photo or number appears after/).waitFor();
    await backend.collections.profileChanges.doc(providerId).set({
      providerId,
      userId,
      fields: {
        displayName: 'تأسیسات احمدی',
        contactPhone: '02188776655',
        photoKey: 'profile/sample-m2',
      },
      status,
      rejectReason,
      createdAt: Date.now(),
    });
    await expect(getVisibleText(page, 'New profile photo')).toBeVisible();
    await captureScreen(page, `edit-provider-${status.toLowerCase()}`);
  });
}

test('unsent replacement photo', async ({page}) => {
  await launchAsNewProvider(page, {status: 'Verified'});
  await pressControl(page, 'Edit profile');
  await pressControl(page, /^Profile photo/);
  await page.route('**/private-storage', () => {}, {times: 1});
  await pressControl(page, 'Gallery');
  await expect(getVisibleText(page, 'Uploading')).toBeVisible();
  await captureScreen(page, 'photo-upload-stalled');
  await pressControl(page, 'Cancel upload');
  await page.route('**/samples/*', route => route.fulfill({body: 'Not an image'}));
  await pressControl(page, 'Gallery');
  await expect(getVisibleText(page, /is not a photo/)).toBeVisible();
  await captureScreen(page, 'photo-upload-refused');
});

test('change that is approved before its withdrawal', async ({page}) => {
  const provider = await launchAsNewProvider(page, {status: 'Verified'});
  await backend.collections.profileChanges.doc(provider.id).set({
    providerId: provider.id,
    userId: provider.userId,
    fields: {displayName: 'تأسیسات احمدی'},
    status: 'Pending',
    rejectReason: null,
    createdAt: Date.now(),
  });
  await pressControl(page, 'Edit profile');
  await waitForServerData(page);
  await delayRequest(page, 'withdrawProfileChange', () =>
    approveSubmission(provider, 'profileChange'),
  );
  await pressControl(page, 'Withdraw this change');
  await expect(getVisibleText(page, /^This change was approved before/)).toBeVisible();
  await captureScreen(page, 'edit-provider-late-withdrawal');
});
