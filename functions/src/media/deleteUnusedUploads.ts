import type {ScheduledJob} from '../core/scheduledJob';
import {sweepDocuments} from '../core/sweepDocuments';
import {deleteUploadObjects, getUploads} from './uploads';

/** Deletes the objects that were replaced, removed or never attached. */
export const deleteUnusedUploads: ScheduledJob = {
  schedule: 'every 60 minutes',
  run: context =>
    sweepDocuments(
      getUploads(context).where('deleteAt', '<=', context.clock.now()),
      async snapshot => {
        // The precondition fails if the upload was attached after the query read it.
        await snapshot.ref.update({state: 'Released'}, {lastUpdateTime: snapshot.updateTime});
        await deleteUploadObjects(context, snapshot.data().fileKey);
        await snapshot.ref.delete();
      },
    ),
};
