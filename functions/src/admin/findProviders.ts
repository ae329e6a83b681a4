import {writeAuditEntry} from '../core/auditLog';
import {defineAdminCallable} from '../core/callable';

/** Finds providers in any status by the number that a customer called. */
export const findProviders = defineAdminCallable(
  'findProviders',
  async (context, admin, {contactPhone}) => {
    const {docs} = await context.collections.providers
      .where('contactPhone', '==', contactPhone)
      .get();
    await writeAuditEntry(context, {
      adminId: admin.id,
      action: 'findProviders',
      subjectUserId: null,
      details: {providerCount: docs.length},
    });
    return docs.map(snapshot => {
      const {id, displayName, status} = snapshot.data();
      return {id, displayName, status};
    });
  },
);
