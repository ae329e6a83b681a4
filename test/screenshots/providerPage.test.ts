import {createProviderLink} from '@havali/domain';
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
import {insertProvider} from '../support/insertFixtures';
import {captureScreen} from './captureScreen';

async function openProviderPage(page: Page, providerId = getTestProviderId(TEST_LOGINS.provider)) {
  await launchApp(page);
  await openLink(page, createProviderLink(providerId));
  await expect(getVisibleText(page, 'Reviews')).toBeVisible();
}

test('provider page', async ({page}) => {
  await openProviderPage(page);
  await captureScreen(page, 'provider-page');
  await getVisibleText(page, 'Reviews').evaluate(element => element.scrollIntoView());
  await captureScreen(page, 'provider-page-reviews');
});

test('longest texts', async ({page}) => {
  const {id} = await insertProvider(backend, {
    displayName: 'خدمات فنی و تأسیساتی برادران میرمحمدصادقی و پسران',
    description: 'هزینه را پیش از شروع کار می‌گویم. '.repeat(58),
    categoryIds: [
      'faucet-installation',
      'drain-unblocking',
      'light-installation',
      'wall-water-heater-repair',
    ],
    licenses: [
      {
        id: 'license-1',
        title: 'گواهینامهٔ مهارت فنی و حرفه‌ای درجهٔ یک لوله‌کشی و نصب دستگاه‌های حرارت مرکزی',
        status: 'Pending',
      },
    ],
  });
  await openProviderPage(page, id);
  await captureScreen(page, 'provider-page-long');
});

test('verification sheet', async ({page}) => {
  await openProviderPage(page);
  await pressControl(page, 'Identity verified');
  await captureScreen(page, 'verification-sheet');
});

test('copy-number sheet', async ({page}) => {
  await openProviderPage(page);
  await updateDevice(page, {hasDialer: false});
  await pressControl(page, 'Call');
  await captureScreen(page, 'copy-number-sheet');
});

test('gallery', async ({page}) => {
  await openProviderPage(page);
  await pressControl(page, /^All \d+ photos/);
  await captureScreen(page, 'gallery');
});

test('unlisted provider', async ({page}) => {
  await launchApp(page, {device: {pendingLinkUrl: createProviderLink('deleted-provider')}});
  await expect(getVisibleText(page, 'No longer listed')).toBeVisible();
  await captureScreen(page, 'provider-unlisted');
});
