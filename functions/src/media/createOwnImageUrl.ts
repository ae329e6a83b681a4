import {AppError} from '@havali/domain';
import {defineUserCallable} from '../core/callable';
import {getUploadReference} from './uploads';

/** Another user's key and an unknown key get the same error. */
export const createOwnImageUrl = defineUserCallable(
  'createOwnImageUrl',
  async (context, user, {fileKey}) => {
    const upload = (await getUploadReference(context, fileKey).get()).data();
    if (upload?.userId !== user.id) {
      throw new AppError('notFound', `The caller has no upload with fileKey ${fileKey}`);
    }
    return {url: await context.objectStorage.createSignedUrl(fileKey)};
  },
);
