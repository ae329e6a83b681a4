import {AppError, SECOND_MS} from '@havali/domain';
import pTimeout from 'p-timeout';
import type {Unsubscribe} from '../deviceTypes';
import {READ_TIMEOUT_MS, type Subscribe} from './firestoreReads';

const MIN_RESUBSCRIBE_DELAY_MS = SECOND_MS;
const MAX_RESUBSCRIBE_DELAY_MS = 60 * SECOND_MS;

/** Firestore ends a listener after an error; this subscribes again with exponential backoff. */
export function subscribeWithRetry<Data>(
  subscribe: Subscribe<Data>,
  onData: (data: Data) => void,
  onError?: (error: AppError) => void,
): Unsubscribe {
  let delayMs = MIN_RESUBSCRIBE_DELAY_MS;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let unsubscribe = subscribe(handleData, handleError);

  function handleData(data: Data): void {
    delayMs = MIN_RESUBSCRIBE_DELAY_MS;
    onData(data);
  }

  function handleError(error: AppError): void {
    onError?.(error);
    timer = setTimeout(() => {
      unsubscribe = subscribe(handleData, handleError);
    }, delayMs);
    delayMs = Math.min(2 * delayMs, MAX_RESUBSCRIBE_DELAY_MS);
  }

  return () => {
    clearTimeout(timer);
    unsubscribe();
  };
}

export async function readFirstSnapshot<Data>(subscribe: Subscribe<Data>): Promise<Data> {
  let unsubscribe: Unsubscribe | undefined;
  const firstSnapshot = new Promise<Data>((resolve, reject) => {
    unsubscribe = subscribe(resolve, reject);
  });
  try {
    return await pTimeout(firstSnapshot, {
      milliseconds: READ_TIMEOUT_MS,
      message: new AppError('unreachable', `No server snapshot within ${READ_TIMEOUT_MS} ms`),
    });
  } finally {
    unsubscribe?.();
  }
}
