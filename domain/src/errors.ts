export const ERROR_CODES = [
  'invalidInput',
  'signInRequired',
  'forbidden',
  'notFound',
  'rateLimited',
  'invalidState',
  'wrongCode',
  'codeExpired',
  'signInLocked',
  'sessionRevoked',
  'phoneInUse',
  'smsUnavailable',
  'displayNameRequired',
  'providerExists',
  'providerUnavailable',
  'invalidFileKey',
  'fileTooLarge',
  'invalidImage',
  'uploadFailed',
  'portfolioFull',
  'licenseLimitReached',
  'ownProfile',
  'blockedByProvider',
  'requestLimitReached',
  'providerRequestLimitReached',
  'timeInPast',
  'timeTooFarAhead',
  'staleRevision',
  'contactRequired',
  'storageUnavailable',
  'serverError',
  'unreachable',
  'outcomeUnknown',
  'unknown',
] as const;

export type ErrorCode = (typeof ERROR_CODES)[number];

export interface ErrorDetails {
  remainingAttemptCount?: number;
  retryAfterMs?: number;
}

/** An expected failure. `code` selects the text that users see; `message` is for developers. */
export class AppError extends Error {
  readonly code: ErrorCode;
  readonly details: ErrorDetails;

  constructor(code: ErrorCode, message: string, details: ErrorDetails = {}) {
    super(message);
    this.name = 'AppError';
    this.code = code;
    this.details = details;
  }
}

export function getErrorCode(error: unknown): ErrorCode {
  return error instanceof AppError ? error.code : 'unknown';
}
