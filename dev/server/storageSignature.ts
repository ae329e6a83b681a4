import {createHmac} from 'node:crypto';
import type {EpochMs} from '@havali/domain';

const SIGNING_KEY = 'development-storage-key';

export type StorageOperation = 'read' | 'write' | 'copy' | 'delete';

/** Returns the form fields or query parameters that permit one operation on one object. */
export function signStorageRequest(
  operation: StorageOperation,
  fileKey: string,
  expiresAt: EpochMs,
): {expiresAt: string; signature: string} {
  const signature = createHmac('sha256', SIGNING_KEY)
    .update(JSON.stringify([operation, fileKey, expiresAt]))
    .digest('hex');
  return {expiresAt: String(expiresAt), signature};
}

export function hasValidSignature(
  operation: StorageOperation,
  fileKey: string,
  parameters: Record<string, unknown>,
): boolean {
  const expiresAt = Number(parameters.expiresAt);
  return (
    expiresAt > Date.now() &&
    parameters.signature === signStorageRequest(operation, fileKey, expiresAt).signature
  );
}
