import type {MediaKind} from '@havali/domain';
import type {LocalImage} from './device';

export interface UploadOptions {
  /** Receives the sent fraction, from 0 to 1. */
  onProgress?: (fraction: number) => void;
  /** Ends the transfer, and rejects the upload at once. */
  signal?: AbortSignal;
}

export interface MediaStore {
  /** Returns the file key. Retries MAX_UPLOAD_RETRY_COUNT times, then rejects with `uploadFailed`. */
  upload(file: LocalImage, kind: MediaKind, options?: UploadOptions): Promise<string>;
  /** Returns the URL of a published image, or of one of its variants. */
  urlFor(fileKey: string): string;
}
