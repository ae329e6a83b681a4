import {MINUTE_MS, convertToPersianDigits} from '@havali/domain';
import {
  callRequestCode,
  callVerifyCode,
  createWrongCode,
  receiveCode,
  signInWithCode,
  submitWrongCodes,
} from '../../../test/support/signInCodes';
import {createTestContext} from '../../../test/support/testContext';

const ATTEMPT = {attemptId: 'attempt-1'};

async function createContextWithCode(failedAttemptCount = 0) {
  const context = createTestContext();
  const code = await receiveCode(context);
  await submitWrongCodes(context, code, failedAttemptCount);
  return {context, code};
}

/** Submits `code` 20 times at once and returns the errors. */
async function submitConcurrentCodes(context, code) {
  const results = await Promise.allSettled(
    Array.from({length: 20}, () => callVerifyCode(context, code)),
  );
  return results.filter(result => result.status === 'rejected').map(result => result.reason);
}

describe('verifyCode', () => {
  it('accepts the code in Persian digits', async () => {
    const {context, code} = await createContextWithCode();

    await expect(callVerifyCode(context, convertToPersianDigits(code))).resolves.toHaveProperty(
      'token',
    );
  });

  it('accepts the code 1 ms before 2 minutes', async () => {
    const {context, code} = await createContextWithCode();
    context.clock.advanceBy(119_999);

    await expect(callVerifyCode(context, code)).resolves.toHaveProperty('token');
  });

  it('rejects the code at 2 minutes', async () => {
    const {context, code} = await createContextWithCode();
    context.clock.advanceBy(120_000);

    await expect(callVerifyCode(context, code)).rejects.toMatchObject({code: 'codeExpired'});
  });

  it('rejects a code that was already used', async () => {
    const {context, code} = await createContextWithCode();
    await callVerifyCode(context, code);

    await expect(callVerifyCode(context, code)).rejects.toMatchObject({code: 'codeExpired'});
  });

  it('rejects a code for a number that requested none', async () => {
    const {context, code} = await createContextWithCode();

    await expect(callVerifyCode(context, code, {phone: '09350000000'})).rejects.toMatchObject({
      code: 'codeExpired',
    });
  });

  it('accepts exactly one of 20 concurrent correct codes', async () => {
    const {context, code} = await createContextWithCode();

    const errors = await submitConcurrentCodes(context, code);

    expect(errors.map(error => error.code)).toEqual(Array(19).fill('codeExpired'));
  });
});

describe('verifyCode after a lost response', () => {
  it('signs the same attempt in again, even after the code has expired', async () => {
    const {context, code} = await createContextWithCode();
    const {userId} = await callVerifyCode(context, code, ATTEMPT);
    context.clock.advanceBy(299_999);

    await expect(callVerifyCode(context, code, ATTEMPT)).resolves.toMatchObject({userId});
  });

  it('rejects the same attemptId with another code', async () => {
    const {context, code} = await createContextWithCode();
    await callVerifyCode(context, code, ATTEMPT);

    await expect(callVerifyCode(context, createWrongCode(code), ATTEMPT)).rejects.toMatchObject({
      code: 'codeExpired',
    });
  });

  it.each([
    ['attempt-2', 0],
    ['attempt-1', 300_000],
  ])('rejects %s after %i ms', async (attemptId, elapsedMs) => {
    const {context, code} = await createContextWithCode();
    await callVerifyCode(context, code, ATTEMPT);
    context.clock.advanceBy(elapsedMs);

    await expect(callVerifyCode(context, code, {attemptId})).rejects.toMatchObject({
      code: 'codeExpired',
    });
  });
});

describe('the attempt count', () => {
  it.each([
    [4, 0],
    [1, 3],
  ])(
    'leaves %i attempts after %i earlier wrong codes',
    async (remainingAttemptCount, failedAttemptCount) => {
      const {context, code} = await createContextWithCode(failedAttemptCount);

      await expect(callVerifyCode(context, createWrongCode(code))).rejects.toMatchObject({
        code: 'wrongCode',
        details: {remainingAttemptCount},
      });
    },
  );

  it('allows the correct code as the fifth attempt', async () => {
    const {context, code} = await createContextWithCode(4);

    await expect(callVerifyCode(context, code)).resolves.toHaveProperty('token');
  });

  it('counts 20 concurrent wrong codes as exactly 5 attempts, the last of which locks', async () => {
    const {context, code} = await createContextWithCode();

    const errors = await submitConcurrentCodes(context, createWrongCode(code));

    const outcomes = errors.map(error => error.details.remainingAttemptCount ?? error.code);
    expect(outcomes.sort()).toEqual([1, 2, 3, 4, ...Array(16).fill('signInLocked')]);
  });

  it('counts a repeated request with a wrong code once', async () => {
    const {context, code} = await createContextWithCode();
    const sendRequest = () => callVerifyCode(context, createWrongCode(code), ATTEMPT);
    await expect(sendRequest()).rejects.toThrow();

    await expect(sendRequest()).rejects.toMatchObject({details: {remainingAttemptCount: 4}});
  });

  it('counts another wrong code with the same attemptId', async () => {
    const {context, code} = await createContextWithCode();
    await expect(callVerifyCode(context, createWrongCode(code), ATTEMPT)).rejects.toThrow();
    const otherCode = code === '222222' ? '333333' : '222222';

    await expect(callVerifyCode(context, otherCode, ATTEMPT)).rejects.toMatchObject({
      details: {remainingAttemptCount: 3},
    });
  });

  it('counts a repeated request again after a resend', async () => {
    const {context, code} = await createContextWithCode();
    const sendRequest = () => callVerifyCode(context, createWrongCode(code), ATTEMPT);
    await expect(sendRequest()).rejects.toThrow();
    context.clock.advanceBy(MINUTE_MS);
    await callRequestCode(context);

    await expect(sendRequest()).rejects.toMatchObject({details: {remainingAttemptCount: 3}});
  });

  it('is not reset by a resend', async () => {
    const {context} = await createContextWithCode(3);
    context.clock.advanceBy(MINUTE_MS);

    const code = await receiveCode(context);

    await expect(callVerifyCode(context, createWrongCode(code))).rejects.toMatchObject({
      details: {remainingAttemptCount: 1},
    });
  });

  it('is reset by a successful sign-in', async () => {
    const {context} = await createContextWithCode(3);
    await signInWithCode(context);

    const code = await receiveCode(context);

    await expect(callVerifyCode(context, createWrongCode(code))).rejects.toMatchObject({
      details: {remainingAttemptCount: 4},
    });
  });

  it('is reset when the lock ends', async () => {
    const {context} = await createContextWithCode(5);
    context.clock.advanceBy(10 * MINUTE_MS);

    const code = await receiveCode(context);

    await expect(callVerifyCode(context, createWrongCode(code))).rejects.toMatchObject({
      details: {remainingAttemptCount: 4},
    });
  });
});

describe('the sign-in lock', () => {
  it('starts with the fifth wrong code', async () => {
    const {context, code} = await createContextWithCode(4);

    await expect(callVerifyCode(context, createWrongCode(code))).rejects.toMatchObject({
      code: 'signInLocked',
      details: {retryAfterMs: 600_000},
    });
  });

  it.each([
    [0, 600_000],
    [599_999, 1],
  ])('rejects the correct code after %i ms with %i ms left', async (elapsedMs, retryAfterMs) => {
    const {context, code} = await createContextWithCode(5);
    context.clock.advanceBy(elapsedMs);

    await expect(callVerifyCode(context, code)).rejects.toMatchObject({
      code: 'signInLocked',
      details: {retryAfterMs},
    });
  });

  it('is not lifted by a resend', async () => {
    const {context, code} = await createContextWithCode(5);
    const expectedError = {code: 'signInLocked', details: {retryAfterMs: 540_000}};
    context.clock.advanceBy(MINUTE_MS);

    await expect(callRequestCode(context)).rejects.toMatchObject(expectedError);

    await expect(callVerifyCode(context, code)).rejects.toMatchObject(expectedError);
  });

  it('ends at 10 minutes', async () => {
    const {context} = await createContextWithCode(5);
    context.clock.advanceBy(600_000);

    await expect(signInWithCode(context)).resolves.toHaveProperty('token');
  });

  it('does not affect another number', async () => {
    const {context} = await createContextWithCode(5);

    await expect(signInWithCode(context, {phone: '09350000000'})).resolves.toHaveProperty('token');
  });
});
