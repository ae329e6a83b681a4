import {writeAuditEntry} from '../core/auditLog';
import {defineAdminCallable} from '../core/callable';
import {requireData} from '../core/collections';
import {getSupportThreads} from './supportThreads';

/** Sends nothing to the user, whose next message reopens the thread. */
export const closeSupportThread = defineAdminCallable(
  'closeSupportThread',
  (context, admin, {userId}) =>
    context.firestore.runTransaction(async transaction => {
      const reference = getSupportThreads(context).doc(userId);
      requireData(await transaction.get(reference));
      transaction.update(reference, {isAwaitingReply: false, isClosed: true});
      await writeAuditEntry(
        context,
        {adminId: admin.id, action: 'closeSupportThread', subjectUserId: userId, details: {}},
        transaction,
      );
    }),
);
