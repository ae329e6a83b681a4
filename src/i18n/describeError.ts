import {AppError, MINUTE_MS, getErrorCode} from '@havali/domain';
import type {TFunction} from 'i18next';

// A longer delay is stated in hours.
const MAX_DISPLAYED_MINUTE_COUNT = 90;

/** Returns the text that users see for any failure. */
export function describeError(t: TFunction, error: unknown): string {
  const {remainingAttemptCount = 0, retryAfterMs = MINUTE_MS} =
    error instanceof AppError ? error.details : {};
  const minuteCount = Math.ceil(retryAfterMs / MINUTE_MS);
  return t(`errors.${getErrorCode(error)}`, {
    attempts: t('common.attemptCount', {count: remainingAttemptCount}),
    duration:
      minuteCount > MAX_DISPLAYED_MINUTE_COUNT
        ? t('common.hourCount', {count: Math.ceil(minuteCount / 60)})
        : t('common.minuteCount', {count: minuteCount}),
  });
}

/** Returns the text for an `error` after which the outbox retries an item without a user action. */
export function describeRetriedError(
  t: TFunction,
  error: unknown,
  rateLimitName: 'messageLimit' | 'uploadLimit',
): string {
  const code = getErrorCode(error);
  if (code === 'rateLimited') {
    return t(`retriedWrites.${rateLimitName}`);
  }
  return code === 'unreachable' || code === 'serverError'
    ? t(`retriedWrites.${code}`)
    : describeError(t, error);
}
