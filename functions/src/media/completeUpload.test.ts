import {insertUser} from '../../../test/support/insertFixtures';
import {listRetainedFileKeys, setUpUser} from '../../../test/support/providerFixtures';
import {createCaller} from '../../../test/support/testContext';
import {completeUpload} from './completeUpload';
import {createUpload} from './createUpload';
import {deleteUserUploads} from './deleteUserUploads';

async function setUpPostedForm() {
  const {context, caller} = await setUpUser();
  const {fileKey, form} = await createUpload(context, caller, {kind: 'profile'});
  context.objectStorage.fileKeys.add(form.fields.key);
  return {context, caller, fileKey, form};
}

it('moves the posted image to its file key', async () => {
  const {context, caller, fileKey} = await setUpPostedForm();

  await completeUpload(context, caller, {fileKey});

  expect([...context.objectStorage.fileKeys]).toEqual([fileKey]);
});

it('does not replace the image when its form is posted again', async () => {
  const {context, caller, fileKey, form} = await setUpPostedForm();
  await completeUpload(context, caller, {fileKey});
  context.objectStorage.fileKeys.add(form.fields.key);
  const copyObject = jest.spyOn(context.objectStorage, 'copyObject');

  await completeUpload(context, caller, {fileKey});

  expect(copyObject).not.toHaveBeenCalled();
});

it('rejects a key for which nothing was posted', async () => {
  const {context, caller, fileKey} = await setUpPostedForm();
  context.objectStorage.fileKeys.clear();

  await expect(completeUpload(context, caller, {fileKey})).rejects.toMatchObject({
    code: 'invalidFileKey',
  });
});

it('rejects the key of another user', async () => {
  const {context, fileKey} = await setUpPostedForm();
  const otherCaller = createCaller((await insertUser(context)).id);

  await expect(completeUpload(context, otherCaller, {fileKey})).rejects.toMatchObject({
    code: 'notFound',
  });
});

describe('an image that was posted but never completed', () => {
  it('is deleted by the cleanup task', async () => {
    const {context} = await setUpPostedForm();

    expect(await listRetainedFileKeys(context)).toEqual([]);
  });

  it('is deleted with the account', async () => {
    const {context, caller} = await setUpPostedForm();

    await deleteUserUploads(context, caller.userId);

    expect([...context.objectStorage.fileKeys]).toEqual([]);
  });
});
