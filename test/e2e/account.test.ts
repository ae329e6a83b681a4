import {convertToPersianDigits} from '@havali/domain';
import {expect, test} from '@playwright/test';
import {launchAsNewUser, submitPhone} from '../browser/account';
import {backend, getVisibleText, launchApp, pressControl} from '../browser/app';
import {createUniquePhone} from '../support/fixtures';

test('a new user signs in by SMS and finishes the name step after a restart', async ({page}) => {
  await launchApp(page);
  await pressControl(page, 'Profile', 'tab');
  await pressControl(page, 'Sign in');
  const code = await submitPhone(page, createUniquePhone());
  await page.keyboard.type(convertToPersianDigits(code));
  await getVisibleText(page, 'What is your name?').waitFor();
  await page.reload();
  await pressControl(page, 'Profile', 'tab');
  await pressControl(page, 'Become a specialist');

  await page.getByRole('textbox').fill('Sara Karimi');
  await pressControl(page, 'Continue');

  await expect(getVisibleText(page, 'Step 1 of 7')).toBeVisible();
});

test('a signed-in user browses after a restart while Auth does not respond', async ({page}) => {
  await launchAsNewUser(page);
  await page.route(/identitytoolkit|securetoken/, () => {});
  await page.reload();

  await pressControl(page, 'Plumbing');

  await expect(page.getByTestId('provider-name').first()).toBeVisible();
});

test('Delete my data removes the account and signs out', async ({page}) => {
  const user = await launchAsNewUser(page);
  await pressControl(page, 'Profile', 'tab');
  await pressControl(page, 'Delete my data');
  await pressControl(page, 'Delete my account');

  await pressControl(page, 'Yes, delete it');

  await expect(getVisibleText(page, 'Welcome to Havali')).toBeVisible();
  expect((await backend.collections.users.doc(user.id).get()).exists).toBe(false);
});
