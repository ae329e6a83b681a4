import {HOUR_MS} from '@havali/domain';
import {createGpsTaggedJpeg, postImage} from '../../../test/support/imageFixtures';
import {setUpPendingProvider, setUpUser, uploadImage} from '../../../test/support/providerFixtures';
import {readDocuments} from '../../../test/support/testContext';
import {completeUpload} from './completeUpload';
import {deleteUnusedUploads} from './deleteUnusedUploads';
import {deleteUserUploads} from './deleteUserUploads';
import {getUploads} from './uploads';

describe('deleteUserUploads', () => {
  it('deletes attached and unattached objects with their records', async () => {
    const {context, caller} = await setUpPendingProvider();
    await uploadImage(context, caller, 'portfolio');

    await deleteUserUploads(context, caller.userId);

    expect([...context.objectStorage.fileKeys]).toEqual([]);
    expect(await readDocuments(getUploads(context))).toEqual([]);
  });

  it("keeps another user's objects", async () => {
    const {context, caller} = await setUpUser();
    const fileKey = await uploadImage(context, caller, 'profile');

    await deleteUserUploads(context, 'other-user');

    expect([...context.objectStorage.fileKeys]).toEqual([fileKey]);
  });

  it('completes on a retry after a storage failure', async () => {
    const {context, caller} = await setUpUser();
    await uploadImage(context, caller, 'identity');
    jest.spyOn(context.objectStorage, 'deleteObject').mockRejectedValueOnce(new Error('Timeout'));
    await Promise.allSettled([deleteUserUploads(context, caller.userId)]);

    await deleteUserUploads(context, caller.userId);

    expect([...context.objectStorage.fileKeys]).toEqual([]);
  });

  it('deletes the published copies', async () => {
    const {context, caller} = await setUpPendingProvider();

    await deleteUserUploads(context, caller.userId);

    expect([...context.objectStorage.publicKeys]).toEqual([]);
  });

  it('lets the cleanup task delete a form that is posted again afterwards', async () => {
    const {context, caller} = await setUpUser();
    const content = await createGpsTaggedJpeg();
    const {fileKey, stagingKey} = await postImage(context, caller, 'identity', content);
    await completeUpload(context, caller, {fileKey});
    await deleteUserUploads(context, caller.userId);
    context.objectStorage.setObject('private', stagingKey, content, context.clock.now());
    context.clock.advanceBy(HOUR_MS);

    await deleteUnusedUploads(context);

    expect([...context.objectStorage.fileKeys]).toEqual([]);
  });
});
