import {createGpsTaggedJpeg, createImage, postImage} from '../../../test/support/imageFixtures';
import {insertUser} from '../../../test/support/insertFixtures';
import {listRetainedFileKeys, setUpUser} from '../../../test/support/providerFixtures';
import {exhaustRateLimit} from '../../../test/support/rateLimits';
import {createCaller, readDocuments} from '../../../test/support/testContext';
import {deleteAccount} from '../deletion/deleteAccount';
import {PROCESSING_RATE_LIMIT, completeUpload} from './completeUpload';
import {deleteUserUploads} from './deleteUserUploads';

async function setUpPostedForm(content?: Buffer) {
  const {context, caller} = await setUpUser();
  const keys = await postImage(
    context,
    caller,
    'profile',
    content ?? (await createGpsTaggedJpeg()),
  );
  return {context, caller, ...keys};
}

it('replaces the posted image with its processed sizes', async () => {
  const {context, caller, fileKey} = await setUpPostedForm();

  await completeUpload(context, caller, {fileKey});

  expect([...context.objectStorage.fileKeys]).toEqual([
    `${fileKey}.180x180.webp`,
    `${fileKey}.360x360.webp`,
    fileKey,
  ]);
});

it('publishes nothing', async () => {
  const {context, caller, fileKey} = await setUpPostedForm();

  await completeUpload(context, caller, {fileKey});

  expect([...context.objectStorage.publicKeys]).toEqual([]);
});

it('rejects a file that is not an image', async () => {
  const {context, caller, fileKey} = await setUpPostedForm(Buffer.from('<html>'));

  await expect(completeUpload(context, caller, {fileKey})).rejects.toMatchObject({
    code: 'invalidImage',
  });
});

it('does not replace the image when its form is posted again', async () => {
  const {context, caller, fileKey, stagingKey} = await setUpPostedForm();
  await completeUpload(context, caller, {fileKey});
  const expectedContent = await context.objectStorage.readObject('private', fileKey);
  context.objectStorage.setObject('private', stagingKey, await createImage(9, 9).jpeg().toBuffer());

  await completeUpload(context, caller, {fileKey});

  expect(await context.objectStorage.readObject('private', fileKey)).toEqual(expectedContent);
});

it('stores nothing when the account is deleted during processing', async () => {
  const {context, caller, fileKey} = await setUpPostedForm();
  jest.spyOn(context.objectStorage, 'readObject').mockImplementationOnce(async () => {
    await deleteAccount(context, caller, {});
    return createGpsTaggedJpeg();
  });

  await Promise.allSettled([completeUpload(context, caller, {fileKey})]);

  expect([...context.objectStorage.fileKeys]).toEqual([]);
});

it('rejects a key for which nothing was posted', async () => {
  const {context, caller, fileKey} = await setUpPostedForm();
  context.objectStorage.fileKeys.clear();

  await expect(completeUpload(context, caller, {fileKey})).rejects.toMatchObject({
    code: 'invalidFileKey',
  });
});

it('processes no image above the daily limit', async () => {
  const {context, caller, fileKey} = await setUpPostedForm();
  const [{phone}] = await readDocuments(context.collections.users);
  await exhaustRateLimit(context, PROCESSING_RATE_LIMIT, phone);

  await expect(completeUpload(context, caller, {fileKey})).rejects.toMatchObject({
    code: 'rateLimited',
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
