import {randomInt} from 'node:crypto';
import {
  DAY_MS,
  NEW_USER_FIELDS,
  HOUR_MS,
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_TTL_MS,
  SIGN_IN_RESEND_DELAY_MS,
  type EpochMs,
  type Language,
} from '@havali/domain';
import {definePublicCallable} from '../core/callable';
import type {Context} from '../core/context';
import {consumeRateLimit} from '../core/rateLimit';
import {sendCodeMessage} from './codeMessage';
import {
  assertNotLocked,
  computeCodeHash,
  readSignInState,
  updateSignInState,
  type IssuedCode,
  type SignInState,
} from './signInState';

export const CODE_RATE_LIMITS = {
  // Mobile carriers put many subscribers behind one address.
  ipAddress: {name: 'codesPerIpAddress', maxCount: 200, windowMs: HOUR_MS},
  phoneHourly: {name: 'hourlyCodesPerPhone', maxCount: 6, windowMs: HOUR_MS},
  phoneDaily: {name: 'dailyCodesPerPhone', maxCount: 20, windowMs: DAY_MS},
  dailyBudget: {name: 'dailyCodeBudget', maxCount: 20_000, windowMs: DAY_MS},
};

/** The shared budget comes last, so that a request refused by another limit does not consume it. */
async function consumeCodeLimits(
  context: Context,
  phone: string,
  ipAddress: string,
): Promise<void> {
  await consumeRateLimit(context, CODE_RATE_LIMITS.ipAddress, ipAddress);
  await consumeRateLimit(context, CODE_RATE_LIMITS.phoneHourly, phone);
  await consumeRateLimit(context, CODE_RATE_LIMITS.phoneDaily, phone);
  await consumeRateLimit(context, CODE_RATE_LIMITS.dailyBudget, 'all');
}

function generateCode(): string {
  return String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
}

/** Returns the issued code while its resend delay lasts. */
function findRecentCode({issuedCode}: SignInState, now: EpochMs): IssuedCode | null {
  return issuedCode && now < issuedCode.issuedAt + SIGN_IN_RESEND_DELAY_MS ? issuedCode : null;
}

/** Stores the code before sending it, so that only one of several concurrent requests sends. */
async function issueCode(context: Context, phone: string, language: Language): Promise<IssuedCode> {
  const now = context.clock.now();
  const code = generateCode();
  const newCode = {hash: computeCodeHash(context, phone, code), language, issuedAt: now};
  const {nextState, previousCode} = await updateSignInState(context, phone, state => {
    assertNotLocked(state, now);
    const issuedCode = findRecentCode(state, now) ?? newCode;
    return {nextState: {...state, issuedCode}, previousCode: state.issuedCode};
  });
  if (nextState.issuedCode !== newCode) {
    return nextState.issuedCode;
  }
  try {
    await sendCodeMessage(context, phone, code, language);
  } catch (error) {
    // An unsent code must neither start the resend delay nor replace a code that was sent.
    await updateSignInState(context, phone, state => ({
      nextState:
        state.issuedCode?.hash === newCode.hash ? {...state, issuedCode: previousCode} : state,
    }));
    throw error;
  }
  return newCode;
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
    let issuedCode = findRecentCode(state, context.clock.now());
    if (!issuedCode) {
      await consumeCodeLimits(context, phone, ipAddress);
      issuedCode = await issueCode(context, phone, language ?? NEW_USER_FIELDS.language);
    }
    const elapsedMs = context.clock.now() - issuedCode.issuedAt;
    return {
      resendAfterMs: SIGN_IN_RESEND_DELAY_MS - elapsedMs,
      expiresAfterMs: SIGN_IN_CODE_TTL_MS - elapsedMs,
    };
  },
);
