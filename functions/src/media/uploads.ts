import {
  AppError,
  UPLOAD_FORM_TTL_MS,
  isFileKeyOfKind,
  type EpochMs,
  type MediaKind,
} from '@havali/domain';
import type {CollectionReference, DocumentReference, Transaction} from 'firebase-admin/firestore';
import {getCollection} from '../core/collections';
import type {Context} from '../core/context';

/** The server-only ownership record of one stored object. */
export interface Upload {
  fileKey: string;
  /** Null after the account is deleted. */
  userId: string | null;
  /** Moves only forward: Pending, then Attached to one document, then Released. */
  state: 'Pending' | 'Attached' | 'Released';
  /** When the scheduled task may delete the object; null while Attached. */
  deleteAt: EpochMs | null;
}

export interface UploadClaim {
  userId: string;
  kind: MediaKind;
  fileKey: string;
}

export function getUploads(context: Context): CollectionReference<Upload> {
  return getCollection(context.firestore, 'uploads');
}

export function getUploadReference(context: Context, fileKey: string): DocumentReference<Upload> {
  // A document id cannot contain a slash.
  return getUploads(context).doc(fileKey.replace('/', ':'));
}

/** Throws `invalidFileKey` unless `userId` uploaded `fileKey` as `kind` and it is still unattached. */
export async function requirePendingUpload(
  context: Context,
  transaction: Transaction,
  {userId, kind, fileKey}: UploadClaim,
): Promise<void> {
  const upload = (await transaction.get(getUploadReference(context, fileKey))).data();
  const isAcceptable =
    isFileKeyOfKind(fileKey, kind) &&
    upload?.userId === userId &&
    upload.state === 'Pending' &&
    (await context.objectStorage.hasObject(fileKey));
  if (!isAcceptable) {
    throw new AppError(
      'invalidFileKey',
      `${fileKey} is not an unattached ${kind} upload of the caller`,
    );
  }
}

/** Exempts the object from deletion. The transaction must call `requirePendingUpload` first. */
export function attachUpload(context: Context, transaction: Transaction, fileKey: string): void {
  transaction.update(getUploadReference(context, fileKey), {state: 'Attached', deleteAt: null});
}

/** Schedules the deletion for when the upload form can no longer recreate the staging object. */
export function releaseUpload(
  context: Context,
  transaction: Transaction,
  userId: string,
  fileKey: string,
): void {
  transaction.set(getUploadReference(context, fileKey), {
    fileKey,
    userId,
    state: 'Released',
    deleteAt: context.clock.now() + UPLOAD_FORM_TTL_MS,
  });
}

/** Throws `notFound`, for another user's key as for an unknown one. */
export async function requireOwnUpload(
  context: Context,
  userId: string,
  fileKey: string,
): Promise<void> {
  const upload = (await getUploadReference(context, fileKey).get()).data();
  if (upload?.userId !== userId) {
    throw new AppError('notFound', `The caller has no upload with fileKey ${fileKey}`);
  }
}

/** The private key that the upload form of `fileKey` writes to. */
export function getStagingKey(fileKey: string): string {
  return `staging/${fileKey.replace('/', '-')}`;
}

export async function deleteUploadObjects(context: Context, fileKey: string): Promise<void> {
  await context.objectStorage.deleteObject(getStagingKey(fileKey));
  await context.objectStorage.deleteObject(fileKey);
}
