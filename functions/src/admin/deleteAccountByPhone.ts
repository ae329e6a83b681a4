import {AppError} from '@havali/domain';
import {writeAuditEntry} from '../core/auditLog';
import {defineAdminCallable} from '../core/callable';
import {deleteUserAccount} from '../deletion/deleteAccount';

/** Carries out a request that was made through the public account-deletion page. */
export const deleteAccountByPhone = defineAdminCallable(
  'deleteAccountByPhone',
  async (context, admin, {phone}) => {
    const users = await context.collections.users.where('phone', '==', phone).get();
    if (users.empty) {
      throw new AppError('notFound', `No account has phone ${phone}`);
    }
    const {id, providerId} = users.docs[0].data();
    await writeAuditEntry(context, {
      adminId: admin.id,
      action: 'deleteAccountByPhone',
      subjectUserId: id,
      details: providerId === null ? {} : {providerId},
    });
    await deleteUserAccount(context, id);
  },
);
