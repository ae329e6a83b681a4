import {expect, test} from '@playwright/test';
import {DEV_SERVER_URL} from '../../dev/ports';
import {TEST_LOGINS} from '../../dev/testLogins';
import {backend, getVisibleText, pressControl, updateDevice} from '../browser/app';
import {launchOnDashboard} from '../browser/dashboard';
import {launchAsNewProvider} from '../browser/providerAccount';
import {captureScreen} from './captureScreen';

test('portfolio manager', async ({page}) => {
  await launchOnDashboard(page, TEST_LOGINS.provider);
  await pressControl(page, /^Portfolio/);
  await expect(getVisibleText(page, 'Add photos')).toBeVisible();
  await captureScreen(page, 'portfolio-manager');
  await pressControl(page, 'Edit');
  await captureScreen(page, 'portfolio-editing');
  await pressControl(page, /^Photo 1:/);
  await captureScreen(page, 'portfolio-caption');
});

test('portfolio uploads', async ({page}) => {
  await launchAsNewProvider(page);
  await pressControl(page, /^Portfolio/);
  await expect(getVisibleText(page, 'Show your work')).toBeVisible();
  await captureScreen(page, 'portfolio-empty');

  // The later route takes precedence: the first photo fails 4 times, and the second gets no answer.
  const uploadUrl = `${DEV_SERVER_URL}/private-storage`;
  await page.route(uploadUrl, () => {});
  await page.route(uploadUrl, route => route.abort(), {times: 4});
  await updateDevice(page, {pickedImageCount: 3});
  await pressControl(page, 'Add photos');
  await captureScreen(page, 'portfolio-add');
  await pressControl(page, 'Gallery');
  await getVisibleText(page, 'Upload failed — tap to retry').waitFor({timeout: 60_000});
  await captureScreen(page, 'portfolio-uploads');
});

test('license list', async ({page}) => {
  await launchOnDashboard(page, TEST_LOGINS.provider);
  await pressControl(page, /^Licenses/);
  await expect(getVisibleText(page, 'View image')).toBeVisible();
  await captureScreen(page, 'licenses');
  await pressControl(page, 'View image');
  await expect(page.getByRole('img', {name: 'Photo of the license'})).toBeVisible();
  await captureScreen(page, 'license-image');
});

test('license form', async ({page}) => {
  await launchAsNewProvider(page);
  await pressControl(page, /^Licenses/);
  await expect(getVisibleText(page, 'No licenses yet')).toBeVisible();
  await captureScreen(page, 'licenses-empty');
  await pressControl(page, 'Add a license');
  await captureScreen(page, 'license-form');
});

test('rejected license, also offline', async ({page}) => {
  const {id: providerId, userId} = await launchAsNewProvider(page, {status: 'Verified'});
  await backend.collections.licenses.doc(providerId).set({
    id: providerId,
    providerId,
    userId,
    type: 'trade',
    title: 'پروانهٔ کسب لوله‌کشی',
    fileKey: 'license/sample-1',
    status: 'Rejected',
    rejectReason: 'اعتبار این پروانه تمام شده است.',
    createdAt: Date.now(),
  });
  await expect(getVisibleText(page, 'See why')).toBeVisible();
  await updateDevice(page, {isOnline: false});
  await captureScreen(page, 'dashboard-offline');
  await pressControl(page, 'See why');
  await captureScreen(page, 'licenses-rejected');
});
