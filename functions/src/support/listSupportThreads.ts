import {writeAuditEntry} from '../core/auditLog';
import {defineAdminCallable} from '../core/callable';
import {getSupportThreads} from './supportThreads';

const MAX_THREAD_COUNT = 100;

export const listSupportThreads = defineAdminCallable(
  'listSupportThreads',
  async (context, admin) => {
    await writeAuditEntry(context, {
      adminId: admin.id,
      action: 'listSupportThreads',
      subjectUserId: null,
      details: {},
    });
    const {docs} = await getSupportThreads(context)
      .orderBy('isAwaitingReply', 'desc')
      .orderBy('lastSentAt', 'desc')
      .limit(MAX_THREAD_COUNT)
      .get();
    return Promise.all(
      docs.map(async snapshot => {
        const user = (await context.collections.users.doc(snapshot.id).get()).data();
        return {
          ...snapshot.data(),
          displayName: user?.displayName ?? null,
          providerId: user?.providerId ?? null,
        };
      }),
    );
  },
);
