import {
  ADMIN_PHONE,
  createAdminRunner,
  insertOperator,
  runCommand,
} from '../../test/support/adminCommands';
import {createTestContext} from '../../test/support/testContext';

describe('setup commands', () => {
  it('grants the first admin by a number in Persian digits', async () => {
    const context = createTestContext();
    await insertOperator(context);

    await runCommand(context, 'grant-admin', '۰۹۱۲ ۰۰۰ ۰۰۰۹');

    expect((await context.auth.getUser('operator')).customClaims).toEqual({admin: true});
  });

  it.each([
    ['09120000001', 'No account has phone 09120000001'],
    ['0912', 'phone must have the form 09XXXXXXXXX; received 0912'],
  ])('refuses to grant admin to %s', async (phone, message) => {
    await expect(runCommand(createTestContext(), 'grant-admin', phone)).rejects.toThrow(message);
  });

  it('refuses the commands of a revoked admin', async () => {
    const runAsAdmin = await createAdminRunner(createTestContext());
    await runAsAdmin('revoke-admin', ADMIN_PHONE);

    await expect(runAsAdmin('list-pending')).rejects.toThrow('requires the admin claim');
  });
});
