import {HOUR_MS} from '@havali/domain';
import type {Context} from '../core/context';
import {sweepDocuments} from '../core/sweepDocuments';
import {STAGING_PREFIX, deleteUploadObjects, getUploads} from './uploads';

const STAGING_OBJECT_TTL_MS = HOUR_MS;

/** Lists the bucket, because a form can be posted after its upload record is deleted. */
async function deleteExpiredStagingObjects({objectStorage, clock}: Context): Promise<void> {
  for await (const {key, modifiedAt} of objectStorage.listObjects('private', STAGING_PREFIX)) {
    if (modifiedAt + STAGING_OBJECT_TTL_MS <= clock.now()) {
      await objectStorage.deleteObject('private', key);
    }
  }
}

/** Deletes the objects that were replaced, removed, never completed or never attached. */
export async function deleteUnusedUploads(context: Context): Promise<number> {
  const unusedUploads = getUploads(context).where('deleteAt', '<=', context.clock.now());
  const failureCount = await sweepDocuments(unusedUploads, async snapshot => {
    // The precondition fails if the upload was attached after the query read it.
    await snapshot.ref.update({state: 'Released'}, {lastUpdateTime: snapshot.updateTime});
    await deleteUploadObjects(context, snapshot.data().fileKey);
    await snapshot.ref.delete();
  });
  await deleteExpiredStagingObjects(context);
  return failureCount;
}
