import {reassignPhone} from '../../functions/src/accounts/reassignPhone';
import {getAuditLog} from '../../functions/src/core/auditLog';
import {getServerStatus} from '../../functions/src/system/getServerStatus';
import {createAdminRunner} from '../../test/support/adminCommands';
import {NEW_PHONE, createSessionCaller} from '../../test/support/phoneChange';
import {PHONE, signInWithCode} from '../../test/support/signInCodes';
import {createTestContext, readDocuments} from '../../test/support/testContext';

let context;
let runAsAdmin;
let userId;

beforeEach(async () => {
  context = createTestContext();
  runAsAdmin = await createAdminRunner(context);
  ({userId} = await signInWithCode(context));
});

it('lets the owner sign in with the new number', async () => {
  await runAsAdmin('change-number', PHONE, NEW_PHONE);

  expect(await signInWithCode(context, {phone: NEW_PHONE})).toMatchObject({userId});
});

it('revokes every session', async () => {
  await runAsAdmin('change-number', PHONE, NEW_PHONE);

  await expect(getServerStatus(context, createSessionCaller(userId), {})).rejects.toMatchObject({
    code: 'sessionRevoked',
  });
});

it('writes an audit entry', async () => {
  await runAsAdmin('change-number', PHONE, NEW_PHONE);

  expect(await readDocuments(getAuditLog(context))).toMatchObject([
    {adminId: 'operator', action: 'reassignPhone', subjectUserId: userId},
  ]);
});

it('rejects a current number without an account', async () => {
  await expect(runAsAdmin('change-number', '09129999999', NEW_PHONE)).rejects.toThrow(
    'No account has phone 09129999999',
  );
});

it('rejects a new number with an account', async () => {
  await signInWithCode(context, {phone: NEW_PHONE});

  await expect(runAsAdmin('change-number', PHONE, NEW_PHONE)).rejects.toThrow(
    'already has an account',
  );
});

it('rejects a caller without the admin claim', async () => {
  const result = reassignPhone(context, createSessionCaller(userId), {
    currentPhone: PHONE,
    newPhone: NEW_PHONE,
  });

  await expect(result).rejects.toMatchObject({code: 'forbidden'});
});
