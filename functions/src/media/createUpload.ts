import {randomBytes} from 'node:crypto';
import {DAY_MS, type MediaKind} from '@havali/domain';
import {defineUserCallable} from '../core/callable';
import {requireUser} from '../core/caller';
import {consumeRateLimit, type RateLimit} from '../core/rateLimit';
import {getStagingKey, getUploadReference} from './uploads';

// Allows every image of a full profile to use all of its retries.
export const UPLOAD_RATE_LIMIT: RateLimit = {name: 'createUpload', maxCount: 200, windowMs: DAY_MS};
// A wizard draft keeps its file keys, so an unattached upload must stay valid for several days.
const PENDING_UPLOAD_TTL_MS = 7 * DAY_MS;
// Encodes to 16 base64url characters.
const FILE_KEY_RANDOM_BYTE_COUNT = 12;

export function createFileKey(kind: MediaKind): string {
  return `${kind}/${randomBytes(FILE_KEY_RANDOM_BYTE_COUNT).toString('base64url')}`;
}

export const createUpload = defineUserCallable('createUpload', async (context, user, {kind}) => {
  // Deleting the account and registering again changes the user id, but not the phone number.
  await consumeRateLimit(context, UPLOAD_RATE_LIMIT, user.phone);
  const fileKey = createFileKey(kind);
  const form = await context.objectStorage.createUploadForm(getStagingKey(fileKey));
  await context.firestore.runTransaction(async transaction => {
    await requireUser(context, user.id, transaction);
    transaction.create(getUploadReference(context, fileKey), {
      fileKey,
      userId: user.id,
      state: 'Pending',
      deleteAt: context.clock.now() + PENDING_UPLOAD_TTL_MS,
    });
  });
  return {fileKey, form};
});
