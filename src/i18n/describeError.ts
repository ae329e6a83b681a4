import {AppError, MINUTE_MS, getErrorCode} from '@havali/domain';
import type {TFunction} from 'i18next';

/** Returns the text that users see for any failure. */
export function describeError(t: TFunction, error: unknown): string {
  const {remainingAttemptCount = 0, retryAfterMs = MINUTE_MS} =
    error instanceof AppError ? error.details : {};
  const minuteCount = Math.ceil(retryAfterMs / MINUTE_MS);
  return t(`errors.${getErrorCode(error)}`, {
    attempts: t('common.attemptCount', {count: remainingAttemptCount}),
    duration:
      minuteCount > 90
        ? t('common.hourCount', {count: Math.ceil(minuteCount / 60)})
        : t('common.minuteCount', {count: minuteCount}),
  });
}
