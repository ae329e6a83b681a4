import {AppError, SECOND_MS, getErrorCode, type ErrorCode} from '@havali/domain';

const MAX_BACKOFF_MS = 30 * SECOND_MS;

/** Any other error is a refusal, which a repeated request would not change. */
const MAX_ATTEMPT_COUNTS: Partial<Record<ErrorCode, number>> = {
  unreachable: Infinity,
  rateLimited: Infinity,
  storageUnavailable: Infinity,
  // A sign-out follows these codes, and the item must stay queued until its author's next sign-in.
  signInRequired: Infinity,
  sessionRevoked: Infinity,
  // A crash can be caused by lock contention, or by the payload itself.
  serverError: 3,
};

/** `errors` holds an item's failures, oldest first. Returns null when the last one is permanent. */
export function getRetryDelayMs(errors: unknown[]): number | null {
  const lastError = errors.at(-1);
  const code = getErrorCode(lastError);
  const attemptCount = errors.filter(error => getErrorCode(error) === code).length;
  if (attemptCount >= (MAX_ATTEMPT_COUNTS[code] ?? 1)) {
    return null;
  }
  const retryAfterMs = lastError instanceof AppError ? lastError.details.retryAfterMs : undefined;
  return retryAfterMs ?? Math.min(SECOND_MS * 2 ** (errors.length - 1), MAX_BACKOFF_MS);
}
