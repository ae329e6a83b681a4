import pMap from 'p-map';
import type {Context} from '../core/context';
import {deleteUploadObjects, getUploads} from './uploads';

const CONCURRENCY = 10;

/** Deletes every object that `userId` uploaded. A record outlives its objects, so a retry is safe. */
export async function deleteUserUploads(context: Context, userId: string): Promise<void> {
  const uploads = await getUploads(context).where('userId', '==', userId).get();
  await pMap(
    uploads.docs,
    async snapshot => {
      await deleteUploadObjects(context, snapshot.data().fileKey);
      await snapshot.ref.delete();
    },
    {concurrency: CONCURRENCY},
  );
}
