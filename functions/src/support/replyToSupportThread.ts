import {writeAuditEntry} from '../core/auditLog';
import {defineAdminCallable} from '../core/callable';
import {requireData} from '../core/collections';
import {appendMessage, findStoredMessage} from './supportThreads';

/** Idempotent on `id`. */
export const replyToSupportThread = defineAdminCallable(
  'replyToSupportThread',
  (context, admin, {id, userId, text}) =>
    context.firestore.runTransaction(async transaction => {
      const draft = {id, userId, fromSupport: true, text};
      const userReference = context.collections.users.doc(userId);
      const user = requireData(await transaction.get(userReference));
      const storedMessage = await findStoredMessage(context, draft, transaction);
      if (storedMessage) {
        return storedMessage;
      }
      const message = await appendMessage(context, draft, transaction);
      transaction.update(userReference, {unreadSupportCount: user.unreadSupportCount + 1});
      context.pushSender.send(transaction, userId, {kind: 'supportReplied'});
      await writeAuditEntry(
        context,
        {
          adminId: admin.id,
          action: 'replyToSupportThread',
          subjectUserId: userId,
          details: {messageId: id},
        },
        transaction,
      );
      return message;
    }),
);
