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
import {exhaustRateLimit} from '../../../test/support/rateLimits';
import type {TestContext} from '../../../test/support/testContext';
import {cancelOpenFollowUps} from '../followUps/cancelOpenFollowUps';
import {createFollowUp} from '../followUps/createFollowUp';
import {editFollowUp} from '../followUps/editFollowUp';
import {cancelFollowUp} from '../followUps/transitions';
import {DAILY_NOTICE_BUDGET, sendFallbackSms} from './sendFallbackSms';

jest.mock('firebase-functions/logger');

const INPUT = {...FORM_VALUES, id: FOLLOW_UP_ID, providerId: PROVIDER_ID};

async function createContextWithRequest() {
  const context = await createContextWithParties();
  await createFollowUp(context, CUSTOMER, INPUT);
  return context;
}

async function runSweeps(context: TestContext, sweepCount: number, intervalMinutes = 5) {
  for (let index = 0; index < sweepCount; index++) {
    context.clock.advanceBy(intervalMinutes * MINUTE_MS);
    await sendFallbackSms(context);
  }
}

/** Starts at the beginning of an hourly rate limit window, and sweeps after each edit. */
async function createContextAfterEdits(editCount: number, intervalMinutes: number) {
  const context = await createContextWithFollowUp();
  context.clock.setTime(Date.parse('2027-01-09T09:00Z'));
  for (let revision = 1; revision <= editCount; revision++) {
    const scheduledAt = INPUT.scheduledAt + revision * MINUTE_MS;
    await editFollowUp(context, CUSTOMER, {...INPUT, revision, scheduledAt});
    await runSweeps(context, 1, intervalMinutes);
  }
  return context;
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

    await runSweeps(context, 2);

    expect(context.smsSender.messages).toMatchObject([{phone: PROVIDER_USER_PHONE, text}]);
  });

  it('repeats nothing in overlapping runs', async () => {
    const context = await createContextWithRequest();
    context.clock.advanceBy(5 * MINUTE_MS);

    await Promise.all([sendFallbackSms(context), sendFallbackSms(context)]);

    expect(context.smsSender.messages).toHaveLength(1);
  });

  it("sends one recipient's messages in order", async () => {
    const context = await createContextWithRequest();
    await insertFollowUp(context, {id: 'follow-up-2'});
    context.clock.advanceBy(1);
    await cancelFollowUp(context, CUSTOMER, {id: 'follow-up-2'});

    await runSweeps(context, 1);

    expect(context.smsSender.messages.map(({text}) => text)).toEqual([
      'Havali: New job request for 10 Jan at 10:00. Answer in the app.',
      'Havali: The job on 10 Jan at 10:00 was cancelled.',
    ]);
  });

  it('continues after a failed recipient', async () => {
    const context = await createContextWithFollowUp();
    await cancelOpenFollowUps(context, {providerId: PROVIDER_ID});
    context.smsSender.failingPhones.add(PROVIDER_USER_PHONE);

    await runSweeps(context, 1);

    expect(context.smsSender.messages).toMatchObject([{phone: CUSTOMER_PHONE}]);
  });

  it('retries a timed-out request with the same idempotency key', async () => {
    const context = await createContextWithRequest();
    const sendSpy = jest
      .spyOn(context.smsSender, 'send')
      .mockRejectedValueOnce(new Error('Timeout'));

    await runSweeps(context, 3);

    const keys = sendSpy.mock.calls.map(([message]) => message.idempotencyKey);
    expect(keys).toEqual([expect.stringMatching(/^notification-\w+$/), keys[0]]);
  });

  it('does not count retries against the caps', async () => {
    const context = await createContextWithRequest();
    context.smsSender.failingPhones.add(PROVIDER_USER_PHONE);
    await runSweeps(context, 13);
    context.smsSender.failingPhones.clear();

    await runSweeps(context, 1);

    expect(context.smsSender.messages).toHaveLength(1);
  });

  it('stops after 15 failed attempts', async () => {
    const context = await createContextWithRequest();
    const sendSpy = jest.spyOn(context.smsSender, 'send').mockRejectedValue(new Error('Timeout'));

    await runSweeps(context, 17);

    expect(sendSpy).toHaveBeenCalledTimes(15);
  });
});

describe('SMS caps', () => {
  it('limit 9 edits within an hour to 6 messages', async () => {
    const context = await createContextAfterEdits(9, 5);

    expect(context.smsSender.messages).toHaveLength(6);
  });

  it('limit 22 edits within a day to 20 messages', async () => {
    const context = await createContextAfterEdits(22, 15);

    expect(context.smsSender.messages).toHaveLength(20);
  });

  it('deliver only the latest capped edit in the next hour', async () => {
    const context = await createContextAfterEdits(9, 5);

    await runSweeps(context, 4);

    expect(context.smsSender.messages.slice(6)).toMatchObject([
      {text: 'Havali: A customer changed a job. It is set for 10 Jan at 10:09.'},
    ]);
  });

  it('stop every notification when the daily budget is exhausted', async () => {
    const context = await createContextWithParties();
    await exhaustRateLimit(context, DAILY_NOTICE_BUDGET, 'all');
    await createFollowUp(context, CUSTOMER, INPUT);

    await runSweeps(context, 1);

    expect(context.smsSender.messages).toEqual([]);
  });

  it('send exactly 6 of 12 messages that are due together for one recipient', async () => {
    const context = await createContextWithParties();
    for (let index = 0; index < 12; index++) {
      await createFollowUp(context, CUSTOMER, {...INPUT, id: `follow-up-${index}`});
    }

    await runSweeps(context, 1);

    expect(context.smsSender.messages).toHaveLength(6);
  });
});
