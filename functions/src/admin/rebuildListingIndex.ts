import {writeAuditEntry} from '../core/auditLog';
import {defineAdminCallable} from '../core/callable';
import {rebuildShards} from '../listings/rebuildShards';

export const rebuildListingIndex = defineAdminCallable(
  'rebuildListingIndex',
  async (context, admin) => {
    await writeAuditEntry(context, {
      adminId: admin.id,
      action: 'rebuildListingIndex',
      subjectUserId: null,
      details: {},
    });
    return {repairedProviderCount: await rebuildShards(context)};
  },
);
