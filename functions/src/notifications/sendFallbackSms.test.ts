import {MINUTE_MS} from '@havali/domain';
import {
  CUSTOMER,
  CUSTOMER_PHONE,
  FOLLOW_UP_ID,
  FORM_VALUES,
  PROVIDER,
  PROVIDER_ID,
  PROVIDER_USER_PHONE,
  createContextWithFollowUp,
  createContextWithParties,
  insertFollowUp,
} from '../../../test/support/followUpContext';
import {listSmsTexts, runSmsSweeps} from '../../../test/support/smsSweeps';
import {readDocuments} from '../../../test/support/testContext';
import {cancelOpenFollowUps} from '../followUps/cancelOpenFollowUps';
import {createFollowUp} from '../followUps/createFollowUp';
import {cancelFollowUp} from '../followUps/transitions';
import {getNotifications} from './collection';
import {sendFallbackSms} from './sendFallbackSms';

jest.mock('firebase-functions/logger');

const INPUT = {...FORM_VALUES, id: FOLLOW_UP_ID, providerId: PROVIDER_ID};

async function createContextWithRequest() {
  const context = await createContextWithParties();
  await createFollowUp(context, CUSTOMER, INPUT);
  return context;
}

async function notifyProvider(context, time: string, kind) {
  context.clock.setTime(Date.parse(time));
  await context.collections.users.doc(PROVIDER.userId).update({unreadSupportCount: 1});
  await context.firestore.runTransaction(async transaction =>
    context.pushSender.send(transaction, PROVIDER.userId, {kind}),
  );
}

describe('sendFallbackSms', () => {
  it('sends nothing during the first 5 minutes', async () => {
    const context = await createContextWithRequest();
    context.clock.advanceBy(5 * MINUTE_MS - 1);

    await sendFallbackSms(context);

    expect(context.smsSender.messages).toEqual([]);
  });

  it.each([
    ['en', 'Havali: New job request for 10 Jan at 10:00. Answer in the app.'],
    ['fa', 'حوالی: درخواست کار برای ۲۰ دی ساعت ۱۰:۰۰. در برنامه پاسخ دهید.'],
  ] as const)('sends one SMS to the sign-in number in language %s', async (language, text) => {
    const context = await createContextWithRequest();
    await context.collections.users.doc(PROVIDER.userId).update({language});

    await runSmsSweeps(context, 2);

    expect(context.smsSender.messages).toMatchObject([{phone: PROVIDER_USER_PHONE, text}]);
  });

  it('repeats nothing in overlapping runs', async () => {
    const context = await createContextWithRequest();
    context.clock.advanceBy(5 * MINUTE_MS);

    await Promise.all([sendFallbackSms(context), sendFallbackSms(context)]);

    expect(context.smsSender.messages).toHaveLength(1);
  });

  it("sends one recipient's notifications in order", async () => {
    const context = await createContextWithRequest();
    await insertFollowUp(context, {id: 'follow-up-2'});
    context.clock.advanceBy(1);
    await cancelFollowUp(context, CUSTOMER, {id: 'follow-up-2'});

    await runSmsSweeps(context, 1);

    expect(context.smsSender.messages.map(({text}) => text)).toEqual([
      'Havali: New job request for 10 Jan at 10:00. Answer in the app.',
      'Havali: The job on 10 Jan at 10:00 was cancelled by the customer.',
    ]);
  });

  it('continues after a failed recipient', async () => {
    const context = await createContextWithFollowUp();
    await cancelOpenFollowUps(context, {providerId: PROVIDER_ID}, 'system');
    context.smsSender.failingPhones.add(PROVIDER_USER_PHONE);

    await runSmsSweeps(context, 1);

    expect(context.smsSender.messages).toMatchObject([{phone: CUSTOMER_PHONE}]);
  });

  it('retries a timed-out request with the same idempotency key', async () => {
    const context = await createContextWithRequest();
    const sendSpy = jest
      .spyOn(context.smsSender, 'send')
      .mockRejectedValueOnce(new Error('Timeout'));

    await runSmsSweeps(context, 3);

    const keys = sendSpy.mock.calls.map(([message]) => message.idempotencyKey);
    expect(keys).toEqual([expect.stringMatching(/^notification-\w+$/), keys[0]]);
  });

  it('sends within 10 minutes of the end of an 80-minute outage', async () => {
    const context = await createContextWithFollowUp({state: 'Confirmed'});
    await cancelFollowUp(context, CUSTOMER, INPUT);
    context.smsSender.failingPhones.add(PROVIDER_USER_PHONE);
    await runSmsSweeps(context, 16);
    context.smsSender.failingPhones.clear();

    await runSmsSweeps(context, 2);

    expect(context.smsSender.messages).toHaveLength(1);
  });

  it('waits 30 minutes to retry after 5 hours of refusals', async () => {
    const context = await createContextWithRequest();
    context.smsSender.failingPhones.add(PROVIDER_USER_PHONE);

    await runSmsSweeps(context, 1, 300);

    expect(await readDocuments(getNotifications(context.firestore))).toMatchObject([
      {smsDueAt: context.clock.now() + 30 * MINUTE_MS},
    ]);
  });

  it('withdraws a request without an SMS once its time has passed', async () => {
    const context = await createContextWithRequest();
    context.clock.setTime(INPUT.scheduledAt);

    await sendFallbackSms(context);

    expect(await readDocuments(getNotifications(context.firestore))).toMatchObject([
      {isAcknowledged: true, smsDueAt: null, smsAttemptCount: 0},
    ]);
  });

  it.each([
    [2, 8],
    [3, 30],
  ])(
    'makes %i attempts that time out in %i sweeps, 10 minutes apart',
    async (expectedCount, sweepCount) => {
      const context = await createContextWithRequest();
      context.smsSender.timeoutPhones.add(PROVIDER_USER_PHONE);

      await runSmsSweeps(context, sweepCount, 10);

      expect(context.smsSender.messages).toHaveLength(expectedCount);
    },
  );

  it('sends nothing to a recipient who has turned notifications off', async () => {
    const context = await createContextWithRequest();
    await context.collections.users.doc(PROVIDER.userId).update({areNotificationsEnabled: false});

    await runSmsSweeps(context);

    expect(context.smsSender.messages).toEqual([]);
  });
});

describe('an account notification', () => {
  it.each([
    [
      'identityApproved',
      ['Havali: Your identity document was approved. See the details in the app.'],
    ],
    ['supportReplied', ['Havali: You have a message from support. Read it in the app.']],
    ['reviewReceived', []],
  ])('of kind %s sends %j', async (kind, expectedTexts) => {
    const context = await createContextWithParties();
    await notifyProvider(context, '2027-01-09T20:54+03:30', kind);

    await runSmsSweeps(context);

    expect(listSmsTexts(context)).toEqual(expectedTexts);
  });

  it.each([
    ['2027-01-09T21:00+03:30', 0],
    ['2027-01-10T07:59+03:30', 0],
    ['2027-01-10T08:00+03:30', 1],
  ])('from 20:55 has at %s sent %i SMS', async (time, expectedCount) => {
    const context = await createContextWithParties();
    await notifyProvider(context, '2027-01-09T20:55+03:30', 'supportReplied');
    await runSmsSweeps(context);
    context.clock.setTime(Date.parse(time));

    await sendFallbackSms(context);

    expect(context.smsSender.messages).toHaveLength(expectedCount);
  });

  it('is not sent for a support message that has been read', async () => {
    const context = await createContextWithParties();
    await notifyProvider(context, '2027-01-09T12:00+03:30', 'supportReplied');
    await context.collections.users.doc(PROVIDER.userId).update({unreadSupportCount: 0});

    await runSmsSweeps(context);

    expect(context.smsSender.messages).toEqual([]);
  });

  it('is not sent after a newer one has reversed it', async () => {
    const context = await createContextWithParties();
    await notifyProvider(context, '2027-01-09T22:00+03:30', 'providerSuspended');
    await notifyProvider(context, '2027-01-09T23:00+03:30', 'providerReinstated');

    await runSmsSweeps(context, 1, 600);

    expect(listSmsTexts(context)).toEqual([
      'Havali: Your page was reinstated. See the details in the app.',
    ]);
  });
});
