import {HOUR_MS} from '@havali/domain';
import pMap from 'p-map';
import type {Context} from '../core/context';
import {deleteUploadObjects, getUploads} from './uploads';

const CONCURRENCY = 10;
const MAX_TRANSFER_DURATION_MS = HOUR_MS;

/** Deletes every object that `userId` uploaded. A record outlives its object, so a retry is safe. */
export async function deleteUserUploads(context: Context, userId: string): Promise<void> {
  const uploads = await getUploads(context).where('userId', '==', userId).get();
  await pMap(
    uploads.docs,
    async snapshot => {
      const {fileKey, state} = snapshot.data();
      const isIncomplete = state === 'Pending' && !(await context.objectStorage.hasObject(fileKey));
      await deleteUploadObjects(context, fileKey);
      if (isIncomplete) {
        // A transfer may be in progress. An ownerless record lets the scheduled task delete its object.
        await snapshot.ref.update({
          userId: null,
          deleteAt: context.clock.now() + MAX_TRANSFER_DURATION_MS,
        });
      } else {
        await snapshot.ref.delete();
      }
    },
    {concurrency: CONCURRENCY},
  );
}
