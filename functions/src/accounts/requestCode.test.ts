import {HOUR_MS, MINUTE_MS} from '@havali/domain';
import {exhaustRateLimit} from '../../../test/support/rateLimits';
import {
  PHONE,
  callRequestCode,
  callVerifyCode,
  receiveCode,
  signInWithCode,
} from '../../../test/support/signInCodes';
import {GUEST_CALLER, createTestContext} from '../../../test/support/testContext';
import {CODE_RATE_LIMITS} from './codeLimits';

jest.mock('firebase-functions/logger');

async function failCodeRequest(context) {
  context.smsSender.failingPhones.add(PHONE);
  await expect(callRequestCode(context)).rejects.toMatchObject({code: 'smsUnavailable'});
  context.smsSender.failingPhones.clear();
}

/** Returns the last of the six codes that one hour allows, one minute after it was sent. */
async function receiveHourlyCodes(context) {
  let code;
  for (let index = 0; index < 6; index++) {
    code = await receiveCode(context);
    context.clock.advanceBy(MINUTE_MS);
  }
  return code;
}

describe('requestCode', () => {
  it.each(['۰۹۱۲۳۴۵۶۷۸۹', '+98 912 345 6789'])(
    'sends to the normalized form of %s',
    async phone => {
      const context = createTestContext();

      await callRequestCode(context, {phone});

      expect(context.smsSender.messages).toMatchObject([{phone: '09123456789'}]);
    },
  );

  it.each(['0912345678', '02123456789'])('rejects the phone %s', async phone => {
    await expect(callRequestCode(createTestContext(), {phone})).rejects.toMatchObject({
      code: 'invalidInput',
    });
  });

  it.each([
    [null, /^کد ورود به حوالی\nCode: \d{6}\n/],
    ['en', /^Your Havali sign-in code: \d{6}\n/],
  ])(
    'writes the code in ASCII digits after a keyword for language %s',
    async (language, expectedText) => {
      const context = createTestContext();

      await callRequestCode(context, {language});

      expect(context.smsSender.messages[0].text).toMatch(expectedText);
    },
  );

  it('fits the Persian text into one SMS segment', async () => {
    const context = createTestContext();

    await callRequestCode(context, {language: 'fa'});

    expect(context.smsSender.messages[0].text.length).toBeLessThanOrEqual(70);
  });

  it.each([
    ['with', PHONE],
    ['without', '09350000000'],
  ])('returns only the two durations for a number %s an account', async (_, phone) => {
    const context = createTestContext();
    await signInWithCode(context);

    expect(await callRequestCode(context, {phone})).toEqual({
      resendAfterMs: 60_000,
      expiresAfterMs: 120_000,
    });
  });
});

describe('requestCode, repeated', () => {
  it('returns the remaining durations within the resend delay', async () => {
    const context = createTestContext();
    await callRequestCode(context);
    context.clock.advanceBy(15_000);

    expect(await callRequestCode(context)).toEqual({
      resendAfterMs: 45_000,
      expiresAfterMs: 105_000,
    });
  });

  it.each([
    [1, 59_999],
    [2, 60_000],
  ])('has sent %i SMS after a second request at %i ms', async (expectedCount, elapsedMs) => {
    const context = createTestContext();
    await callRequestCode(context);
    context.clock.advanceBy(elapsedMs);

    await callRequestCode(context);

    expect(context.smsSender.messages).toHaveLength(expectedCount);
  });

  it('sends one SMS for concurrent requests', async () => {
    const context = createTestContext();

    await Promise.all(Array.from({length: 5}, () => callRequestCode(context)));

    expect(context.smsSender.messages).toHaveLength(1);
  });

  it('counts concurrent requests as one code', async () => {
    const context = createTestContext();
    await Promise.all(Array.from({length: 6}, () => callRequestCode(context)));
    context.clock.advanceBy(MINUTE_MS);

    await callRequestCode(context);

    expect(context.smsSender.messages).toHaveLength(2);
  });

  it('invalidates the previous code', async () => {
    const context = createTestContext();
    const previousCode = await receiveCode(context);
    context.clock.advanceBy(MINUTE_MS);

    await callRequestCode(context);

    await expect(callVerifyCode(context, previousCode)).rejects.toMatchObject({code: 'wrongCode'});
  });
});

describe('requestCode limits', () => {
  it('rejects the seventh code of an hour with the time left', async () => {
    const context = createTestContext();
    await receiveHourlyCodes(context);

    await expect(callRequestCode(context)).rejects.toMatchObject({
      code: 'rateLimited',
      details: {retryAfterMs: 24 * MINUTE_MS},
    });
  });

  it('sends again in the next hour', async () => {
    const context = createTestContext();
    await receiveHourlyCodes(context);
    context.clock.advanceBy(HOUR_MS);

    await callRequestCode(context);

    expect(context.smsSender.messages).toHaveLength(7);
  });

  it('keeps the last code valid after a rate-limited request', async () => {
    const context = createTestContext();
    const code = await receiveHourlyCodes(context);

    await expect(callRequestCode(context)).rejects.toMatchObject({code: 'rateLimited'});

    await expect(callVerifyCode(context, code)).resolves.toHaveProperty('token');
  });

  it('sends nothing above the limit of its network', async () => {
    const context = createTestContext();
    await exhaustRateLimit(context, CODE_RATE_LIMITS.network, GUEST_CALLER.ipAddress);

    await expect(callRequestCode(context)).rejects.toMatchObject({code: 'rateLimited'});

    expect(context.smsSender.messages).toEqual([]);
  });
});

describe('requestCode with a failing SMS gateway', () => {
  it('rejects with smsUnavailable', async () => {
    const context = createTestContext();
    context.smsSender.failingPhones.add(PHONE);

    await expect(callRequestCode(context)).rejects.toMatchObject({code: 'smsUnavailable'});
  });

  it('allows an immediate retry', async () => {
    const context = createTestContext();
    await failCodeRequest(context);

    await callRequestCode(context);

    expect(context.smsSender.messages).toHaveLength(1);
  });

  it('does not count six refused sends', async () => {
    const context = createTestContext();

    for (let index = 0; index < 6; index++) {
      await failCodeRequest(context);
    }

    await expect(signInWithCode(context)).resolves.toHaveProperty('token');
  });

  it('keeps the previous code valid', async () => {
    const context = createTestContext();
    const code = await receiveCode(context);
    context.clock.advanceBy(MINUTE_MS);

    await failCodeRequest(context);

    await expect(callVerifyCode(context, code)).resolves.toHaveProperty('token');
  });
});

describe('requestCode with an SMS gateway that times out', () => {
  it('accepts the code when it arrives late', async () => {
    const context = createTestContext();
    context.smsSender.timeoutPhones.add(PHONE);

    await expect(signInWithCode(context)).resolves.toHaveProperty('token');
  });

  it('repeats the warning and not the SMS within the resend delay', async () => {
    const context = createTestContext();
    context.smsSender.timeoutPhones.add(PHONE);
    await callRequestCode(context);

    expect(await callRequestCode(context)).toMatchObject({warning: 'deliveryUnconfirmed'});
    expect(context.smsSender.messages).toHaveLength(1);
  });

  it('counts each send, because it may be billed', async () => {
    const context = createTestContext();
    context.smsSender.timeoutPhones.add(PHONE);
    await receiveHourlyCodes(context);

    await expect(callRequestCode(context)).rejects.toMatchObject({code: 'rateLimited'});
  });

  it('keeps the previous code valid', async () => {
    const context = createTestContext();
    const code = await receiveCode(context);
    context.clock.advanceBy(MINUTE_MS);
    context.smsSender.timeoutPhones.add(PHONE);

    await callRequestCode(context);

    await expect(callVerifyCode(context, code)).resolves.toHaveProperty('token');
  });
});
