import {timingSafeEqual} from 'node:crypto';
import {
  AppError,
  MAX_SIGN_IN_ATTEMPT_COUNT,
  SIGN_IN_CODE_TTL_MS,
  SIGN_IN_LOCK_DURATION_MS,
  type EpochMs,
} from '@havali/domain';
import {definePublicCallable} from '../core/callable';
import type {Context} from '../core/context';
import {findOrCreateUser} from './phoneAccounts';
import {
  INITIAL_SIGN_IN_STATE,
  assertNotLocked,
  computeCodeHash,
  updateSignInState,
  type IssuedCode,
  type SignInState,
} from './signInState';

interface AttemptResult {
  nextState: SignInState;
  /** Null when the submitted code is wrong. */
  matchedCode: IssuedCode | null;
}

function addFailedAttempt(state: SignInState, now: EpochMs): SignInState {
  const failedAttemptCount = state.failedAttemptCount + 1;
  return failedAttemptCount < MAX_SIGN_IN_ATTEMPT_COUNT
    ? {...state, failedAttemptCount}
    : {...INITIAL_SIGN_IN_STATE, lockedUntil: now + SIGN_IN_LOCK_DURATION_MS};
}

function evaluateAttempt(state: SignInState, codeHash: string, now: EpochMs): AttemptResult {
  assertNotLocked(state, now);
  const {issuedCode} = state;
  if (!issuedCode || now >= issuedCode.issuedAt + SIGN_IN_CODE_TTL_MS) {
    throw new AppError('codeExpired', 'phone has no unused, unexpired code');
  }
  return timingSafeEqual(Buffer.from(codeHash), Buffer.from(issuedCode.hash))
    ? {nextState: INITIAL_SIGN_IN_STATE, matchedCode: issuedCode}
    : {nextState: addFailedAttempt(state, now), matchedCode: null};
}

/** Invalidates the issued code if `code` matches it; otherwise counts the attempt and throws. */
async function consumeCode(context: Context, phone: string, code: string): Promise<IssuedCode> {
  const now = context.clock.now();
  const codeHash = computeCodeHash(context, phone, code);
  const {nextState, matchedCode} = await updateSignInState(context, phone, state =>
    evaluateAttempt(state, codeHash, now),
  );
  assertNotLocked(nextState, now);
  if (!matchedCode) {
    throw new AppError('wrongCode', 'code does not match the issued code', {
      remainingAttemptCount: MAX_SIGN_IN_ATTEMPT_COUNT - nextState.failedAttemptCount,
    });
  }
  return matchedCode;
}

/** Firebase Auth creates its user from the token, so that user holds nothing but the id. */
export const verifyCode = definePublicCallable(
  'verifyCode',
  async (context, _caller, {phone, code, displayName = null}) => {
    const {language} = await consumeCode(context, phone, code);
    const user = await findOrCreateUser(context, {phone, displayName, language});
    const token = await context.auth.createCustomToken(user.id);
    return {token, userId: user.id, displayName: user.displayName};
  },
);
