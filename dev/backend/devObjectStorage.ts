import {IMAGE_CONTENT_TYPE, SIGNED_URL_TTL_MS, UPLOAD_FORM_TTL_MS} from '@havali/domain';
import type {Clock} from '../../functions/src/core/dependencies';
import type {Bucket, ObjectStorage, ObjectSummary} from '../../functions/src/media/objectStorage';
import {DEV_SERVER_URL} from '../ports';
import {BUCKET_PATHS, signStorageRequest, type StorageMethod} from '../server/storageSignature';

/** Returns a client of the storage router that is served at `origin`. */
export function createDevObjectStorage(origin: string, clock: Clock): ObjectStorage {
  function signUrl(method: StorageMethod, bucket: Bucket, key: string): string {
    const objectPath = `${BUCKET_PATHS[bucket]}/${key}`;
    const parameters = signStorageRequest(method, objectPath, clock.now() + SIGNED_URL_TTL_MS);
    return `${origin}${objectPath}?${new URLSearchParams(parameters)}`;
  }

  async function sendRequest(
    method: StorageMethod,
    bucket: Bucket,
    key: string,
    body?: Blob,
  ): Promise<Response> {
    const response = await fetch(signUrl(method, bucket, key), {method, body});
    if (!response.ok) {
      throw new Error(
        `${method} ${key} in the ${bucket} bucket failed with HTTP ${response.status}`,
      );
    }
    return response;
  }

  return {
    async createUploadForm(key) {
      const objectPath = `${BUCKET_PATHS.private}/${key}`;
      const parameters = signStorageRequest('POST', objectPath, clock.now() + UPLOAD_FORM_TTL_MS);
      return {
        url: origin + BUCKET_PATHS.private,
        fields: {key, 'Content-Type': IMAGE_CONTENT_TYPE, ...parameters},
      };
    },
    async createSignedUrl(key) {
      return signUrl('GET', 'private', key);
    },
    async writePrivateObject({key, content, contentType}) {
      await sendRequest(
        'PUT',
        'private',
        key,
        new Blob([new Uint8Array(content)], {type: contentType}),
      );
    },
    async publishObject(key) {
      const source = await sendRequest('GET', 'private', key);
      await sendRequest('PUT', 'public', key, await source.blob());
    },
    async hasObject(bucket, key) {
      return (await fetch(signUrl('HEAD', bucket, key), {method: 'HEAD'})).ok;
    },
    async readObject(bucket, key) {
      return Buffer.from(await (await sendRequest('GET', bucket, key)).arrayBuffer());
    },
    async *listObjects(bucket, prefix) {
      const objects: ObjectSummary[] = await (await sendRequest('GET', bucket, '')).json();
      yield* objects.filter(({key}) => key.startsWith(prefix));
    },
    async deleteObject(bucket, key) {
      await sendRequest('DELETE', bucket, key);
    },
  };
}

export const devObjectStorage = createDevObjectStorage(DEV_SERVER_URL, Date);
