import {AppError, SECOND_MS, getErrorCode, type ErrorCode} from '@havali/domain';
import {onlineManager} from '@tanstack/react-query';
import pRetry from 'p-retry';
import {getUserId} from '../../store/sessionStore';

/** `maxRetryTime` limits a request that times out to one retry, because the form blocks meanwhile. */
const RETRY_OPTIONS = {retries: 2, minTimeout: SECOND_MS, maxRetryTime: 25 * SECOND_MS};

/** These codes do not show whether an earlier request was committed. */
const INCONCLUSIVE_CODES: ErrorCode[] = ['unreachable', 'rateLimited', 'serverError', 'unknown'];

/**
 * Sends the write of a form or command. `sendRequest` must be idempotent: without a response it is
 * repeated while `isAwaited`, and the server's answer is then the outcome of both requests. Rejects
 * with `outcomeUnknown` if there is no such answer, and with `unreachable` only if nothing was sent.
 */
export async function sendSubmission<Result>(
  sendRequest: () => Promise<Result>,
  isAwaited: () => boolean,
): Promise<Result> {
  if (!onlineManager.isOnline()) {
    throw new AppError('unreachable', 'The request was not sent, because the phone is offline');
  }
  const authorId = getUserId();
  let hasUnansweredRequest = false;
  try {
    return await pRetry(() => sendRequest(), {
      ...RETRY_OPTIONS,
      shouldRetry(error) {
        const isUnanswered = getErrorCode(error) === 'unreachable';
        hasUnansweredRequest ||= isUnanswered;
        return isUnanswered && isAwaited() && getUserId() === authorId;
      },
    });
  } catch (error) {
    throw hasUnansweredRequest && INCONCLUSIVE_CODES.includes(getErrorCode(error))
      ? new AppError('outcomeUnknown', `A request had no response; the last error is ${error}`)
      : error;
  }
}
