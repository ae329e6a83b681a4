import {randomInt} from 'node:crypto';
import {setTimeout as waitForDelay} from 'node:timers/promises';
import {
  AppError,
  NEW_USER_FIELDS,
  SECOND_MS,
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_TTL_MS,
  SIGN_IN_RESEND_DELAY_MS,
  type EpochMs,
  type Language,
} from '@havali/domain';
import {definePublicCallable} from '../core/callable';
import type {Context} from '../core/context';
import {SMS_SEND_TIMEOUT_MS, type SmsMessage} from '../core/dependencies';
import {consumeCodeLimits} from './codeLimits';
import {createCodeMessage, sendCodeMessage, type SendOutcome} from './codeMessage';
import {
  assertNotLocked,
  computeCodeHash,
  readSignInState,
  updateSignInState,
  type IssuedCode,
  type SignInState,
} from './signInState';

/** Covers the slowest send and the database requests before it. The app times out after 20 s. */
const PAUSED_RESPONSE_TIME_MS = SMS_SEND_TIMEOUT_MS + 2 * SECOND_MS;

function generateCode(): string {
  return String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
}

/** Returns the issued code while its resend delay lasts. */
function findRecentCode({issuedCode}: SignInState, now: EpochMs): IssuedCode | null {
  return issuedCode && now < issuedCode.issuedAt + SIGN_IN_RESEND_DELAY_MS ? issuedCode : null;
}

/** Applies `changes` unless `issuedCode` has been used or replaced since it was stored. */
async function amendIssuedCode(
  context: Context,
  phone: string,
  issuedCode: IssuedCode,
  changes: Partial<SignInState>,
): Promise<void> {
  await updateSignInState(context, phone, state => ({
    nextState: state.issuedCode?.hash === issuedCode.hash ? {...state, ...changes} : state,
  }));
}

/**
 * Only accounts get a `message` while registration is paused, so neither the outcome nor the duration
 * may depend on it. The send is awaited, because Cloud Functions throttles the CPU after the response.
 */
async function sendWithHiddenOutcome(
  context: Context,
  message: SmsMessage | null,
  requestedAt: EpochMs,
): Promise<SendOutcome> {
  if (message) {
    await sendCodeMessage(context, message);
  }
  await waitForDelay(Math.max(0, requestedAt + PAUSED_RESPONSE_TIME_MS - context.clock.now()));
  return 'unknown';
}

/**
 * Stores the code before sending it, so that only one of several concurrent requests sends. A code
 * that the budget withholds is stored too, so that `verifyCode` does not reveal who has an account.
 */
async function issueCode(
  context: Context,
  phone: string,
  language: Language,
  ipAddress: string,
): Promise<IssuedCode> {
  const now = context.clock.now();
  const allowance = await consumeCodeLimits(context, phone, ipAddress);
  const code = generateCode();
  const newCode: IssuedCode = {
    hash: computeCodeHash(context, phone, code),
    language,
    issuedAt: now,
    ...(allowance.isRegistrationPaused && {warning: 'registrationPaused'}),
  };
  const {nextState, previousState} = await updateSignInState(context, phone, state => {
    assertNotLocked(state, now);
    const recentCode = findRecentCode(state, now);
    const codes = recentCode ? {issuedCode: recentCode} : {issuedCode: newCode, previousCode: null};
    return {nextState: {...state, ...codes}, previousState: state};
  });
  if (nextState.issuedCode !== newCode) {
    await allowance.refundLimits();
    return nextState.issuedCode;
  }

  const {issuedCode, previousCode = null} = previousState;
  const message = createCodeMessage(phone, code, language);
  const outcome = allowance.isRegistrationPaused
    ? await sendWithHiddenOutcome(context, allowance.canSend ? message : null, now)
    : await sendCodeMessage(context, message);
  switch (outcome) {
    case 'accepted':
      return newCode;
    case 'unknown': {
      const unconfirmedCode: IssuedCode = {warning: 'deliveryUnconfirmed', ...newCode};
      await amendIssuedCode(context, phone, newCode, {
        issuedCode: unconfirmedCode,
        previousCode: issuedCode,
      });
      return unconfirmedCode;
    }
    case 'refused':
      // An unsent code must neither start the resend delay nor replace a code that was sent.
      await amendIssuedCode(context, phone, newCode, {issuedCode, previousCode});
      await allowance.refundLimits();
      throw new AppError('smsUnavailable', 'The SMS gateway did not accept the message');
  }
}

/**
 * Within the resend delay it succeeds without sending, so that a client whose first response was
 * lost still reaches the code step.
 */
export const requestCode = definePublicCallable(
  'requestCode',
  async (context, {ipAddress}, {phone, language}) => {
    const state = await readSignInState(context, phone);
    assertNotLocked(state, context.clock.now());
    const {issuedAt, warning} =
      findRecentCode(state, context.clock.now()) ??
      (await issueCode(context, phone, language ?? NEW_USER_FIELDS.language, ipAddress));
    const elapsedMs = context.clock.now() - issuedAt;
    return {
      resendAfterMs: SIGN_IN_RESEND_DELAY_MS - elapsedMs,
      expiresAfterMs: SIGN_IN_CODE_TTL_MS - elapsedMs,
      ...(warning && {warning}),
    };
  },
);
