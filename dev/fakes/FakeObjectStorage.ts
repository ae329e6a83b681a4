import type {UploadForm} from '@havali/domain';
import type {ObjectStorage} from '../../functions/src/core/dependencies';

/** Adding a key to `fileKeys` stands for a completed upload. */
export class FakeObjectStorage implements ObjectStorage {
  readonly fileKeys = new Set<string>();

  async createUploadForm(fileKey: string): Promise<UploadForm> {
    return {url: 'fake://upload', fields: {key: fileKey}};
  }

  async createSignedUrl(fileKey: string): Promise<string> {
    return `fake://${fileKey}?signed`;
  }

  async hasObject(fileKey: string): Promise<boolean> {
    return this.fileKeys.has(fileKey);
  }

  async copyObject(_sourceKey: string, destinationKey: string): Promise<void> {
    this.fileKeys.add(destinationKey);
  }

  async deleteObject(fileKey: string): Promise<void> {
    this.fileKeys.delete(fileKey);
  }
}
