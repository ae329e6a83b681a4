import {AppError, SECOND_MS, getErrorCode, type UploadForm} from '@havali/domain';
import type {FirebaseClients} from '../firebaseClients';
import type {UploadOptions} from '../mediaStore';
import type {UploadFile} from '../uploadFile';
import {callFunction} from './callFunction';

// Restarts at every progress event, so it limits a stall and not the total duration.
const IDLE_TIMEOUT_MS = 60 * SECOND_MS;

/** Uses XMLHttpRequest, because `fetch` reports no progress and Expo's rejects a `uri` part. */
export function postUploadForm(
  {url, fields}: UploadForm,
  file: UploadFile,
  {onProgress, signal}: UploadOptions = {},
): Promise<void> {
  if (signal?.aborted) {
    return Promise.reject(new Error(`POST ${url} was aborted before it was sent`));
  }
  const body = new FormData();
  Object.entries(fields).forEach(([name, value]) => body.append(name, value));
  // S3 ignores every field after the file. The DOM typings do not declare a `uri` part.
  body.append('file', file.formValue as Blob);

  return new Promise((resolve, reject) => {
    const request = new XMLHttpRequest();
    let idleTimer: ReturnType<typeof setTimeout> | undefined;

    function restartIdleTimer(): void {
      clearTimeout(idleTimer);
      idleTimer = setTimeout(() => request.abort(), IDLE_TIMEOUT_MS);
    }

    request.upload.onprogress = ({loaded, total}) => {
      restartIdleTimer();
      onProgress?.(loaded / total);
    };
    request.onloadend = () => {
      clearTimeout(idleTimer);
      if (request.status >= 200 && request.status < 300) {
        resolve();
      } else {
        reject(new AppError('unreachable', `POST ${url} ended with status ${request.status}`));
      }
    };
    signal?.addEventListener('abort', () => request.abort());
    request.open('POST', url);
    request.send(body);
    restartIdleTimer();
  });
}

/** Returns true when the server no longer holds the caller's upload at `fileKey`. */
export async function isUploadExpired(
  firebase: FirebaseClients,
  fileKey: string,
): Promise<boolean> {
  try {
    await callFunction(firebase, 'createOwnImageUrl', {fileKey});
    return false;
  } catch (error) {
    return getErrorCode(error) === 'notFound';
  }
}
