import {createHmac} from 'node:crypto';
import type {EpochMs} from '@havali/domain';

const SIGNING_KEY = 'development-storage-key';

export const BUCKET_PATHS = {public: '/storage', private: '/private-storage'};

export type StorageMethod = 'GET' | 'HEAD' | 'POST' | 'PUT' | 'DELETE';

/** Returns the form fields or query parameters that permit one method on one object. */
export function signStorageRequest(
  method: StorageMethod,
  objectPath: string,
  expiresAt: EpochMs,
): {expiresAt: string; signature: string} {
  const signature = createHmac('sha256', SIGNING_KEY)
    .update(JSON.stringify([method, objectPath, expiresAt]))
    .digest('hex');
  return {expiresAt: String(expiresAt), signature};
}

export function hasValidSignature(
  method: StorageMethod,
  objectPath: string,
  parameters: Record<string, unknown>,
): boolean {
  const expiresAt = Number(parameters.expiresAt);
  return (
    expiresAt > Date.now() &&
    parameters.signature === signStorageRequest(method, objectPath, expiresAt).signature
  );
}
