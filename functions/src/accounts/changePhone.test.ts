import {HOUR_MS} from '@havali/domain';
import {
  NEW_PHONE,
  changePhoneWithCode,
  createSessionCaller,
} from '../../../test/support/phoneChange';
import {
  PHONE,
  createWrongCode,
  receiveCode,
  signInWithCode,
} from '../../../test/support/signInCodes';
import {GUEST_CALLER, createTestContext} from '../../../test/support/testContext';
import {CALLABLES} from '../registry';
import {changePhone} from './changePhone';

let context;
let caller;

beforeEach(async () => {
  context = createTestContext();
  caller = createSessionCaller((await signInWithCode(context)).userId);
});

async function readUser() {
  return (await context.collections.users.doc(caller.userId).get()).data();
}

async function createAttempt(phone = NEW_PHONE) {
  return {phone, code: await receiveCode(context, {phone}), attemptId: 'attempt-1'};
}

async function createWrongAttempt() {
  return {phone: NEW_PHONE, code: createWrongCode((await createAttempt()).code)};
}

it('opens the same account with the new number', async () => {
  await changePhoneWithCode(context, caller, '+۹۸ ۹۳۵ ۰۰۰ ۱۱۲۲');

  expect(await signInWithCode(context, {phone: NEW_PHONE})).toMatchObject({userId: caller.userId});
});

it('opens a new account with the old number', async () => {
  await changePhoneWithCode(context, caller);

  expect((await signInWithCode(context)).userId).not.toBe(caller.userId);
});

it('rejects a guest', async () => {
  await expect(changePhoneWithCode(context, GUEST_CALLER)).rejects.toMatchObject({
    code: 'signInRequired',
  });
});

it('counts a wrong code together with those of sign-in', async () => {
  const attempt = await createWrongAttempt();
  await Promise.allSettled([CALLABLES.verifyCode(context, GUEST_CALLER, attempt)]);

  await expect(changePhone(context, caller, attempt)).rejects.toMatchObject({
    code: 'wrongCode',
    details: {remainingAttemptCount: 3},
  });
});

describe('a number that has an account', () => {
  beforeEach(() => signInWithCode(context, {phone: NEW_PHONE}));

  it('is refused', async () => {
    await expect(changePhoneWithCode(context, caller)).rejects.toMatchObject({code: 'phoneInUse'});
    expect((await readUser()).phone).toBe(PHONE);
  });

  it('is not revealed without its code', async () => {
    await expect(changePhone(context, caller, await createWrongAttempt())).rejects.toMatchObject({
      code: 'wrongCode',
    });
  });
});

describe('a repeated request', () => {
  it('succeeds after its code has expired', async () => {
    const attempt = await createAttempt();
    await changePhone(context, caller, attempt);
    context.clock.advanceBy(HOUR_MS);

    await expect(changePhone(context, caller, attempt)).resolves.toBeUndefined();
  });

  it('changes the number once when it is concurrent', async () => {
    const attempt = await createAttempt();

    await Promise.all([
      changePhone(context, caller, attempt),
      changePhone(context, caller, attempt),
    ]);

    expect(await readUser()).toMatchObject({phone: NEW_PHONE, revocation: {sessionVersion: 1}});
  });
});

describe('sessions', () => {
  beforeEach(() => changePhoneWithCode(context, caller));

  it.each(['updateDisplayName', 'deleteAccount', 'changePhone', 'listPendingApprovals'])(
    'refuses %s to another phone',
    async name => {
      const otherCaller = {
        ...createSessionCaller(caller.userId, {id: 'earlier-session'}),
        isAdmin: true,
      };

      await expect(CALLABLES[name](context, otherCaller, {})).rejects.toMatchObject({
        code: 'sessionRevoked',
      });
    },
  );

  it('accepts the phone that made the change', async () => {
    await CALLABLES.updateDisplayName(context, caller, {displayName: 'Sara Kamali'});

    expect((await readUser()).displayName).toBe('Sara Kamali');
  });

  it('revokes that phone when a later session changes the number again', async () => {
    await changePhoneWithCode(
      context,
      createSessionCaller(caller.userId, {version: 1, id: 'later-session'}),
      PHONE,
    );

    await expect(CALLABLES.getServerStatus(context, caller, {})).rejects.toMatchObject({
      code: 'sessionRevoked',
    });
  });
});
