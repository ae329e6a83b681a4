import {requestCode} from '../../functions/src/accounts/requestCode';
import {verifyCode} from '../../functions/src/accounts/verifyCode';
import {GUEST_CALLER, type TestContext} from './testContext';

export const PHONE = '09123456789';

export function callRequestCode(context: TestContext, overrides = {}) {
  return requestCode(context, GUEST_CALLER, {phone: PHONE, ...overrides});
}

export function callVerifyCode(context: TestContext, code: string, overrides = {}) {
  return verifyCode(context, GUEST_CALLER, {phone: PHONE, code, ...overrides});
}

/** Requests a code and returns it as read from the latest SMS. */
export async function receiveCode(context: TestContext, overrides = {}) {
  await callRequestCode(context, overrides);
  return context.smsSender.messages.at(-1).text.match(/\d{6}/)[0];
}

export function createWrongCode(code: string) {
  return code === '000000' ? '111111' : '000000';
}

export async function submitWrongCodes(context: TestContext, code: string, attemptCount: number) {
  for (let index = 0; index < attemptCount; index++) {
    await expect(callVerifyCode(context, createWrongCode(code))).rejects.toThrow();
  }
}

export async function signInWithCode(context: TestContext, overrides = {}) {
  return callVerifyCode(context, await receiveCode(context, overrides), overrides);
}
