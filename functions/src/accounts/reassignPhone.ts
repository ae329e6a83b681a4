import {AppError} from '@havali/domain';
import {writeAuditEntry} from '../core/auditLog';
import {defineAdminCallable} from '../core/callable';
import {savePhone} from './savePhone';

/** Moves an account whose owner has lost the SIM, without a code, and revokes all its sessions. */
export const reassignPhone = defineAdminCallable(
  'reassignPhone',
  (context, admin, {currentPhone, newPhone}) =>
    context.firestore.runTransaction(async transaction => {
      const users = await transaction.get(
        context.collections.users.where('phone', '==', currentPhone),
      );
      if (users.empty) {
        throw new AppError('notFound', `No account has phone ${currentPhone}`);
      }
      const user = users.docs[0].data();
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
