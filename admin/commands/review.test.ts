import {CALLABLES} from '../../functions/src/registry';
import {
  ADMIN_PHONE,
  createAdminRunner,
  createFakeTerminal,
  runInTerminal,
} from '../../test/support/adminCommands';
import {
  createProfileFields,
  readProvider,
  setUpPendingProvider,
  submitLicense,
} from '../../test/support/providerFixtures';

async function runReview(context, inputs) {
  await createAdminRunner(context);
  const terminal = createFakeTerminal([...inputs]);
  await runInTerminal(context, terminal, '--as', ADMIN_PHONE, 'review');
  return terminal;
}

it.each([
  [['a'], 'Verified', null],
  [['ش'], 'Verified', null],
  [['x', '9', 'A'], 'Verified', null],
  [['۲'], 'Rejected', 'The name on your page does not match the document.'],
  [['r', '', 'r', 'Send both sides'], 'Rejected', 'Send both sides'],
  [['s'], 'PendingVerification', null],
  [['q'], 'PendingVerification', null],
])('after the inputs %j, the provider is %s', async (inputs, status, statusReason) => {
  const {context} = await setUpPendingProvider();

  await runReview(context, inputs);

  expect(await readProvider(context)).toMatchObject({status, statusReason});
});

it("sends a preset reason in the provider's language", async () => {
  const {context, caller} = await setUpPendingProvider();
  await context.collections.users.doc(caller.userId).update({language: 'fa'});

  await runReview(context, ['2']);

  expect((await readProvider(context)).statusReason).toBe('نام صفحه با نام روی مدرک یکی نیست.');
});

it('opens the photo and then the document', async () => {
  const {context, input} = await setUpPendingProvider();

  const {openedUrls} = await runReview(context, ['s']);

  expect(openedUrls).toEqual([
    `fake://${input.photoKey}?signed`,
    `fake://${input.identityFileKey}?signed`,
  ]);
});

it('shows an identity before an older license, with the progress', async () => {
  const {context, caller} = await setUpPendingProvider();
  await submitLicense(context, caller, 'l1');
  await context.collections.licenses.doc('l1').update({createdAt: 1});

  const {lines} = await runReview(context, ['a', '3']);

  expect(lines.filter(line => /^(\[|Approved \d)/.test(line))).toEqual([
    '[1/2] identity: Reza Ahmadi',
    '[2/2] license: Reza Ahmadi',
    'Approved 1, rejected 1, skipped 0.',
  ]);
});

it('does not approve a name that was edited while the submission was shown', async () => {
  const {context, caller, input} = await setUpPendingProvider();
  async function editAndApprove() {
    const fields = createProfileFields({photoKey: input.photoKey, displayName: 'Another Name'});
    await CALLABLES.updateProviderProfile(context, caller, fields);
    return 'a';
  }

  await runReview(context, [editAndApprove]);

  expect((await readProvider(context)).status).toBe('PendingVerification');
});
