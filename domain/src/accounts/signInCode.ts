import {createNormalizedSchema} from '../schemas';
import {normalizeDigitSequence} from '../text/digits';
import {MINUTE_MS} from '../time/durations';

export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_TTL_MS = 2 * MINUTE_MS;
export const SIGN_IN_RESEND_DELAY_MS = MINUTE_MS;
export const MAX_SIGN_IN_ATTEMPT_COUNT = 5;
export const SIGN_IN_LOCK_DURATION_MS = 10 * MINUTE_MS;

/** Returns the code as ASCII digits, or null. */
export function normalizeSignInCode(input: string): string | null {
  const code = normalizeDigitSequence(input);
  return code.length === SIGN_IN_CODE_LENGTH && /^\d+$/.test(code) ? code : null;
}

export const signInCodeSchema = createNormalizedSchema(normalizeSignInCode, 'signInCode');
