import {
  AppError,
  ERROR_CODES,
  SECOND_MS,
  getCallablePath,
  type CallableInput,
  type CallableName,
  type CallableResult,
  type ErrorCode,
  type ErrorDetails,
} from '@havali/domain';
import {httpsCallable, type FunctionsError} from 'firebase/functions';
import pTimeout from 'p-timeout';
import type {FirebaseClients} from '../firebaseClients';

const CALL_TIMEOUT_MS = 20 * SECOND_MS;

function convertToAppError(error: FunctionsError): AppError {
  // The status alone is not reliable: a dropped connection is reported as "internal", and a
  // filtering proxy's HTTP 403 as "permission-denied". Only our functions send details.
  if (!error.details) {
    return new AppError('unreachable', error.message);
  }
  const {code, ...details} = error.details as ErrorDetails & {code: ErrorCode};
  return new AppError(ERROR_CODES.includes(code) ? code : 'unknown', error.message, details);
}

/**
 * Calls a Cloud Function. It rejects only with an `AppError`, within CALL_TIMEOUT_MS. `signal` can
 * prevent the request, but cannot recall one that was sent.
 */
export async function callFunction<Name extends CallableName>(
  {auth, functions}: FirebaseClients,
  name: Name,
  input: CallableInput<Name>,
  signal?: AbortSignal,
): Promise<CallableResult<Name>> {
  async function sendRequest(): Promise<CallableResult<Name>> {
    // The SDK omits the token when its refresh fails, which the server would read as a guest's call.
    await auth.authStateReady();
    await auth.currentUser?.getIdToken();
    if (signal?.aborted) {
      throw new Error(`${name} was aborted before it was sent`);
    }
    const sendInput = httpsCallable<CallableInput<Name>, CallableResult<Name>>(
      functions,
      getCallablePath(name),
    );
    return (await sendInput(input)).data;
  }

  try {
    // The SDK's own timeout starts only after it has obtained an ID token.
    return await pTimeout(sendRequest(), {milliseconds: CALL_TIMEOUT_MS});
  } catch (error) {
    throw convertToAppError(error as FunctionsError);
  }
}
