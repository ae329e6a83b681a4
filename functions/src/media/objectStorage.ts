import type {EpochMs, UploadForm} from '@havali/domain';

/** Anyone who has a key can read the public bucket. The private one requires a signed URL. */
export type Bucket = 'public' | 'private';

export interface StoredObject {
  key: string;
  content: Buffer;
  contentType: string;
}

export interface ObjectSummary {
  key: string;
  modifiedAt: EpochMs;
}

export interface ObjectStorage {
  /** Presigns a POST of at most MAX_IMAGE_BYTE_COUNT to `key` in the private bucket. */
  createUploadForm(key: string): Promise<UploadForm>;
  /** Returns a short-lived download URL of `key` in the private bucket. */
  createSignedUrl(key: string): Promise<string>;
  writePrivateObject(object: StoredObject): Promise<void>;
  /** Copies `key` from the private bucket to the public one. */
  publishObject(key: string): Promise<void>;
  hasObject(bucket: Bucket, key: string): Promise<boolean>;
  readObject(bucket: Bucket, key: string): Promise<Buffer>;
  listObjects(bucket: Bucket, prefix: string): AsyncIterable<ObjectSummary>;
  /** Succeeds when the object does not exist. */
  deleteObject(bucket: Bucket, key: string): Promise<void>;
}
