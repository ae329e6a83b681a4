import {AxeBuilder} from '@axe-core/playwright';
import {expect, test} from '@playwright/test';
import {DEV_PAGES_URL} from '../../dev/ports';
import {TEST_LOGINS, getTestProviderId} from '../../dev/testLogins';
import {launchApp, pressControl} from '../browser/app';
import {launchOnDashboard} from '../browser/dashboard';
import {captureScreen} from './captureScreen';

const PAGE_PATHS = {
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

for (const [name, path] of Object.entries(PAGE_PATHS)) {
  test(`public ${name} page`, async ({page}) => {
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
  });
}
