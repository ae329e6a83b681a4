import type {UploadForm} from '@havali/domain';
import type {
  Bucket,
  ObjectStorage,
  ObjectSummary,
  StoredObject,
} from '../../functions/src/media/objectStorage';

export class FakeObjectStorage implements ObjectStorage {
  /** The private bucket's keys. Adding a file key simulates a completed upload. */
  readonly fileKeys = new Set<string>();
  readonly publicKeys = new Set<string>();
  private readonly objectsByPath = new Map<string, {content: Buffer; modifiedAt: number}>();

  setObject(bucket: Bucket, key: string, content: Buffer, modifiedAt = 0): void {
    this.getKeys(bucket).add(key);
    this.objectsByPath.set(`${bucket}/${key}`, {content, modifiedAt});
  }

  async createUploadForm(key: string): Promise<UploadForm> {
    return {url: 'fake://upload', fields: {key}};
  }

  async createSignedUrl(key: string): Promise<string> {
    return `fake://${key}?signed`;
  }

  async writePrivateObject({key, content}: StoredObject): Promise<void> {
    this.setObject('private', key, content);
  }

  async publishObject(key: string): Promise<void> {
    this.setObject('public', key, await this.readObject('private', key));
  }

  async hasObject(bucket: Bucket, key: string): Promise<boolean> {
    return this.getKeys(bucket).has(key);
  }

  async readObject(bucket: Bucket, key: string): Promise<Buffer> {
    return this.objectsByPath.get(`${bucket}/${key}`)?.content ?? Buffer.alloc(0);
  }

  async *listObjects(bucket: Bucket, prefix: string): AsyncIterable<ObjectSummary> {
    for (const key of this.getKeys(bucket)) {
      if (key.startsWith(prefix)) {
        yield {key, modifiedAt: this.objectsByPath.get(`${bucket}/${key}`)?.modifiedAt ?? 0};
      }
    }
  }

  async deleteObject(bucket: Bucket, key: string): Promise<void> {
    this.getKeys(bucket).delete(key);
    this.objectsByPath.delete(`${bucket}/${key}`);
  }

  private getKeys(bucket: Bucket): Set<string> {
    return bucket === 'public' ? this.publicKeys : this.fileKeys;
  }
}
