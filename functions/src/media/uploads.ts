import {
  AppError,
  isFileKeyOfKind,
  isPublicFileKey,
  listImageKeys,
  type EpochMs,
  type MediaKind,
} from '@havali/domain';
import type {CollectionReference, DocumentReference, Transaction} from 'firebase-admin/firestore';
import {getCollection} from '../core/collections';
import type {Context} from '../core/context';
import type {StoredObject} from './objectStorage';

export const STAGING_PREFIX = 'staging/';

/** The server-only ownership record of one stored image. */
export interface Upload {
  fileKey: string;
  userId: string;
  /** Moves only forward: Pending, then Attached to one document, then Released. */
  state: 'Pending' | 'Attached' | 'Released';
  /** When the scheduled task may delete the object; null while Attached. */
  deleteAt: EpochMs | null;
}

interface UploadClaim {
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
    (await context.objectStorage.hasObject('private', fileKey));
  if (!isAcceptable) {
    throw new AppError(
      'invalidFileKey',
      `${fileKey} is not an unattached ${kind} upload of the caller`,
    );
  }
}

/** Writes in order. The full image is last, so its presence implies that of its variants. */
export async function writeImageObjects(context: Context, objects: StoredObject[]): Promise<void> {
  for (const object of objects) {
    await context.objectStorage.writePrivateObject(object);
  }
}

export async function publishImage(context: Context, fileKey: string): Promise<void> {
  await Promise.all(listImageKeys(fileKey).map(key => context.objectStorage.publishObject(key)));
}

/**
 * Exempts the image from deletion, and publishes it if its kind is public. The transaction must call
 * `requirePendingUpload` first, and this after every check, so that a refused call publishes nothing.
 */
export async function attachUpload(
  context: Context,
  transaction: Transaction,
  fileKey: string,
): Promise<void> {
  transaction.update(getUploadReference(context, fileKey), {state: 'Attached', deleteAt: null});
  if (isPublicFileKey(fileKey)) {
    await publishImage(context, fileKey);
  }
}

/** Lets the next run of `deleteUnusedUploads` delete the image. */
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
    deleteAt: context.clock.now(),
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
  return `${STAGING_PREFIX}${fileKey.replace('/', '-')}`;
}

export async function deleteUploadObjects(
  {objectStorage}: Context,
  fileKey: string,
): Promise<void> {
  await objectStorage.deleteObject('private', getStagingKey(fileKey));
  for (const key of listImageKeys(fileKey)) {
    await objectStorage.deleteObject('public', key);
    await objectStorage.deleteObject('private', key);
  }
}
