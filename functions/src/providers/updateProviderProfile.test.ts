import {insertUser} from '../../../test/support/insertFixtures';
import {
  createProfileFields,
  listRetainedFileKeys,
  readProvider,
  setUpProvider,
  uploadImage,
} from '../../../test/support/providerFixtures';
import {TEST_START_TIME, createCaller, readDocuments} from '../../../test/support/testContext';
import {updateProviderProfile} from './updateProviderProfile';

const OMITTED_FIELDS = {displayName: undefined, photoKey: undefined, contactPhone: undefined};

async function setUpEditor(status = 'Verified') {
  const {context, caller} = await setUpProvider({status});
  const editProfile = fields => updateProviderProfile(context, caller, createProfileFields(fields));
  return {context, caller, editProfile};
}

describe('updateProviderProfile', () => {
  it('publishes an unreviewed field at once', async () => {
    const {context, editProfile} = await setUpEditor();

    const result = await editProfile({categoryIds: ['light-installation']});

    expect(result).toEqual({hasPendingChange: false});
    expect(await readProvider(context)).toMatchObject({
      categoryIds: ['light-installation'],
      groupIds: ['electrical'],
    });
  });

  it.each(['Verified', 'Suspended'])(
    'holds the new name, photo and number of a %s provider for approval',
    async status => {
      const {context, caller, editProfile} = await setUpEditor(status);
      const photoKey = await uploadImage(context, caller, 'profile');
      const fields = {displayName: 'Ali Karimi', photoKey, contactPhone: '09350001122'};

      await editProfile(fields);

      expect(await readProvider(context)).toMatchObject({
        displayName: 'Reza Ahmadi',
        photoKey: 'profile/fixture',
        contactPhone: '09123456789',
      });
      expect(await readDocuments(context.collections.profileChanges)).toMatchObject([
        {fields, status: 'Pending'},
      ]);
    },
  );

  it.each(['PendingVerification', 'Rejected'])(
    'applies the new name of a %s provider at once',
    async status => {
      const {context, editProfile} = await setUpEditor(status);

      await editProfile({displayName: 'Ali Karimi'});

      expect(await readProvider(context)).toMatchObject({displayName: 'Ali Karimi'});
    },
  );

  it.each(['PendingVerification', 'Rejected', 'Suspended'])(
    'keeps status %s when the input says Verified',
    async status => {
      const {context, editProfile} = await setUpEditor(status);

      await editProfile({status: 'Verified'});

      expect(await readProvider(context)).toMatchObject({status});
    },
  );

  it('withdraws the pending change when the live values are sent', async () => {
    const {context, editProfile} = await setUpEditor();
    await editProfile({displayName: 'Ali Karimi'});

    await editProfile({displayName: 'Reza Ahmadi'});

    expect(await readDocuments(context.collections.profileChanges)).toEqual([]);
  });

  it('keeps the createdAt of a pending change that is sent again', async () => {
    const {context, caller, editProfile} = await setUpEditor();
    const photoKey = await uploadImage(context, caller, 'profile');
    await editProfile({photoKey});
    context.clock.advanceBy(1000);

    await editProfile({photoKey});

    expect(await readDocuments(context.collections.profileChanges)).toMatchObject([
      {createdAt: TEST_START_TIME},
    ]);
  });

  it('returns a rejected change to Pending when it is sent again', async () => {
    const {context, editProfile} = await setUpEditor();
    await editProfile({displayName: 'Ali Karimi'});
    await context.collections.profileChanges.doc('p1').update({status: 'Rejected'});

    await editProfile({displayName: 'Ali Karimi'});

    expect(await readDocuments(context.collections.profileChanges)).toMatchObject([
      {status: 'Pending'},
    ]);
  });

  it.each([
    ['Pending', true],
    ['Rejected', false],
  ])('keeps a %s change when the reviewed fields are omitted', async (status, hasPendingChange) => {
    const {context, editProfile} = await setUpEditor();
    await editProfile({displayName: 'Ali Karimi'});
    await context.collections.profileChanges.doc('p1').update({status});

    const result = await editProfile(OMITTED_FIELDS);

    expect(result).toEqual({hasPendingChange});
    expect(await readDocuments(context.collections.profileChanges)).toMatchObject([
      {status, fields: {displayName: 'Ali Karimi'}},
    ]);
  });

  it('leaves an omitted, rejected name out of a new change', async () => {
    const {context, editProfile} = await setUpEditor();
    await editProfile({displayName: 'Ali Karimi'});
    await context.collections.profileChanges.doc('p1').update({status: 'Rejected'});

    await editProfile({...OMITTED_FIELDS, contactPhone: '09350001122'});

    const [{fields}] = await readDocuments(context.collections.profileChanges);
    expect(fields).toEqual({contactPhone: '09350001122'});
  });

  it('releases a replaced live photo', async () => {
    const {context, caller, editProfile} = await setUpEditor('PendingVerification');
    const photoKey = await uploadImage(context, caller, 'profile');

    await editProfile({photoKey});

    expect(await listRetainedFileKeys(context)).toEqual([photoKey]);
  });

  it('releases a replaced pending photo', async () => {
    const {context, caller, editProfile} = await setUpEditor();
    await editProfile({photoKey: await uploadImage(context, caller, 'profile')});
    const photoKey = await uploadImage(context, caller, 'profile');

    await editProfile({photoKey});

    expect(await listRetainedFileKeys(context)).toEqual(['profile/fixture', photoKey]);
  });

  it('rejects a photoKey that the caller did not upload', async () => {
    const {editProfile} = await setUpEditor();

    await expect(editProfile({photoKey: 'profile/other'})).rejects.toMatchObject({
      code: 'invalidFileKey',
    });
  });

  it('rejects a caller without a provider profile', async () => {
    const {context} = await setUpEditor();
    const caller = createCaller((await insertUser(context)).id);

    await expect(
      updateProviderProfile(context, caller, createProfileFields()),
    ).rejects.toMatchObject({code: 'forbidden'});
  });
});
