import {setTimeout as waitForDelay} from 'node:timers/promises';
import {HOUR_MS, MINUTE_MS} from '@havali/domain';
import {exhaustRateLimit} from '../../../test/support/rateLimits';
import {
  PHONE,
  callRequestCode,
  callVerifyCode,
  signInWithCode,
} from '../../../test/support/signInCodes';
import {GUEST_CALLER, TEST_START_TIME, createTestContext} from '../../../test/support/testContext';
import {SMS_SEND_TIMEOUT_MS} from '../core/dependencies';
import {BUDGET_SUBJECT} from '../core/rateLimit';
import {SmsRefusedError} from '../sms/SmsRefusedError';
import {CODE_RATE_LIMITS} from './codeLimits';
import {findOrCreateUser} from './phoneAccounts';
import {requestCode} from './requestCode';

jest.mock('firebase-functions/logger');
jest.mock('node:timers/promises');

const NEW_PHONE = '09350000000';
const OTHER_CALLER = {...GUEST_CALLER, ipAddress: '192.0.2.1'};

async function createContextWithExhaustedBudget(budget = CODE_RATE_LIMITS.registrationBudget) {
  const context = createTestContext();
  await findOrCreateUser(context, {phone: PHONE, displayName: null, language: 'fa'});
  await exhaustRateLimit(context, budget, BUDGET_SUBJECT);
  return context;
}

async function requestCodesAsOtherCaller(context, requestCount, intervalMs) {
  for (let index = 0; index < requestCount; index++) {
    await Promise.allSettled([requestCode(context, OTHER_CALLER, {phone: PHONE})]);
    context.clock.advanceBy(intervalMs);
  }
}

describe("requests for someone else's number", () => {
  it.each([MINUTE_MS, 10 * MINUTE_MS])(
    'allow the owner to sign in after 24 at %i ms intervals',
    async intervalMs => {
      const context = createTestContext();

      await requestCodesAsOtherCaller(context, 24, intervalMs);

      await expect(signInWithCode(context)).resolves.toHaveProperty('token');
    },
  );

  it('send 2 codes an hour once the number has had 20 that day', async () => {
    const context = createTestContext();
    await exhaustRateLimit(context, CODE_RATE_LIMITS.phoneDaily, PHONE);
    context.clock.advanceBy(HOUR_MS);

    await requestCodesAsOtherCaller(context, 4, MINUTE_MS);

    expect(context.smsSender.messages).toHaveLength(2);
  });
});

it('counts the addresses of one IPv6 network together', async () => {
  const context = createTestContext();
  await exhaustRateLimit(context, CODE_RATE_LIMITS.network, '2001:db8:0:1');

  const caller = {...GUEST_CALLER, ipAddress: '2001:db8:0:1::7'};

  await expect(requestCode(context, caller, {phone: PHONE})).rejects.toMatchObject({
    code: 'rateLimited',
  });
});

describe('a network that has requested 5 codes above accountBudget', () => {
  let context;

  beforeEach(async () => {
    context = await createContextWithExhaustedBudget(CODE_RATE_LIMITS.accountBudget);
    for (let index = 0; index < 5; index++) {
      await requestCode(context, OTHER_CALLER, {phone: `0919000000${index}`});
    }
  });

  it.each([PHONE, NEW_PHONE])('is refused a code for %s', async phone => {
    await expect(requestCode(context, OTHER_CALLER, {phone})).rejects.toMatchObject({
      code: 'rateLimited',
    });
  });

  it('does not affect an owner on another network', async () => {
    await expect(signInWithCode(context)).resolves.toHaveProperty('token');
  });
});

describe('an exhausted budget', () => {
  it.each(['registrationBudget', 'accountBudget'])(
    'allows an account to sign in above %s',
    async name => {
      const context = await createContextWithExhaustedBudget(CODE_RATE_LIMITS[name]);

      await expect(signInWithCode(context)).resolves.toHaveProperty('token');
    },
  );

  it('sends nothing to a number without an account', async () => {
    const context = await createContextWithExhaustedBudget();

    await callRequestCode(context, {phone: NEW_PHONE});

    expect(context.smsSender.messages).toEqual([]);
  });

  it.each([PHONE, NEW_PHONE])(
    'does not reveal in requestCode whether %s has an account',
    async phone => {
      const context = await createContextWithExhaustedBudget();

      expect(await callRequestCode(context, {phone})).toEqual({
        resendAfterMs: 60_000,
        expiresAfterMs: 120_000,
        warning: 'registrationPaused',
      });
    },
  );

  it('does not reveal an account through a refusal by the gateway', async () => {
    const context = await createContextWithExhaustedBudget();
    context.smsSender.send = () => Promise.reject(new SmsRefusedError('Status 503'));

    await expect(callRequestCode(context)).resolves.toMatchObject({warning: 'registrationPaused'});
  });

  it.each([
    [PHONE, 100],
    [PHONE, SMS_SEND_TIMEOUT_MS],
    [NEW_PHONE, SMS_SEND_TIMEOUT_MS],
  ])('responds for %s after 10 s when a send takes %i ms', async (phone, sendDurationMs) => {
    const context = await createContextWithExhaustedBudget();
    context.smsSender.send = async () => context.clock.advanceBy(sendDurationMs);
    waitForDelay.mockImplementationOnce(async delayMs => context.clock.advanceBy(delayMs));

    await callRequestCode(context, {phone});

    expect(context.clock.now()).toBe(TEST_START_TIME + 10_000);
  });

  it('does not reveal in verifyCode that no code was sent', async () => {
    const context = await createContextWithExhaustedBudget();
    await callRequestCode(context, {phone: NEW_PHONE});

    const result = callVerifyCode(context, '000000', {phone: NEW_PHONE});

    await expect(result).rejects.toMatchObject({code: 'wrongCode'});
  });
});
