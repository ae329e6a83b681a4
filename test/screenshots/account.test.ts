import {test} from '@playwright/test';
import {launchAsNewUser, sendSupportMessage, submitPhone} from '../browser/account';
import {backend, getVisibleText, launchApp, pressControl, updateDevice} from '../browser/app';
import {createUniquePhone} from '../support/fixtures';
import {insertProvider} from '../support/insertFixtures';
import {captureScreen} from './captureScreen';

test('sign-in', async ({page}) => {
  await launchApp(page);
  await pressControl(page, 'Profile', 'tab');
  await pressControl(page, 'Sign in');
  await captureScreen(page, 'sign-in-number');
  const code = await submitPhone(page, createUniquePhone());
  await captureScreen(page, 'sign-in-code');
  await page.route('**/verifyCode', route => route.abort());
  await page.getByLabel('Verification code').fill(code);
  await getVisibleText(page, 'Retry').waitFor();
  await captureScreen(page, 'sign-in-code-unreachable');
  await page.unrouteAll();
  await pressControl(page, 'Retry');
  await getVisibleText(page, 'What is your name?').waitFor();
  await captureScreen(page, 'sign-in-name');
});

test('sign-in errors', async ({page}) => {
  await launchApp(page);
  await pressControl(page, 'Profile', 'tab');
  await pressControl(page, 'Become a specialist');
  await page.getByLabel('Mobile number').fill('0912345678');
  await pressControl(page, 'Send code');
  await captureScreen(page, 'sign-in-invalid-number');
  const code = await submitPhone(page, createUniquePhone());
  await page.getByLabel('Verification code').fill(code === '000000' ? '111111' : '000000');
  await getVisibleText(page, 'Wrong code. 4 attempts left.').waitFor();
  await captureScreen(page, 'sign-in-wrong-code');
});

test('guest profile', async ({page}) => {
  await launchApp(page);
  await pressControl(page, 'Profile', 'tab');
  await captureScreen(page, 'profile-guest');
  await pressControl(page, 'Privacy and terms');
  await captureScreen(page, 'legal');
  await pressControl(page, 'What we store');
  await captureScreen(page, 'legal-section');
});

test('customer profile', async ({page}) => {
  await launchAsNewUser(page, {displayName: 'مریم صادقی'});
  await pressControl(page, 'Profile', 'tab');
  await captureScreen(page, 'profile');
  await pressControl(page, 'Edit name');
  await captureScreen(page, 'edit-name');
});

test('provider profile', async ({page}) => {
  const {userId} = await insertProvider(backend, {
    status: 'PendingVerification',
    displayName: 'خدمات فنی و تأسیساتی برادران میرمحمدصادقی و پسران',
  });
  await launchApp(page, {userId});
  await updateDevice(page, {isOnline: false});
  await pressControl(page, 'Support', 'tab');
  await sendSupportMessage(page, 'سلام');
  await pressControl(page, 'Profile', 'tab');
  await pressControl(page, /^Notifications/, 'switch');
  await captureScreen(page, 'profile-provider');
  await pressControl(page, 'Sign out');
  await captureScreen(page, 'sign-out');
});

test('account deletion', async ({page}) => {
  await launchAsNewUser(page);
  await pressControl(page, 'Profile', 'tab');
  await pressControl(page, 'Delete my data');
  await captureScreen(page, 'delete-account');
  await updateDevice(page, {isOnline: false});
  await captureScreen(page, 'delete-account-offline');
});
