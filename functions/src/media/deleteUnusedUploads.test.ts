import {DAY_MS} from '@havali/domain';
import {
  listRetainedFileKeys,
  setUpPendingProvider,
  setUpUser,
  uploadImage,
} from '../../../test/support/providerFixtures';
import {readDocuments} from '../../../test/support/testContext';
import {deleteUnusedUploads} from './deleteUnusedUploads';
import {getUploads} from './uploads';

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

  it('keeps attached uploads', async () => {
    const {context, input} = await setUpPendingProvider();

    expect(await listRetainedFileKeys(context)).toEqual([input.photoKey, input.identityFileKey]);
  });
});
