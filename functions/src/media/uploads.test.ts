import {DAY_MS, HOUR_MS} from '@havali/domain';
import {insertUser} from '../../../test/support/insertFixtures';
import {
  listRetainedFileKeys,
  setUpPendingProvider,
  uploadImage,
} from '../../../test/support/providerFixtures';
import {
  GUEST_CALLER,
  createCaller,
  createTestContext,
  readDocuments,
} from '../../../test/support/testContext';
import {createOwnImageUrl} from './createOwnImageUrl';
import {createUpload} from './createUpload';
import {deleteUnusedUploads} from './deleteUnusedUploads';
import {deleteUserUploads} from './deleteUserUploads';
import {getUploads} from './uploads';

async function setUpUser() {
  const context = createTestContext();
  return {context, caller: createCaller((await insertUser(context)).id)};
}

describe('createUpload', () => {
  it('returns a random key of the requested kind, and a form for its staging key', async () => {
    const {context, caller} = await setUpUser();

    const {fileKey, form} = await createUpload(context, caller, {kind: 'license'});

    expect(fileKey).toMatch(/^license\/[\w-]{16}$/);
    expect(form.fields.key).toMatch(/^staging\/license-[\w-]{16}$/);
  });

  it('rejects the 201st upload of a day', async () => {
    const {context, caller} = await setUpUser();
    await createUpload(context, caller, {kind: 'profile'});
    const [counter] = await context.firestore.collection('rateLimits').listDocuments();
    await counter.update({count: 200});

    await expect(createUpload(context, caller, {kind: 'profile'})).rejects.toMatchObject({
      code: 'rateLimited',
    });
  });
});

describe.each(['identity', 'license'])('createOwnImageUrl for kind %s', kind => {
  it('returns a signed URL to the owner', async () => {
    const {context, caller} = await setUpUser();
    const fileKey = await uploadImage(context, caller, kind);

    expect(await createOwnImageUrl(context, caller, {fileKey})).toEqual({
      url: `fake://${fileKey}?signed`,
    });
  });

  it.each([
    ['another user', createCaller('other-user'), 'notFound'],
    ['a guest', GUEST_CALLER, 'signInRequired'],
  ])('rejects %s', async (_description, otherCaller, code) => {
    const {context, caller} = await setUpUser();
    await insertUser(context, {id: 'other-user'});
    const fileKey = await uploadImage(context, caller, kind);

    await expect(createOwnImageUrl(context, otherCaller, {fileKey})).rejects.toMatchObject({code});
  });
});

describe('deleteUnusedUploads', () => {
  it.each([
    [1, 6],
    [0, 7],
  ])('leaves %i of one unattached upload after %i days', async (expectedCount, dayCount) => {
    const {context, caller} = await setUpUser();
    await uploadImage(context, caller, 'identity');
    context.clock.advanceBy(dayCount * DAY_MS);

    await deleteUnusedUploads.run(context);

    expect(context.objectStorage.fileKeys.size).toBe(expectedCount);
    expect(await readDocuments(getUploads(context))).toHaveLength(expectedCount);
  });

  it('keeps attached uploads', async () => {
    const {context, input} = await setUpPendingProvider();

    expect(await listRetainedFileKeys(context)).toEqual([input.photoKey, input.identityFileKey]);
  });
});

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

  it('lets the cleanup job delete an unfinished transfer after one hour', async () => {
    const {context, caller} = await setUpUser();
    const {form} = await createUpload(context, caller, {kind: 'identity'});
    await deleteUserUploads(context, caller.userId);
    context.objectStorage.fileKeys.add(form.fields.key);
    context.clock.advanceBy(HOUR_MS);

    await deleteUnusedUploads.run(context);

    expect([...context.objectStorage.fileKeys]).toEqual([]);
  });
});
