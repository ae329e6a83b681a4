import {MINUTE_MS} from '@havali/domain';
import {findOrCreateUser} from '../../functions/src/accounts/phoneAccounts';
import {writeCatalog} from '../../functions/src/admin/writeCatalog';
import {getPageSettingsReference, readPageSettings} from '../../functions/src/pages/pageSettings';
import {SCHEDULED_TASKS} from '../../functions/src/registry';
import {runScheduledTask} from '../../functions/src/system/taskRuns';
import {createFakeTerminal, runCommand, runInTerminal} from '../../test/support/adminCommands';
import {startLoopbackServer} from '../../test/support/loopbackServer';
import {createTestContext} from '../../test/support/testContext';

const PHONE = '09123456789';

afterEach(() => jest.restoreAllMocks());

/** Stands in for the pages function, and for an S3 server on which `public-*` buckets are public. */
function handleRequest(request, response) {
  const isPublicPath = /^\/(public-|privacy)/.test(request.url);
  const statusByMethod = {GET: isPublicPath ? 200 : 403, PUT: 200, DELETE: 204};
  request.resume().on('end', () => {
    response
      .writeHead(statusByMethod[request.method], {ETag: '"1"'})
      .end(isPublicPath ? 'prepare-bucket' : '');
  });
}

async function setUpDeployment() {
  const context = createTestContext();
  const url = await startLoopbackServer(handleRequest);
  jest.replaceProperty(process, 'env', {
    ...process.env,
    HASH_SECRET: 'test-secret',
    SMS_GATEWAY_URL: url,
    SMS_GATEWAY_API_KEY: 'api-key',
    S3_ENDPOINT: url,
    S3_REGION: 'us-east-1',
    S3_BUCKET: 'public-photos',
    S3_PRIVATE_BUCKET: 'documents',
    S3_ACCESS_KEY: 'access-key',
    S3_SECRET_KEY: 'secret-key',
  });
  await writeCatalog(context);
  await runCommand(context, 'migrate');
  await findOrCreateUser(context, {phone: PHONE, displayName: null, language: 'fa'});
  await getPageSettingsReference(context).set({url});
  for (const [name, task] of Object.entries(SCHEDULED_TASKS)) {
    await runScheduledTask(context, name, task);
  }
  return context;
}

describe('check-deployment', () => {
  it('passes on a complete deployment', async () => {
    const lines = await runCommand(await setUpDeployment(), 'check-deployment');

    expect(lines.at(-1)).toEqual(['Every check passed.']);
  });

  it('sends one SMS to the given number', async () => {
    const context = await setUpDeployment();

    await runCommand(context, 'check-deployment', '۰۹۱۲ ۳۴۵ ۶۷۸۹');

    expect(context.smsSender.messages).toMatchObject([{phone: PHONE, templateName: 'signInCode'}]);
  });

  it.each([
    ['Configuration', 'Export', () => delete process.env.SMS_GATEWAY_URL],
    ['Hash secret', 'HASH_SECRET', context => (context.getHashSecret = () => 'another-secret')],
    ['Catalogue', 'publish-catalog', ({firestore}) => firestore.doc('cities/karaj').delete()],
    ['Stored format', 'migrate', ({firestore}) => firestore.doc('system/migration').delete()],
    ['Buckets', 'prepare-bucket', () => (process.env.S3_BUCKET = 'photos')],
    ['Buckets', 'S3_', () => (process.env.S3_PRIVATE_BUCKET = 'public-documents')],
    ['Public pages', 'publish-pages', ({firestore}) => firestore.doc('system/pages').delete()],
    [
      'Task resumeDeletions',
      'functions:log',
      ({firestore}) =>
        firestore.doc('system/taskRuns').update('resumeDeletions.isSuccessful', false),
    ],
    [
      'Task resumeDeletions',
      'Cloud Scheduler',
      ({firestore, clock}) =>
        firestore
          .doc('system/taskRuns')
          .update('resumeDeletions.finishedAt', clock.now() - 16 * MINUTE_MS),
    ],
    ['SMS gateway', 'SMS_GATEWAY_', ({smsSender}) => smsSender.failingPhones.add(PHONE)],
  ])('fails the check %s with a fix that names %s', async (name, expectedFix, breakDeployment) => {
    const context = await setUpDeployment();
    await breakDeployment(context);
    const terminal = createFakeTerminal();

    await expect(runInTerminal(context, terminal, 'check-deployment', PHONE)).rejects.toThrow(
      /^1 of/,
    );

    expect(terminal.lines.join('\n')).toMatch(
      new RegExp(`FAIL  ${name} .*\n +Fix: .*${expectedFix}`),
    );
  });
});

it('publish-pages stores the example file', async () => {
  const context = createTestContext();

  await runCommand(context, 'publish-pages', 'admin/pages.example.json');

  expect(await readPageSettings(context)).toMatchObject({
    url: 'https://havali.example.com',
    supportEmail: 'support@example.com',
  });
});
