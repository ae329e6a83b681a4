import {expect, type Page} from '@playwright/test';
import {fetchInboxMessages} from '../../dev/devServerClient';
import {launchAsNewUser, submitPhone} from '../browser/account';
import {insertRegisteredUser, launchOnSignIn} from '../browser/accountSessions';
import {expectText, getVisibleText, pressControl, updateDevice} from '../browser/app';
import {dropResponses} from '../browser/callables';
import {test} from '../browser/twoPhones';
import {createUniquePhone} from '../support/fixtures';

function createWrongCode(code: string) {
  return code.replace(/\d/, digit => String(9 - Number(digit)));
}

function enterCode(page: Page, code: string) {
  return page.getByLabel('Verification code').fill(code);
}

test('Retry after a lost response reports the one SMS that was sent', async ({page}) => {
  const phone = createUniquePhone();
  await launchOnSignIn(page);
  await dropResponses(page, 'requestCode');
  await page.getByLabel('Mobile number').fill(phone);
  await pressControl(page, 'Send code');
  await expectText(page, 'Retry');
  await page.unrouteAll();

  await pressControl(page, 'Retry');

  await expectText(page, /^Sent to /);
  const messages = await fetchInboxMessages(phone);
  expect(messages.map(({text}) => text.replace(/\d{6}/, '123456'))).toEqual([
    'Your Havali sign-in code: 123456\nDo not share it with anyone.',
  ]);
});

test('a wrong code that is retried after a lost response costs one attempt', async ({page}) => {
  await launchAsNewUser(page);
  await pressControl(page, 'Profile', 'tab');
  await pressControl(page, 'Change number');
  const code = await submitPhone(page, createUniquePhone());
  await dropResponses(page, 'changePhone');
  await enterCode(page, createWrongCode(code));
  await expectText(page, /it is safe to try again\.$/);
  await page.unrouteAll();

  await pressControl(page, 'Retry');

  await expect(getVisibleText(page, /^Wrong code/)).toHaveText('Wrong code. 4 attempts left.');
});

test('a code that another phone has used is reported as used', async ({page, otherPage}) => {
  const {phone} = await insertRegisteredUser();
  await Promise.all([launchOnSignIn(page), launchOnSignIn(otherPage)]);
  const code = await submitPhone(page, phone);
  await submitPhone(otherPage, phone);
  await enterCode(otherPage, code);
  await expectText(otherPage, 'Sign out');

  await enterCode(page, code);

  await expect(getVisibleText(page, /^This code/)).toHaveText(
    'This code has expired or was already used. Request a new one.',
  );
});

test('wrong codes in Change number lock only the new number', async ({page, otherPage}) => {
  const {phone} = await insertRegisteredUser();
  await Promise.all([launchOnSignIn(page), launchOnSignIn(otherPage)]);
  await enterCode(page, await submitPhone(page, phone));
  await pressControl(page, 'Change number');
  const wrongCode = createWrongCode(await submitPhone(page, createUniquePhone()));
  for (const attempts of ['4 attempts', '3 attempts', '2 attempts', '1 attempt']) {
    await enterCode(page, wrongCode);
    await expectText(page, `Wrong code. ${attempts} left.`);
  }

  await enterCode(page, wrongCode);

  await enterCode(otherPage, await submitPhone(otherPage, phone));
  await expectText(otherPage, 'Sign out');
  await expect(getVisibleText(page, /locked/)).toHaveText(
    'This number is locked after too many wrong codes. Try again in 10 minutes.',
  );
});

test('an account that was confirmed as the connection dropped opens on reconnection', async ({
  page,
}) => {
  const {phone} = await insertRegisteredUser();
  await launchOnSignIn(page);
  const code = await submitPhone(page, phone);
  await page.route(/signInWithCustomToken/, async route => {
    await updateDevice(page, {isOnline: false});
    await route.continue();
  });
  await enterCode(page, code);
  await expectText(page, 'Offline. Your account will open when you reconnect.');

  await updateDevice(page, {isOnline: true});

  await expect(page.getByRole('heading', {name: 'Maryam Sadeghi'})).toBeVisible();
});
