import {randomUUID, timingSafeEqual} from 'node:crypto';
import {
  AppError,
  MAX_SIGN_IN_ATTEMPT_COUNT,
  MINUTE_MS,
  SIGN_IN_CODE_TTL_MS,
  SIGN_IN_LOCK_DURATION_MS,
  type CodeAttempt,
  type EpochMs,
  type Language,
} from '@havali/domain';
import {definePublicCallable} from '../core/callable';
import {getSessionVersion} from '../core/caller';
import {computeKeyedHash, type Context} from '../core/context';
import {findOrCreateUser} from './phoneAccounts';
import {
  INITIAL_SIGN_IN_STATE,
  assertNotLocked,
  computeCodeHash,
  updateSignInState,
  type SignInState,
} from './signInState';

const RETRY_WINDOW_MS = 5 * MINUTE_MS;

interface Attempt {
  codeHash: string;
  requestHash: string;
}

interface AttemptResult {
  nextState: SignInState;
  /** The language of the matching code; null when the submitted code is wrong. */
  language: Language | null;
}

/** A request that is repeated after a lost response tries nothing new, so it counts once. */
function addFailedAttempt(state: SignInState, failureKey: string, now: EpochMs): SignInState {
  if (failureKey === state.lastFailureKey) {
    return state;
  }
  const failedAttemptCount = state.failedAttemptCount + 1;
  return failedAttemptCount < MAX_SIGN_IN_ATTEMPT_COUNT
    ? {...state, failedAttemptCount, lastFailureKey: failureKey}
    : {...INITIAL_SIGN_IN_STATE, lockedUntil: now + SIGN_IN_LOCK_DURATION_MS};
}

function evaluateAttempt(
  state: SignInState,
  {codeHash, requestHash}: Attempt,
  now: EpochMs,
): AttemptResult {
  assertNotLocked(state, now);
  const {issuedCode, previousCode = null, lastVerification} = state;
  if (
    lastVerification?.requestHash === requestHash &&
    now < lastVerification.verifiedAt + RETRY_WINDOW_MS
  ) {
    return {nextState: state, language: lastVerification.language};
  }
  const validCodes = [issuedCode, previousCode]
    .filter(code => code !== null)
    .filter(({issuedAt}) => now < issuedAt + SIGN_IN_CODE_TTL_MS);
  if (validCodes.length === 0) {
    throw new AppError('codeExpired', 'phone has no unused, unexpired code');
  }
  const matchedCode = validCodes.find(({hash}) =>
    timingSafeEqual(Buffer.from(codeHash), Buffer.from(hash)),
  );
  if (!matchedCode) {
    const failureKey = [requestHash, ...validCodes.map(({hash}) => hash)].join(' ');
    return {nextState: addFailedAttempt(state, failureKey, now), language: null};
  }
  const {language} = matchedCode;
  return {
    nextState: {
      ...INITIAL_SIGN_IN_STATE,
      lastVerification: {requestHash, language, verifiedAt: now},
    },
    language,
  };
}

/** Invalidates a matching code and returns its language; otherwise counts the attempt and throws. */
export async function consumeCode(
  context: Context,
  {phone, code, attemptId}: CodeAttempt,
): Promise<Language> {
  const now = context.clock.now();
  const attempt = {
    codeHash: computeCodeHash(context, phone, code),
    requestHash: computeKeyedHash(context, 'verification', phone, code, attemptId ?? randomUUID()),
  };
  const {nextState, language} = await updateSignInState(context, phone, state =>
    evaluateAttempt(state, attempt, now),
  );
  assertNotLocked(nextState, now);
  if (!language) {
    throw new AppError('wrongCode', 'code does not match the issued code', {
      remainingAttemptCount: MAX_SIGN_IN_ATTEMPT_COUNT - nextState.failedAttemptCount,
    });
  }
  return language;
}

/** Firebase Auth creates its user from the token, so that user holds nothing but the id. */
export const verifyCode = definePublicCallable('verifyCode', async (context, _caller, input) => {
  const {phone, displayName = null} = input;
  const language = await consumeCode(context, input);
  const user = await findOrCreateUser(context, {phone, displayName, language});
  const token = await context.auth.createCustomToken(user.id, {
    sessionId: randomUUID(),
    sessionVersion: getSessionVersion(user),
  });
  return {token, userId: user.id, displayName: user.displayName};
});
