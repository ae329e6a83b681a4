import {requireUserByPhone} from '../accounts/phoneAccounts';
import {writeAuditEntry} from '../core/auditLog';
import {defineAdminCallable} from '../core/callable';
import {deleteUserAccount} from '../deletion/deleteAccount';

/** Executes a deletion request that was made through the public account-deletion page. */
export const deleteAccountByPhone = defineAdminCallable(
  'deleteAccountByPhone',
  async (context, admin, {phone}) => {
    const {id, providerId} = await requireUserByPhone(context, phone);
    await writeAuditEntry(context, {
      adminId: admin.id,
      action: 'deleteAccountByPhone',
      subjectUserId: id,
      details: providerId === null ? {} : {providerId},
    });
    await deleteUserAccount(context, id);
  },
);
