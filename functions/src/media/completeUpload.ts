import {AppError} from '@havali/domain';
import {defineUserCallable} from '../core/callable';
import {requireUser} from '../core/caller';
import type {Context} from '../core/context';
import {consumeRateLimit, type RateLimit} from '../core/rateLimit';
import {UPLOAD_RATE_LIMIT} from './createUpload';
import type {StoredObject} from './objectStorage';
import {processImage} from './processImage';
import {getStagingKey, getUploadReference, requireOwnUpload, writeImageObjects} from './uploads';

// One form can be posted and completed many times while its content is refused.
export const PROCESSING_RATE_LIMIT: RateLimit = {...UPLOAD_RATE_LIMIT, name: 'completeUpload'};

/** The transaction's read locks keep an account deletion or an attachment from overtaking the write. */
function storeImageOnce(
  context: Context,
  userId: string,
  fileKey: string,
  objects: StoredObject[],
): Promise<void> {
  return context.firestore.runTransaction(async transaction => {
    await requireUser(context, userId, transaction);
    const upload = (await transaction.get(getUploadReference(context, fileKey))).data();
    if (
      upload?.state === 'Pending' &&
      !(await context.objectStorage.hasObject('private', fileKey))
    ) {
      await writeImageObjects(context, objects);
    }
  });
}

/**
 * Processes the posted image into the private bucket, once. A presigned form can be posted again
 * until it expires, which must not replace an image that an admin has seen.
 */
export const completeUpload = defineUserCallable(
  'completeUpload',
  async (context, user, {fileKey}) => {
    const {objectStorage} = context;
    const stagingKey = getStagingKey(fileKey);
    await requireOwnUpload(context, user.id, fileKey);
    if (!(await objectStorage.hasObject('private', fileKey))) {
      if (!(await objectStorage.hasObject('private', stagingKey))) {
        throw new AppError('invalidFileKey', `No image was posted for fileKey ${fileKey}`);
      }
      await consumeRateLimit(context, PROCESSING_RATE_LIMIT, user.phone);
      const source = await objectStorage.readObject('private', stagingKey);
      await storeImageOnce(context, user.id, fileKey, await processImage(fileKey, source));
    }
    await objectStorage.deleteObject('private', stagingKey);
  },
);
