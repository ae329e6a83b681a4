import type {User} from '@havali/domain';
import {screen} from '@testing-library/react-native';
import {createTestApp, fillField, pressControl, type TestApp} from './testApp';

export const USER_ID = 'customer-1';
export const PHONE = '09123456789';

/** An app whose backend has one customer, Maryam Sadeghi, who is not signed in yet. */
export async function createAppWithUser(overrides: Partial<User> = {}) {
  const app = createTestApp();
  const user = await app.backend.insertUser({id: USER_ID, phone: PHONE, ...overrides});
  return {...app, user};
}

export async function launchOnProfile(overrides: Partial<User> = {}) {
  const app = await createAppWithUser(overrides);
  await app.launchSignedIn(app.user.id);
  await pressControl('Profile', 'tab');
  return app;
}

export async function readLatestCode(app: TestApp) {
  const messages = await app.backend.readSmsMessages();
  return messages.at(-1).text.match(/\d{6}/)[0];
}

/** Launches as a guest. PHONE has an account, Maryam Sadeghi, that `signInBySms` opens. */
export async function launchWithRegisteredPhone() {
  const app = createTestApp();
  await app.backend.callAsUser(null, 'requestCode', {phone: PHONE});
  await app.backend.callAsUser(null, 'verifyCode', {
    phone: PHONE,
    code: await readLatestCode(app),
    displayName: 'Maryam Sadeghi',
  });
  await app.launchApp();
  return app;
}

/** Completes the number step of the open Sign-in screen, and returns the code from the SMS. */
export async function submitPhone(app: TestApp, phone = PHONE) {
  await fillField('Mobile number', phone);
  await pressControl('Send code');
  await screen.findByText('Enter the code');
  return readLatestCode(app);
}

export async function signInBySms(app: TestApp) {
  await fillField('Verification code', await submitPhone(app));
}
