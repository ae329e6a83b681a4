import {expect, test} from '@playwright/test';
import {getVisibleText, launchApp, pressControl, updateDevice} from '../browser/app';
import {captureScreen} from './captureScreen';

test('city picker', async ({page}) => {
  await launchApp(page, {settings: {cityId: null}});
  await captureScreen(page, 'city-picker');
});

test('home', async ({page}) => {
  await launchApp(page);
  await captureScreen(page, 'home');
  await pressControl(page, 'All categories');
  await pressControl(page, /^Plumbing/);
  await captureScreen(page, 'all-categories');
});

test('search', async ({page}) => {
  await launchApp(page);
  await pressControl(page, 'Search');
  await captureScreen(page, 'search-suggestions');
  await page.getByRole('textbox').fill('اب گرمکن');
  await expect(page.getByTestId('provider-name').first()).toBeVisible();
  await captureScreen(page, 'search-categories');
  await page.getByRole('textbox').fill('احمدی');
  await expect(getVisibleText(page, 'Specialists with this name')).toBeVisible();
  await captureScreen(page, 'search-providers');
  await page.getByRole('textbox').fill('zzzz');
  await captureScreen(page, 'search-no-match');
});

test('safety card', async ({page}) => {
  await launchApp(page);
  await pressControl(page, 'Search');
  await page.getByRole('textbox').fill('بوی گاز میاد ونک فوری');
  await expect(page.getByTestId('provider-name').first()).toBeAttached();
  await captureScreen(page, 'search-safety');
});

test('search offline', async ({page}) => {
  await launchApp(page, {device: {isOnline: false}});
  await pressControl(page, 'Search');
  await page.getByRole('textbox').fill('احمدی');
  await expect(getVisibleText(page, /Names come only from lists/)).toBeVisible();
  await captureScreen(page, 'search-offline');
});

test('list without location', async ({page}) => {
  await launchApp(page, {device: {locationPermission: 'denied'}});
  await pressControl(page, 'Cleaning');
  await expect(page.getByTestId('provider-name').first()).toBeVisible();
  await captureScreen(page, 'list-location-denied');
});

test('provider list', async ({page}) => {
  await launchApp(page);
  await pressControl(page, 'Heating');
  await expect(page.getByTestId('provider-name').first()).toBeVisible();
  await captureScreen(page, 'list');
  await updateDevice(page, {isOnline: false});
  await captureScreen(page, 'list-offline');
});

for (const [name, ...controls] of [
  ['sort', /^Sort by/],
  ['filters', 'Filters'],
  ['service', 'Filters', /^Service/],
  ['district', 'Filters', /^District/],
] as const) {
  test(`${name} sheet`, async ({page}) => {
    await launchApp(page);
    await pressControl(page, 'Heating');
    await expect(page.getByTestId('provider-name').first()).toBeVisible();
    for (const control of controls) {
      await pressControl(page, control);
    }
    await captureScreen(page, `list-${name}-sheet`);
  });
}

test('empty list', async ({page}) => {
  await launchApp(page, {settings: {cityId: 'karaj'}, device: {locationPermission: 'denied'}});
  await pressControl(page, 'Electrical');
  await expect(getVisibleText(page, 'No specialists here yet')).toBeVisible();
  await captureScreen(page, 'list-empty');
});

test('loading and failed list', async ({page}) => {
  await launchApp(page);
  await page.route('**/google.firestore.v1.Firestore/**', () => undefined);
  await pressControl(page, 'Heating');
  await captureScreen(page, 'list-loading');
  await expect(getVisibleText(page, 'This did not load')).toBeVisible();
  await captureScreen(page, 'list-error');
});

test('invalid link', async ({page}) => {
  await launchApp(page, {device: {pendingLinkUrl: 'havali://provider/'}});
  await captureScreen(page, 'invalid-link');
});

test('crash', async ({page}) => {
  await launchApp(page);
  await page.evaluate(() =>
    window.previewControls.sessionStore.setState({user: {savedProviderIds: 0}}),
  );
  await expect(getVisibleText(page, 'Something went wrong')).toBeVisible();
  await captureScreen(page, 'crash');
});
