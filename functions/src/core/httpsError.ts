import type {AppError, ErrorCode} from '@havali/domain';
import {HttpsError, type FunctionsErrorCode} from 'firebase-functions/https';

const STATUS_BY_ERROR_CODE: Partial<Record<ErrorCode, FunctionsErrorCode>> = {
  invalidInput: 'invalid-argument',
  signInRequired: 'unauthenticated',
  forbidden: 'permission-denied',
  notFound: 'not-found',
  rateLimited: 'resource-exhausted',
  signInLocked: 'resource-exhausted',
  smsUnavailable: 'unavailable',
  serverError: 'internal',
};

/** The client rebuilds the `AppError` from `details`. */
export function convertToHttpsError({code, message, details}: AppError): HttpsError {
  return new HttpsError(STATUS_BY_ERROR_CODE[code] ?? 'failed-precondition', message, {
    code,
    ...details,
  });
}
