import {test} from '@playwright/test';
import {getVisibleText, launchApp, pressControl} from '../browser/app';
import {saveAndCallNewProvider} from '../browser/directory';
import {captureScreen} from './captureScreen';

function respondWith(page, callableName, result) {
  return page.route(`**/${callableName}`, route => route.fulfill({json: {result}}));
}

test('update required', async ({page}) => {
  await launchApp(page);
  await saveAndCallNewProvider(page);
  await respondWith(page, 'getServerStatus', {
    serverTime: Date.now(),
    minimumBuilds: {android: {buildNumber: 9999, updateUrl: 'https://store.example.test'}},
  });
  await page.reload();
  await getVisibleText(page, 'You can still call').waitFor();
  await captureScreen(page, 'update-required');
});

for (const [warning, screenName] of [
  ['deliveryUnconfirmed', 'sign-in-code-late'],
  ['registrationPaused', 'sign-in-code-paused'],
]) {
  test(`code step with ${warning}`, async ({page}) => {
    await launchApp(page);
    await respondWith(page, 'requestCode', {
      resendAfterMs: 60_000,
      expiresAfterMs: 120_000,
      warning,
    });
    await pressControl(page, 'Profile', 'tab');
    await pressControl(page, 'Sign in');
    await page.getByLabel('Mobile number').fill('09123456789');
    await pressControl(page, 'Send code');
    await getVisibleText(page, 'Enter the code').waitFor();
    await captureScreen(page, screenName);
  });
}
