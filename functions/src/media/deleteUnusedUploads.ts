import type {Context} from '../core/context';
import {sweepDocuments} from '../core/sweepDocuments';
import {deleteUploadObjects, getUploads} from './uploads';

/** Deletes the objects that were replaced, removed or never attached. */
export async function deleteUnusedUploads(context: Context): Promise<void> {
  const unusedUploads = getUploads(context).where('deleteAt', '<=', context.clock.now());
  await sweepDocuments(unusedUploads, async snapshot => {
    // The precondition fails if the upload was attached after the query read it.
    await snapshot.ref.update({state: 'Released'}, {lastUpdateTime: snapshot.updateTime});
    await deleteUploadObjects(context, snapshot.data().fileKey);
    await snapshot.ref.delete();
  });
}
