import {defineUserCallable} from '../core/callable';
import {requireOwnUpload} from './uploads';

export const createOwnImageUrl = defineUserCallable(
  'createOwnImageUrl',
  async (context, user, {fileKey}) => {
    await requireOwnUpload(context, user.id, fileKey);
    return {url: await context.objectStorage.createSignedUrl(fileKey)};
  },
);
