import type {ProviderProfile, User} from '@havali/domain';
import type {Transaction} from 'firebase-admin/firestore';
import {writeAuditEntry, type AuditEntry} from '../core/auditLog';
import type {Context} from '../core/context';
import {notifyProvider, type ProviderNotification} from '../providers/providerNotifications';

interface ProviderAction {
  admin: User;
  provider: ProviderProfile;
  action: AuditEntry['action'];
  details?: AuditEntry['details'];
  notification: ProviderNotification;
}

/** Audits an admin's action and notifies the provider, in the commit that applies the action. */
export async function recordProviderAction(
  context: Context,
  transaction: Transaction,
  {admin, provider, action, details, notification}: ProviderAction,
): Promise<void> {
  notifyProvider(context, transaction, provider, notification);
  await writeAuditEntry(
    context,
    {
      adminId: admin.id,
      action,
      subjectUserId: provider.userId,
      details: {providerId: provider.id, ...details},
    },
    transaction,
  );
}
