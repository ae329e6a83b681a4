import {IMAGE_CONTENT_TYPE, SIGNED_URL_TTL_MS, UPLOAD_FORM_TTL_MS} from '@havali/domain';
import type {Clock, ObjectStorage} from '../../functions/src/core/dependencies';
import {DEV_SERVER_URL} from '../ports';
import {signStorageRequest, type StorageOperation} from '../server/storageSignature';

/** Returns a client of the storage router that is mounted at `baseUrl`. */
export function createDevObjectStorage(baseUrl: string, clock: Clock): ObjectStorage {
  function signUrl(operation: StorageOperation, fileKey: string): string {
    const parameters = signStorageRequest(operation, fileKey, clock.now() + SIGNED_URL_TTL_MS);
    return `${baseUrl}/${fileKey}?${new URLSearchParams(parameters)}`;
  }

  return {
    async createUploadForm(fileKey) {
      const parameters = signStorageRequest('write', fileKey, clock.now() + UPLOAD_FORM_TTL_MS);
      return {
        url: baseUrl,
        fields: {key: fileKey, 'Content-Type': IMAGE_CONTENT_TYPE, ...parameters},
      };
    },
    async createSignedUrl(fileKey) {
      return signUrl('read', fileKey);
    },
    async hasObject(fileKey) {
      return (await fetch(signUrl('read', fileKey), {method: 'HEAD'})).ok;
    },
    async copyObject(sourceKey, destinationKey) {
      const response = await fetch(signUrl('copy', destinationKey), {
        method: 'PUT',
        headers: {'Copy-Source': sourceKey},
      });
      if (!response.ok) {
        throw new Error(`Copying ${sourceKey} failed with HTTP ${response.status}`);
      }
    },

    async deleteObject(fileKey) {
      await fetch(signUrl('delete', fileKey), {method: 'DELETE'});
    },
  };
}

export const devObjectStorage = createDevObjectStorage(`${DEV_SERVER_URL}/storage`, Date);
