import {insertAdminCaller} from '../../../test/support/insertFixtures';
import {
  createProfileFields,
  listRetainedFileKeys,
  setUpProvider,
  uploadImage,
} from '../../../test/support/providerFixtures';
import {TEST_START_TIME, readDocuments} from '../../../test/support/testContext';
import {decideProfileChange} from '../admin/decisions';
import {listPendingApprovals} from '../admin/listPendingApprovals';
import {updateProviderProfile} from './updateProviderProfile';
import {withdrawProfileChange} from './withdrawProfileChange';

const INPUT = {createdAt: TEST_START_TIME};

async function setUpPendingPhoto() {
  const {context, caller} = await setUpProvider();
  const photoKey = await uploadImage(context, caller, 'profile');
  await updateProviderProfile(context, caller, createProfileFields({photoKey}));
  return {context, caller, photoKey};
}

it('deletes the change', async () => {
  const {context, caller} = await setUpPendingPhoto();

  await withdrawProfileChange(context, caller, INPUT);

  expect(await readDocuments(context.collections.profileChanges)).toEqual([]);
});

it("releases the change's photo", async () => {
  const {context, caller, photoKey} = await setUpPendingPhoto();

  await withdrawProfileChange(context, caller, INPUT);

  expect(await listRetainedFileKeys(context)).not.toContain(photoKey);
});

it('keeps the photo of a change that an admin has just approved', async () => {
  const {context, caller, photoKey} = await setUpPendingPhoto();
  const admin = await insertAdminCaller(context);
  const [{id, fingerprint}] = await listPendingApprovals(context, admin, {});
  await decideProfileChange(context, admin, {id, fingerprint, decision: {status: 'Approved'}});

  await withdrawProfileChange(context, caller, INPUT);

  expect(await listRetainedFileKeys(context)).toContain(photoKey);
});

it('keeps a later change from another phone', async () => {
  const {context, caller} = await setUpPendingPhoto();
  context.clock.advanceBy(1000);
  await updateProviderProfile(context, caller, createProfileFields({displayName: 'Ali Karimi'}));

  await withdrawProfileChange(context, caller, INPUT);

  expect(await readDocuments(context.collections.profileChanges)).toMatchObject([
    {fields: {displayName: 'Ali Karimi'}},
  ]);
});
