import {writeAuditEntry} from '../core/auditLog';
import {defineAdminCallable} from '../core/callable';
import {requireData} from '../core/collections';

export const createDocumentUrl = defineAdminCallable(
  'createDocumentUrl',
  async (context, admin, {kind, id}) => {
    const {identityDocuments, licenses} = context.collections;
    const collection = kind === 'identity' ? identityDocuments : licenses;
    const {userId, fileKey} = requireData(await collection.doc(id).get());
    await writeAuditEntry(context, {
      adminId: admin.id,
      action: 'createDocumentUrl',
      subjectUserId: userId,
      details: {kind, id},
    });
    return {url: await context.objectStorage.createSignedUrl(fileKey)};
  },
);
