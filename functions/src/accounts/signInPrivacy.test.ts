import {inspect} from 'node:util';
import * as logger from 'firebase-functions/logger';
import {serializeDatabase} from '../../../test/support/serializeDatabase';
import {
  PHONE,
  callRequestCode,
  callVerifyCode,
  createWrongCode,
  receiveCode,
  signInWithCode,
  submitWrongCodes,
} from '../../../test/support/signInCodes';
import {createTestContext} from '../../../test/support/testContext';
import {computeCodeHash} from './signInState';

jest.mock('firebase-functions/logger');

const CODE_OR_PHONE_PATTERN = /\d{6}/;

function getLogEntries() {
  const {debug, error, info, log, warn, write} = logger;
  return [debug, error, info, log, warn, write].flatMap(method => method.mock.calls);
}

afterEach(() => jest.clearAllMocks());

describe('the log', () => {
  it('stays empty during a sign-in with a wrong code first', async () => {
    const context = createTestContext();
    const code = await receiveCode(context);
    await submitWrongCodes(context, code, 1);

    await callVerifyCode(context, code);

    expect(getLogEntries()).toEqual([]);
  });

  it('reports a failed send without the code or phone number that its error quotes', async () => {
    const context = createTestContext();
    context.smsSender.send = ({phone, text}) =>
      Promise.reject(new Error(`Refused ${phone}`, {cause: text}));

    await callRequestCode(context);

    const output = inspect(getLogEntries(), {depth: null});
    expect(output).toContain('Refused [redacted]');
    expect(output).not.toMatch(CODE_OR_PHONE_PATTERN);
  });
});

describe('an error message', () => {
  it.each([
    ['a wrong code', createWrongCode, PHONE],
    ['a malformed code', code => `${code}0`, PHONE],
    ['a malformed phone number', code => code, '0912345678'],
    ['a number without a code', code => code, '09350000000'],
  ])('quotes no input for %s', async (_, transformCode, phone) => {
    const context = createTestContext();
    const code = await receiveCode(context);

    await expect(callVerifyCode(context, transformCode(code), {phone})).rejects.toMatchObject({
      message: expect.not.stringMatching(CODE_OR_PHONE_PATTERN),
    });
  });
});

describe('the database', () => {
  it('holds no plain code', async () => {
    const context = createTestContext();

    const code = await receiveCode(context);

    expect(await serializeDatabase(context)).not.toMatch(new RegExp(`\\b${code}\\b`));
  });

  it('holds the phone number only in the user document', async () => {
    const context = createTestContext();

    await signInWithCode(context);

    expect(await serializeDatabase(context, ['users'])).not.toContain('9123456789');
  });
});

describe('computeCodeHash', () => {
  it('depends on the server secret', () => {
    const hashes = ['first-secret', 'second-secret'].map(secret =>
      computeCodeHash({getHashSecret: () => secret}, PHONE, '123456'),
    );

    expect(hashes[0]).not.toBe(hashes[1]);
  });
});
