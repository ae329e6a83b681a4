import {AppError, type ErrorCode, type MediaKind} from '@havali/domain';
import type {LocalImage} from '../src/services/device';
import type {MediaStore, UploadOptions} from '../src/services/mediaStore';

type FileKeyFactory = (kind: MediaKind) => Promise<string>;

/** Keeps files in memory. Pass `createFileKey` when a backend must recognize the keys. */
export class FakeMediaStore implements MediaStore {
  readonly files = new Map<string, LocalImage>();
  /** While set, every upload rejects with this code. */
  errorCode: ErrorCode | null = null;
  /** While true, a new upload makes no progress until it is aborted. */
  isStalled = false;
  private readonly createFileKey: FileKeyFactory;

  constructor(createFileKey: FileKeyFactory = async kind => `${kind}/${crypto.randomUUID()}`) {
    this.createFileKey = createFileKey;
  }

  async upload(
    file: LocalImage,
    kind: MediaKind,
    {onProgress, signal}: UploadOptions = {},
  ): Promise<string> {
    if (this.isStalled) {
      await new Promise((_resolve, reject) => signal?.addEventListener('abort', reject));
    }
    if (this.errorCode) {
      throw new AppError(this.errorCode, `FakeMediaStore has errorCode ${this.errorCode}`);
    }
    const fileKey = await this.createFileKey(kind);
    this.files.set(fileKey, file);
    onProgress?.(1);
    return fileKey;
  }

  urlFor(fileKey: string): string {
    return `fake://${fileKey}`;
  }
}
