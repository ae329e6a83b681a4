import {writeAuditEntry} from '../core/auditLog';
import {defineAdminCallable} from '../core/callable';
import {requireUserByPhone} from './phoneAccounts';
import {savePhone} from './savePhone';

/** Moves an account whose owner has lost the SIM, without a code, and revokes all its sessions. */
export const reassignPhone = defineAdminCallable(
  'reassignPhone',
  (context, admin, {currentPhone, newPhone}) =>
    context.firestore.runTransaction(async transaction => {
      const user = await requireUserByPhone(context, currentPhone, transaction);
      const {id, displayName, providerId} = user;
      await savePhone(context, transaction, user, {phone: newPhone, exemptSessionId: null});
      await writeAuditEntry(
        context,
        {adminId: admin.id, action: 'reassignPhone', subjectUserId: id, details: {}},
        transaction,
      );
      return {id, displayName, providerId};
    }),
);
