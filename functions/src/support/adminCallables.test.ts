import {insertAdminCaller, insertUser} from '../../../test/support/insertFixtures';
import {
  createCaller,
  createTestContext,
  readDocuments,
  readNotificationKinds,
} from '../../../test/support/testContext';
import {getAuditLog} from '../core/auditLog';
import {requireUser} from '../core/caller';
import {SUPPORT_CALLABLES} from '.';

const {listSupportMessages, listSupportThreads, replyToSupportThread, sendSupportMessage} =
  SUPPORT_CALLABLES;

const REPLY = {id: 'reply-1', userId: 'user-1', text: 'Shiraz is planned'};

async function insertThread(context, userId) {
  await insertUser(context, {id: userId, displayName: 'Maryam'});
  await sendSupportMessage(context, createCaller(userId), {
    id: `from-${userId}`,
    text: 'Please add Shiraz',
  });
  context.clock.advanceBy(1000);
}

async function createContextWithThread() {
  const context = createTestContext();
  await insertThread(context, 'user-1');
  return {context, admin: await insertAdminCaller(context)};
}

describe.each([
  ['listSupportThreads', {}, null],
  ['listSupportMessages', {userId: 'user-1'}, 'user-1'],
  ['replyToSupportThread', REPLY, 'user-1'],
])('%s as an admin callable', (action, input, subjectUserId) => {
  it('rejects a caller without the admin claim', async () => {
    const {context} = await createContextWithThread();

    await expect(
      SUPPORT_CALLABLES[action](context, createCaller('user-1'), input),
    ).rejects.toMatchObject({code: 'forbidden'});
  });

  it('writes an audit entry', async () => {
    const {context, admin} = await createContextWithThread();

    await SUPPORT_CALLABLES[action](context, admin, input);

    expect(await readDocuments(getAuditLog(context))).toMatchObject([
      {adminId: admin.userId, action, subjectUserId},
    ]);
  });
});

describe('replyToSupportThread', () => {
  it('appends a message from support', async () => {
    const {context, admin} = await createContextWithThread();

    await replyToSupportThread(context, admin, REPLY);

    expect(await listSupportMessages(context, admin, {userId: 'user-1'})).toMatchObject([
      {fromSupport: false, text: 'Please add Shiraz'},
      {fromSupport: true, text: 'Shiraz is planned'},
    ]);
  });

  it.each([
    [2, 'reply-2'],
    [1, 'reply-1'],
  ])('counts %i unread after reply-1 and %s', async (unreadSupportCount, id) => {
    const {context, admin} = await createContextWithThread();
    await replyToSupportThread(context, admin, REPLY);

    await replyToSupportThread(context, admin, {...REPLY, id});

    expect(await requireUser(context, 'user-1')).toMatchObject({unreadSupportCount});
  });

  it('notifies the user once of a reply that is sent twice', async () => {
    const {context, admin} = await createContextWithThread();
    await replyToSupportThread(context, admin, REPLY);

    await replyToSupportThread(context, admin, REPLY);

    expect(await readNotificationKinds(context, 'user-1')).toEqual(['supportReplied']);
  });

  it('rejects an unknown userId', async () => {
    const {context, admin} = await createContextWithThread();

    await expect(
      replyToSupportThread(context, admin, {...REPLY, userId: 'unknown'}),
    ).rejects.toMatchObject({code: 'notFound'});
  });
});

describe('listSupportThreads', () => {
  it("returns the last message with the user's name", async () => {
    const {context, admin} = await createContextWithThread();

    expect(await listSupportThreads(context, admin, {})).toMatchObject([
      {displayName: 'Maryam', lastText: 'Please add Shiraz'},
    ]);
  });

  it('lists unanswered threads first, then newest first', async () => {
    const {context, admin} = await createContextWithThread();
    await insertThread(context, 'user-2');
    await insertThread(context, 'user-3');
    await replyToSupportThread(context, admin, REPLY);

    const threads = await listSupportThreads(context, admin, {});

    expect(threads.map(thread => thread.userId)).toEqual(['user-3', 'user-2', 'user-1']);
  });
});

describe('listSupportMessages', () => {
  it("returns only that user's messages", async () => {
    const {context, admin} = await createContextWithThread();
    await insertThread(context, 'user-2');

    expect(await listSupportMessages(context, admin, {userId: 'user-2'})).toMatchObject([
      {id: 'from-user-2'},
    ]);
  });

  it('returns only messages older than sentBefore', async () => {
    const {context, admin} = await createContextWithThread();
    const {sentAt} = await replyToSupportThread(context, admin, REPLY);

    const messages = await listSupportMessages(context, admin, {
      userId: 'user-1',
      sentBefore: sentAt,
    });

    expect(messages).toMatchObject([{id: 'from-user-1'}]);
  });
});
