import {
  AppError,
  MAX_IMAGE_BYTE_COUNT,
  MAX_UPLOAD_RETRY_COUNT,
  SECOND_MS,
  getErrorCode,
  type CallableResult,
  type MediaKind,
} from '@havali/domain';
import pRetry from 'p-retry';
import {postUploadForm} from './api/uploadsApi';
import type {MediaStore} from './mediaStore';
import type {UploadFileReader} from './uploadFile';

interface HttpMediaStoreOptions {
  createUpload: (kind: MediaKind, signal?: AbortSignal) => Promise<CallableResult<'createUpload'>>;
  completeUpload: (fileKey: string, signal?: AbortSignal) => Promise<void>;
  readUploadFile: UploadFileReader;
  mediaBaseUrl: string;
  /** The delay before the first retry; it doubles for each later one. */
  retryDelayMs?: number;
}

function isTransientError(error: unknown): boolean {
  return getErrorCode(error) === 'unreachable';
}

/** Uploads to an S3-protocol server through presigned POST forms. */
export function createHttpMediaStore({
  createUpload,
  completeUpload,
  readUploadFile,
  mediaBaseUrl,
  retryDelayMs = SECOND_MS,
}: HttpMediaStoreOptions): MediaStore {
  return {
    async upload(image, kind, options = {}) {
      const file = await readUploadFile(image);
      if (file.byteCount > MAX_IMAGE_BYTE_COUNT) {
        throw new AppError(
          'fileTooLarge',
          `byteCount must be at most ${MAX_IMAGE_BYTE_COUNT}; received ${file.byteCount}`,
        );
      }

      // Each attempt requests a new form, because the previous one may have expired.
      async function attemptUpload(): Promise<string> {
        options.onProgress?.(0);
        const {fileKey, form} = await createUpload(kind, options.signal);
        await postUploadForm(form, file, options);
        await completeUpload(fileKey, options.signal);
        return fileKey;
      }

      try {
        return await pRetry(attemptUpload, {
          retries: MAX_UPLOAD_RETRY_COUNT,
          minTimeout: retryDelayMs,
          // p-retry ignores a signal that was aborted before the first attempt.
          shouldRetry: error => isTransientError(error) && !options.signal?.aborted,
          signal: options.signal,
        });
      } catch (error) {
        throw isTransientError(error) ? new AppError('uploadFailed', String(error)) : error;
      }
    },
    urlFor: fileKey => `${mediaBaseUrl}/${fileKey}`,
  };
}
