import {AppError} from '@havali/domain';
import {defineUserCallable} from '../core/callable';
import {getStagingKey, requireOwnUpload} from './uploads';

/**
 * Moves the posted image to `fileKey`, once. A presigned form can be posted again until it expires,
 * which must not replace an image that an admin has seen.
 */
export const completeUpload = defineUserCallable(
  'completeUpload',
  async (context, user, {fileKey}) => {
    const {objectStorage} = context;
    const stagingKey = getStagingKey(fileKey);
    await requireOwnUpload(context, user.id, fileKey);
    if (!(await objectStorage.hasObject(fileKey))) {
      if (!(await objectStorage.hasObject(stagingKey))) {
        throw new AppError('invalidFileKey', `No image was posted for fileKey ${fileKey}`);
      }
      await objectStorage.copyObject(stagingKey, fileKey);
    }
    await objectStorage.deleteObject(stagingKey);
  },
);
