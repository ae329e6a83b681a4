import {AxeBuilder} from '@axe-core/playwright';
import {expect, test, type Page} from '@playwright/test';
import {DEV_PAGES_URL} from '../../dev/ports';
import {TEST_LOGINS, getTestProviderId} from '../../dev/testLogins';
import {backend, launchApp, pressControl} from '../browser/app';
import {launchOnDashboard} from '../browser/dashboard';
import {insertProvider} from '../support/insertFixtures';
import {captureScreen} from './captureScreen';

const PAGE_PATHS = {
  home: '',
  provider: `provider/${getTestProviderId(TEST_LOGINS.provider)}`,
  'not-found': 'provider/unknown',
  privacy: 'privacy',
  deletion: 'delete-account',
};
const PAGE_VARIANTS = [
  ['fa', 'light', 390],
  ['fa', 'dark', 320],
  ['en', 'dark', 390],
  ['en', 'light', 320],
] as const;

test('QR code', async ({page}) => {
  await launchOnDashboard(page, TEST_LOGINS.provider);
  await pressControl(page, 'My QR code');
  await captureScreen(page, 'share-qr');
});

test('city request', async ({page}) => {
  await launchApp(page, {settings: {cityId: null}});
  await pressControl(page, 'Request my city');
  await pressControl(page, 'Send request');
  await captureScreen(page, 'city-request-empty');
  await page.getByLabel('Your city').fill('کرج');
  await captureScreen(page, 'city-request-served');
});

async function capturePublicPage(page: Page, name: string, path: string) {
  for (const [language, colorScheme, width] of PAGE_VARIANTS) {
    await page.setViewportSize({width, height: 760});
    await page.emulateMedia({colorScheme});
    await page.goto(`${DEV_PAGES_URL}/${path}?lang=${language}`, {waitUntil: 'networkidle'});
    await page.screenshot({
      path: `screenshots/page-${name}/${language}-${colorScheme}-${width}.png`,
      fullPage: true,
    });
  }
  expect((await new AxeBuilder({page}).analyze()).violations).toEqual([]);
}

for (const [name, path] of Object.entries(PAGE_PATHS)) {
  test(`public ${name} page`, ({page}) => capturePublicPage(page, name, path));
}

test('public page of a new provider who is away', async ({page}) => {
  const {id} = await insertProvider(backend, {
    displayName: 'خدمات فنی و تأسیساتی برادران میرمحمدصادقی و پسران',
    photoKey: 'profile/sample-m3',
    isAway: true,
  });
  await capturePublicPage(page, 'new-provider', `provider/${id}`);
});
