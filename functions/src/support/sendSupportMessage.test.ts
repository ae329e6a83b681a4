import {insertUser} from '../../../test/support/insertFixtures';
import {exhaustRateLimit} from '../../../test/support/rateLimits';
import {
  GUEST_CALLER,
  TEST_START_TIME,
  createCaller,
  createTestContext,
  readDocuments,
} from '../../../test/support/testContext';
import {SUPPORT_MESSAGE_RATE_LIMIT, sendSupportMessage} from './sendSupportMessage';
import {getSupportThreads} from './supportThreads';

const CALLER = createCaller('user-1');
const INPUT = {id: 'message-1', text: 'Please add Shiraz'};

async function createContextWithUser() {
  const context = createTestContext();
  await insertUser(context, {id: 'user-1'});
  return context;
}

function readMessages(context) {
  return readDocuments(context.collections.supportMessages.orderBy('sentAt'));
}

describe('sendSupportMessage', () => {
  it('stores the text trimmed and otherwise as typed', async () => {
    const context = await createContextWithUser();

    await sendSupportMessage(context, CALLER, {id: 'message-1', text: ' <b>لوله‌کشی</b>\n۱۲ '});

    expect(await readMessages(context)).toEqual([
      {
        id: 'message-1',
        userId: 'user-1',
        fromSupport: false,
        text: '<b>لوله‌کشی</b>\n۱۲',
        sentAt: TEST_START_TIME,
      },
    ]);
  });

  it('ignores fromSupport and userId in the input', async () => {
    const context = await createContextWithUser();

    await sendSupportMessage(context, CALLER, {...INPUT, fromSupport: true, userId: 'user-2'});

    expect(await readMessages(context)).toMatchObject([{userId: 'user-1', fromSupport: false}]);
  });

  it('marks the thread as awaiting a reply', async () => {
    const context = await createContextWithUser();

    await sendSupportMessage(context, CALLER, INPUT);

    expect(await readDocuments(getSupportThreads(context))).toEqual([
      {
        userId: 'user-1',
        lastText: 'Please add Shiraz',
        lastSentAt: TEST_START_TIME,
        isAwaitingReply: true,
      },
    ]);
  });

  it('stores nothing new when an unacknowledged message is resent', async () => {
    const context = await createContextWithUser();
    await sendSupportMessage(context, CALLER, INPUT);
    context.clock.advanceBy(5000);

    await sendSupportMessage(context, CALLER, INPUT);

    expect(await readMessages(context)).toMatchObject([{sentAt: TEST_START_TIME}]);
  });

  it('acknowledges two concurrent sends of one id with the same message', async () => {
    const context = await createContextWithUser();

    const messages = await Promise.all([
      sendSupportMessage(context, CALLER, INPUT),
      sendSupportMessage(context, CALLER, INPUT),
    ]);

    expect(messages).toMatchObject([{sentAt: TEST_START_TIME}, {sentAt: TEST_START_TIME}]);
  });

  it.each([0, -5000])('increases sentAt when the clock moves by %i ms', async clockChangeMs => {
    const context = await createContextWithUser();
    await sendSupportMessage(context, CALLER, INPUT);
    context.clock.advanceBy(clockChangeMs);

    const {sentAt} = await sendSupportMessage(context, CALLER, {id: 'message-2', text: 'Thanks'});

    expect(sentAt).toBe(TEST_START_TIME + 1);
  });

  it('keeps the five latest requested cities', async () => {
    const context = await createContextWithUser();

    for (const requestedCity of ['Qom', 'Yazd', 'Rasht', 'Sari', 'Arak', 'Ilam']) {
      await sendSupportMessage(context, CALLER, {...INPUT, id: requestedCity, requestedCity});
    }

    expect(await readDocuments(getSupportThreads(context))).toMatchObject([
      {requestedCities: ['Yazd', 'Rasht', 'Sari', 'Arak', 'Ilam']},
    ]);
  });

  it('accepts 1000 characters', async () => {
    const context = await createContextWithUser();

    const {text} = await sendSupportMessage(context, CALLER, {...INPUT, text: 'س'.repeat(1000)});

    expect(text).toHaveLength(1000);
  });

  it.each([
    ['blank text', CALLER, ' \n', 'invalidInput'],
    ['1001 characters', CALLER, 'س'.repeat(1001), 'invalidInput'],
    ['a guest', GUEST_CALLER, 'Hello', 'signInRequired'],
    ['a deleted account', createCaller('deleted-user'), 'Hello', 'signInRequired'],
  ])('rejects %s', async (_, caller, text, code) => {
    const context = await createContextWithUser();

    await expect(sendSupportMessage(context, caller, {...INPUT, text})).rejects.toMatchObject({
      code,
    });
  });

  it("rejects the id of another user's message", async () => {
    const context = await createContextWithUser();
    const otherUser = await insertUser(context);
    await sendSupportMessage(context, createCaller(otherUser.id), INPUT);

    await expect(sendSupportMessage(context, CALLER, INPUT)).rejects.toMatchObject({
      code: 'forbidden',
    });
  });

  it('rejects a new message above the rate limit', async () => {
    const context = await createContextWithUser();
    await exhaustRateLimit(context, SUPPORT_MESSAGE_RATE_LIMIT, 'user-1');

    await expect(sendSupportMessage(context, CALLER, INPUT)).rejects.toMatchObject({
      code: 'rateLimited',
    });
  });

  it('acknowledges a resend above the rate limit', async () => {
    const context = await createContextWithUser();
    await sendSupportMessage(context, CALLER, INPUT);
    await exhaustRateLimit(context, SUPPORT_MESSAGE_RATE_LIMIT, 'user-1');

    expect(await sendSupportMessage(context, CALLER, INPUT)).toMatchObject({id: 'message-1'});
  });
});
