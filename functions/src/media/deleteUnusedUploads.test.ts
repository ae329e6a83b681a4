import {DAY_MS, MINUTE_MS} from '@havali/domain';
import {Query} from 'firebase-admin/firestore';
import {postImage} from '../../../test/support/imageFixtures';
import {
  listRetainedFileKeys,
  setUpPendingProvider,
  setUpUser,
  uploadImage,
} from '../../../test/support/providerFixtures';
import {readDocuments} from '../../../test/support/testContext';
import {deleteUnusedUploads} from './deleteUnusedUploads';
import {attachUpload, getUploads} from './uploads';

jest.mock('firebase-functions/logger');

afterEach(() => jest.restoreAllMocks());

describe('deleteUnusedUploads', () => {
  it.each([
    [1, 6],
    [0, 7],
  ])('leaves %i of one unattached upload after %i days', async (expectedCount, dayCount) => {
    const {context, caller} = await setUpUser();
    await uploadImage(context, caller, 'identity');
    context.clock.advanceBy(dayCount * DAY_MS);

    await deleteUnusedUploads(context);

    expect(context.objectStorage.fileKeys.size).toBe(expectedCount);
    expect(await readDocuments(getUploads(context))).toHaveLength(expectedCount);
  });

  it('keeps an image that was posted 59 minutes ago', async () => {
    const {context, caller} = await setUpUser();
    const {stagingKey} = await postImage(context, caller, 'identity', Buffer.from('image'));
    context.clock.advanceBy(59 * MINUTE_MS);

    await deleteUnusedUploads(context);

    expect([...context.objectStorage.fileKeys]).toEqual([stagingKey]);
  });

  it('keeps attached uploads', async () => {
    const {context, input} = await setUpPendingProvider();

    expect(await listRetainedFileKeys(context)).toEqual([input.photoKey, input.identityFileKey]);
  });

  it('keeps an expired upload that is attached after the query has read it', async () => {
    const {context, caller} = await setUpUser();
    const fileKey = await uploadImage(context, caller, 'identity');
    context.clock.advanceBy(7 * DAY_MS);
    const stalePage = await getUploads(context).get();
    await context.firestore.runTransaction(transaction =>
      attachUpload(context, transaction, fileKey),
    );
    jest.spyOn(Query.prototype, 'get').mockResolvedValueOnce(stalePage);

    await deleteUnusedUploads(context);

    expect([...context.objectStorage.fileKeys]).toEqual([fileKey]);
  });
});
