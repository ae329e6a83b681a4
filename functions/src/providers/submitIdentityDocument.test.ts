import {
  listRetainedFileKeys,
  readProvider,
  setUpPendingProvider,
  uploadImage,
} from '../../../test/support/providerFixtures';
import {readDocuments} from '../../../test/support/testContext';
import {submitIdentityDocument} from './submitIdentityDocument';

async function setUpSubmission(status = 'Rejected') {
  const {context, caller, input} = await setUpPendingProvider();
  await context.collections.providers
    .doc('p1')
    .update({status, statusReason: 'The image is blurred'});
  const fileKey = await uploadImage(context, caller, 'identity');
  const submitDocument = () => submitIdentityDocument(context, caller, {id: 'd2', fileKey});
  return {context, caller, photoKey: input.photoKey, fileKey, submitDocument};
}

describe('submitIdentityDocument', () => {
  it('returns a Rejected provider to PendingVerification', async () => {
    const {context, submitDocument} = await setUpSubmission();

    await submitDocument();

    expect(await readProvider(context)).toMatchObject({
      status: 'PendingVerification',
      statusReason: null,
    });
  });

  it('releases the image of the previous document', async () => {
    const {context, photoKey, fileKey, submitDocument} = await setUpSubmission();

    await submitDocument();

    expect(await listRetainedFileKeys(context)).toEqual([photoKey, fileKey]);
  });

  it('does not report success for another image under the same id', async () => {
    const {context, caller, submitDocument} = await setUpSubmission();
    await submitDocument();
    const fileKey = await uploadImage(context, caller, 'identity');

    const submission = submitIdentityDocument(context, caller, {id: 'd2', fileKey});

    await expect(submission).rejects.toMatchObject({code: 'invalidState'});
  });

  it('leaves only the new document when the same id is sent twice', async () => {
    const {context, submitDocument} = await setUpSubmission();
    await submitDocument();

    await submitDocument();

    expect(await readDocuments(context.collections.identityDocuments)).toMatchObject([
      {id: 'd2', status: 'Pending'},
    ]);
  });

  it.each(['PendingVerification', 'Verified', 'Suspended'])(
    'rejects a %s provider',
    async status => {
      const {submitDocument} = await setUpSubmission(status);

      await expect(submitDocument()).rejects.toMatchObject({code: 'invalidState'});
    },
  );
});
