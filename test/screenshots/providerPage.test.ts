import {DAY_MS, createProviderLink} from '@havali/domain';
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
  await captureScreen(
    page,
    'provider-page-details',
    getVisibleText(page, 'Licenses and certificates'),
  );
  await pressControl(page, '3 stars', 'checkbox');
  await captureScreen(page, 'provider-page-reviews', getVisibleText(page, 'Reviews'));
});

test('stated details', async ({page}) => {
  const {id} = await insertProvider(backend, {
    displayName: 'حسین نادری',
    description: 'کابینت ام‌دی‌اف و ممبران را در کارگاه خودم می‌سازم. اندازه‌گیری رایگان است.',
    photoKey: 'profile/sample-m2',
    categoryIds: ['cabinet-making', 'cabinet-repair'],
    prices: [
      {skillId: 'cabinet-making', amountToman: 9_000_000, unit: 'metre', statedAt: Date.now()},
      {
        skillId: 'cabinet-repair',
        amountToman: 400_000,
        unit: 'visit',
        statedAt: Date.now() - 200 * DAY_MS,
      },
    ],
    experienceYearCount: 15,
    warrantyMonthCount: 12,
    doneFollowUpCount: 29,
  });
  await openProviderPage(page, id);
  await captureScreen(page, 'provider-page-stated');
});

test('no optional fields, in another city', async ({page}) => {
  const {id} = await insertProvider(backend, {
    cityId: 'karaj',
    baseDistrictId: 'azimiyeh',
    districts: ['azimiyeh'],
    lat: 35.84,
    lng: 51.01,
    displayName: 'سعید مرادی',
    description: 'نصب و تعمیر شیرآلات آشپزخانه و حمام را انجام می‌دهم.',
    photoKey: 'profile/sample-m3',
  });
  await openProviderPage(page, id);
  await captureScreen(page, 'provider-page-minimal');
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

test('page that fails to load', async ({page}) => {
  await launchApp(page, {device: {isOnline: false}});
  await openLink(page, createProviderLink(getTestProviderId(TEST_LOGINS.provider)));
  await expect(getVisibleText(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'provider-page-offline');
});

test('own page under review', async ({page}) => {
  const {id, userId} = await insertProvider(backend, {status: 'PendingVerification'});
  await launchApp(page, {userId});
  await openLink(page, createProviderLink(id));
  await expect(getVisibleText(page, /^Under review/)).toBeVisible();
  await captureScreen(page, 'provider-page-own');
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
  await captureScreen(page, 'gallery-grid');
  await page.locator('img:visible').last().click();
  await captureScreen(page, 'gallery');
});

test('unlisted provider', async ({page}) => {
  await launchApp(page, {device: {pendingLinkUrl: createProviderLink('deleted-provider')}});
  await expect(getVisibleText(page, 'No longer listed')).toBeVisible();
  await captureScreen(page, 'provider-unlisted');
});
