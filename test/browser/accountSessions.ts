import type {Page} from '@playwright/test';
import {findOrCreateUser} from '../../functions/src/accounts/phoneAccounts';
import {createUniquePhone} from '../support/fixtures';
import {backend, expectText, launchApp, pressControl} from './app';

/** Unlike that of `insertUser`, this account opens with a sign-in code. */
export function insertRegisteredUser() {
  const phone = createUniquePhone();
  return findOrCreateUser(backend, {phone, displayName: 'Maryam Sadeghi', language: 'en'});
}

export async function launchOnSignIn(page: Page) {
  await launchApp(page);
  await pressControl(page, 'Profile', 'tab');
  await pressControl(page, 'Sign in');
}

export async function openSignOutDialog(page: Page) {
  await pressControl(page, 'Profile', 'tab');
  await pressControl(page, 'Sign out');
  await expectText(page, 'Sign out of Havali?');
}

export async function signOut(page: Page) {
  await openSignOutDialog(page);
  await pressControl(page, 'Yes, sign out');
  await expectText(page, 'Welcome to Havali');
}

export async function deleteOwnAccount(page: Page) {
  await pressControl(page, 'Profile', 'tab');
  await pressControl(page, 'Delete my data');
  await pressControl(page, 'Delete my account');
  await pressControl(page, 'Yes, delete it');
  await expectText(page, 'Your account has been deleted');
}
