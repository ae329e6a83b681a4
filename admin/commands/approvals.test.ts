import {createAdminRunner, runCommand} from '../../test/support/adminCommands';
import {
  createProfileFields,
  readProvider,
  setUpPendingProvider,
  setUpProvider,
  submitLicense,
  uploadImage,
} from '../../test/support/providerFixtures';
import {createTestContext, readDocuments} from '../../test/support/testContext';
import {CALLABLES} from '../../functions/src/registry';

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
    const [, [kind, id, fingerprint]] = await runAsAdmin('list-pending');

    await runAsAdmin('reject', kind, id, 'It has expired', '--fingerprint', fingerprint);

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
