import {writeAuditEntry} from '../core/auditLog';
import {defineAdminCallable} from '../core/callable';
import {deleteUploadObjects} from '../media/uploads';
import {CONTENT_REMOVERS} from './contentRemovers';

export const removeContent = defineAdminCallable(
  'removeContent',
  async (context, admin, {kind, id}) => {
    const {authorId, fileKey} = await context.firestore.runTransaction(async transaction => {
      const removal = await CONTENT_REMOVERS[kind](context, transaction, id);
      await writeAuditEntry(
        context,
        {
          adminId: admin.id,
          action: 'removeContent',
          subjectUserId: removal.authorId,
          details: {kind, id},
        },
        transaction,
      );
      return removal;
    });
    // Otherwise the image's public URL would work until the next run of deleteUnusedUploads.
    if (fileKey) {
      await deleteUploadObjects(context, fileKey);
    }
    return {authorId};
  },
);
