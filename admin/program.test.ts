import {spawnSync} from 'node:child_process';
import {createReviewFixture} from '../test/support/fixtures';
import {insertUser} from '../test/support/insertFixtures';
import {
  createProfileFields,
  readProvider,
  setUpPendingProvider,
  setUpProvider,
  submitLicense,
  uploadImage,
} from '../test/support/providerFixtures';
import {createCaller, createTestContext, readDocuments} from '../test/support/testContext';
import {CALLABLES} from '../functions/src/registry';
import {createProgram} from './program';

const ADMIN_PHONE = '09120000009';

/** Returns the printed lines, each split into its cells. */
async function runCommand(context, ...commandArguments) {
  const lines = [];
  await createProgram(context, text => lines.push(...text.split('\n'))).parseAsync(
    commandArguments,
    {from: 'user'},
  );
  return lines.map(line => line.split(/ {2,}/));
}

async function insertOperator(context) {
  await insertUser(context, {id: 'operator', phone: ADMIN_PHONE});
  await context.auth.createUser({uid: 'operator'});
}

async function createAdminRunner(context) {
  await insertOperator(context);
  await runCommand(context, 'grant-admin', ADMIN_PHONE);
  return (...commandArguments) => runCommand(context, '--as', ADMIN_PHONE, ...commandArguments);
}

describe('the command line', () => {
  it('prints a failure on one line and exits with status 1', () => {
    const result = spawnSync('npm', ['run', '--silent', 'admin', '--', 'list-pending'], {
      encoding: 'utf8',
      env: {...process.env, HAVALI_ADMIN_PHONE: ''},
    });

    expect(result).toMatchObject({
      status: 1,
      stderr: 'error: Name an admin account with --as <phone> or HAVALI_ADMIN_PHONE\n',
    });
  });
});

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

describe('approval commands', () => {
  it('approves an identity document with the values that list-pending prints', async () => {
    const {context} = await setUpPendingProvider();
    const runAsAdmin = await createAdminRunner(context);
    const [, [kind, id, fingerprint]] = await runAsAdmin('list-pending');

    await runAsAdmin('approve', kind, id, '--fingerprint', fingerprint);

    expect(await readProvider(context)).toMatchObject({status: 'Verified'});
  });

  it('requires --fingerprint for a profile change', async () => {
    await expect(runCommand(createTestContext(), 'approve', 'profileChange', 'p1')).rejects.toThrow(
      'requires --fingerprint',
    );
  });

  it('rejects a license with a reason', async () => {
    const {context, caller} = await setUpProvider();
    await submitLicense(context, caller, 'l1');
    const runAsAdmin = await createAdminRunner(context);

    await runAsAdmin('reject', 'license', 'l1', 'It has expired');

    expect(await readDocuments(context.collections.licenses)).toMatchObject([
      {status: 'Rejected', rejectReason: 'It has expired'},
    ]);
  });

  it('prints the identity document and both photos of a profile change', async () => {
    const {context, caller, input} = await setUpPendingProvider();
    await context.collections.providers.doc('p1').update({status: 'Suspended'});
    const photoKey = await uploadImage(context, caller, 'profile');
    await CALLABLES.updateProviderProfile(context, caller, createProfileFields({photoKey}));
    const runAsAdmin = await createAdminRunner(context);

    expect(await runAsAdmin('view', 'profileChange', 'p1')).toEqual([
      ['IMAGE', 'URL'],
      ['identity', `fake://${input.identityFileKey}?signed`],
      ['photo', `fake://${input.photoKey}?signed`],
      ['new photo', `fake://${photoKey}?signed`],
    ]);
  });
});

describe('moderation commands', () => {
  async function setUpReport({hidden = false} = {}) {
    const {context, caller} = await setUpProvider({ratingCounts: [0, 0, 0, 0, 1]});
    const review = context.collections.reviews.doc('r1');
    await review.set(createReviewFixture({id: 'r1', providerId: 'p1', text: 'Visit my shop'}));
    await CALLABLES.submitReport(context, caller, {
      targetKind: 'review',
      targetId: 'r1',
      reason: 'spam',
    });
    await review.update({hidden});
    return {context, runAsAdmin: await createAdminRunner(context)};
  }

  it('prints a report with its review', async () => {
    const {runAsAdmin} = await setUpReport();

    expect(Object.fromEntries(await runAsAdmin('list-reports'))).toMatchObject({
      reason: 'spam',
      providerId: 'p1',
      reviewId: 'r1',
      review: 'Visit my shop',
    });
  });

  it('closes a report', async () => {
    const {runAsAdmin} = await setUpReport();
    const {reportId} = Object.fromEntries(await runAsAdmin('list-reports'));

    await runAsAdmin('close-report', reportId);

    expect(await runAsAdmin('list-reports')).toEqual([['No results.']]);
  });

  it.each([
    ['hide-review', true],
    ['unhide-review', false],
  ])('%s sets hidden to %s', async (command, hidden) => {
    const {context, runAsAdmin} = await setUpReport({hidden: !hidden});

    await runAsAdmin(command, 'r1');

    expect(await readDocuments(context.collections.reviews)).toMatchObject([{hidden}]);
  });

  it.each([
    [['suspend', 'p1', 'Complaints'], 'Verified', 'Suspended'],
    [['reinstate', 'p1'], 'Suspended', 'Verified'],
  ])('%j moves a provider from %s to %s', async (command, status, expectedStatus) => {
    const {context} = await setUpProvider({status});
    const runAsAdmin = await createAdminRunner(context);

    await runAsAdmin(...command);

    expect(await readProvider(context)).toMatchObject({status: expectedStatus});
  });
});

describe('support commands', () => {
  async function setUpThread(text) {
    const context = createTestContext();
    await insertUser(context, {id: 'u1'});
    await CALLABLES.sendSupportMessage(context, createCaller('u1'), {id: 'm1', text});
    context.clock.advanceBy(60_000);
    return createAdminRunner(context);
  }

  it("lists a thread without the control characters in the user's text", async () => {
    const runAsAdmin = await setUpThread('\u001b[2JAdd\nQom');

    expect(await runAsAdmin('list-threads')).toEqual([
      ['USER ID', 'STATE', 'UPDATED', 'NAME', 'LAST MESSAGE'],
      ['u1', 'unanswered', '2027-01-09 12:00', 'Maryam Sadeghi', 'Add Qom'],
    ]);
  });

  it('appends a reply to the thread', async () => {
    const runAsAdmin = await setUpThread('Add Qom');

    await runAsAdmin('reply', 'u1', 'It is planned');

    expect(await runAsAdmin('list-messages', 'u1')).toEqual([
      ['SENT', 'FROM', 'TEXT'],
      ['2027-01-09 12:00', 'user', 'Add Qom'],
      ['2027-01-09 12:01', 'support', 'It is planned'],
    ]);
  });
});

describe('catalogue commands', () => {
  it.each([
    [['publish-catalog'], ['karaj', 'tehran']],
    [['add-city', 'admin/city.example.json'], ['isfahan']],
  ])('%j publishes the cities %j', async (command, expectedIds) => {
    const context = createTestContext();
    const runAsAdmin = await createAdminRunner(context);

    await runAsAdmin(...command);

    expect((await readDocuments(context.collections.cities)).map(({id}) => id)).toEqual(
      expectedIds,
    );
  });

  it('prints how many providers rebuild-index repaired', async () => {
    const {context} = await setUpProvider();
    await context.collections.providers.doc('p1').update({displayName: 'Ali Karimi'});
    const runAsAdmin = await createAdminRunner(context);

    expect(await runAsAdmin('rebuild-index')).toEqual([
      ['Providers repaired in the listing index: 1.'],
    ]);
  });
});
