import type {MediaKind} from '@havali/domain';
import type {LocalImage} from './device';

export interface MediaStore {
  /**
   * Returns the file key. Retries MAX_UPLOAD_RETRY_COUNT times, then rejects with `uploadFailed`.
   * `onProgress` receives the sent fraction, from 0 to 1.
   */
  upload(
    file: LocalImage,
    kind: MediaKind,
    onProgress?: (fraction: number) => void,
  ): Promise<string>;
  /** Returns the URL of a profile or portfolio image. */
  urlFor(fileKey: string): string;
}
