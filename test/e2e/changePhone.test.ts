import {expect, test} from '@playwright/test';
import {submitPhone} from '../browser/account';
import {getVisibleText, launchApp, pressControl} from '../browser/app';
import {launchOnChangePhone} from '../browser/changePhone';
import {createUniquePhone} from '../support/fixtures';

test('a provider changes number, and the second phone signs in again with it', async ({
  page,
  browser,
}) => {
  const newPhone = createUniquePhone();
  const userId = await launchOnChangePhone(page);
  const secondPage = await browser.newPage();
  await launchApp(secondPage, {userId});

  await page.getByLabel('Verification code').fill(await submitPhone(page, newPhone));

  await expect(getVisibleText(page, 'Your page still shows the old number')).toBeVisible();
  await expect(getVisibleText(secondPage, 'This account has a new number')).toBeVisible();

  await pressControl(secondPage, 'Got it');
  await pressControl(secondPage, 'Profile', 'tab');
  await pressControl(secondPage, 'Sign in');
  await secondPage.getByLabel('Verification code').fill(await submitPhone(secondPage, newPhone));

  await expect(getVisibleText(secondPage, 'Specialist mode')).toBeVisible();
  await expect(getVisibleText(page, 'Your number has changed')).toBeVisible();
  await secondPage.close();
});
