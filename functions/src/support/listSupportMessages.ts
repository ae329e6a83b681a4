import {writeAuditEntry} from '../core/auditLog';
import {defineAdminCallable} from '../core/callable';
import {requireData} from '../core/collections';

const PAGE_SIZE = 200;

export const listSupportMessages = defineAdminCallable(
  'listSupportMessages',
  async (context, admin, {userId, sentBefore}) => {
    requireData(await context.collections.users.doc(userId).get());
    await writeAuditEntry(context, {
      adminId: admin.id,
      action: 'listSupportMessages',
      subjectUserId: userId,
      details: {},
    });
    const query = context.collections.supportMessages
      .where('userId', '==', userId)
      .orderBy('sentAt', 'desc')
      .limit(PAGE_SIZE);
    const {docs} = await (sentBefore ? query.startAfter(sentBefore) : query).get();
    return docs.map(snapshot => snapshot.data()).reverse();
  },
);
