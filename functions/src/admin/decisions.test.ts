import {insertFollowUp, readFollowUp} from '../../../test/support/followUpContext';
import {insertAdminCaller} from '../../../test/support/insertFixtures';
import {readListedNames} from '../../../test/support/listingIndex';
import {
  createProfileFields,
  listRetainedFileKeys,
  readProvider,
  setUpPendingProvider,
  setUpProvider,
  submitLicense,
  uploadImage,
} from '../../../test/support/providerFixtures';
import {readDocuments, readNotificationKinds} from '../../../test/support/testContext';
import {getAuditLog} from '../core/auditLog';
import {submitIdentityDocument} from '../providers/submitIdentityDocument';
import {updateProviderProfile} from '../providers/updateProviderProfile';
import {decideIdentityDocument, decideLicense, decideProfileChange} from './decisions';
import {listPendingApprovals} from './listPendingApprovals';

const APPROVAL = {status: 'Approved'};
const REJECTION = {status: 'Rejected', reason: 'The image is blurred'};

/** Lists the only pending submission as an admin, and returns a function that decides it. */
async function prepareDecision({context, caller}, runCallable) {
  const admin = await insertAdminCaller(context);
  const [{id, fingerprint}] = await listPendingApprovals(context, admin, {});
  const submitDecision = decision => runCallable(context, admin, {id, fingerprint, decision});
  return {context, caller, admin, submitDecision};
}

async function setUpIdentityDecision() {
  return prepareDecision(await setUpPendingProvider(), decideIdentityDocument);
}

async function setUpLicenseDecision() {
  const {context, caller} = await setUpProvider();
  await submitLicense(context, caller, 'l1');
  return prepareDecision({context, caller}, decideLicense);
}

async function setUpProfileChangeDecision() {
  const {context, caller} = await setUpProvider();
  const photoKey = await uploadImage(context, caller, 'profile');
  await updateProviderProfile(
    context,
    caller,
    createProfileFields({displayName: 'Ali Karimi', photoKey, contactPhone: '09350001122'}),
  );
  return {photoKey, ...(await prepareDecision({context, caller}, decideProfileChange))};
}

describe.each([
  ['decideIdentityDocument', 'identity', setUpIdentityDecision],
  ['decideLicense', 'license', setUpLicenseDecision],
  ['decideProfileChange', 'profileChange', setUpProfileChangeDecision],
])('%s', (action, kind, setUpDecision) => {
  it.each([APPROVAL, REJECTION])('notifies the provider of status $status', async decision => {
    const {context, caller, submitDecision} = await setUpDecision();

    await submitDecision(decision);

    expect(await readNotificationKinds(context, caller.userId)).toEqual([
      `${kind}${decision.status}`,
    ]);
  });

  it('writes an audit entry', async () => {
    const {context, caller, admin, submitDecision} = await setUpDecision();

    await submitDecision(APPROVAL);

    expect(await readDocuments(getAuditLog(context).where('action', '==', action))).toMatchObject([
      {
        adminId: admin.userId,
        subjectUserId: caller.userId,
        details: {providerId: 'p1', status: 'Approved'},
      },
    ]);
  });

  it('rejects a second decision', async () => {
    const {submitDecision} = await setUpDecision();
    await submitDecision(REJECTION);

    await expect(submitDecision(APPROVAL)).rejects.toMatchObject({code: 'invalidState'});
  });
});

describe('fingerprints', () => {
  it.each([
    ['decideIdentityDocument', setUpIdentityDecision],
    ['decideProfileChange', setUpProfileChangeDecision],
  ])('%s rejects an approval after the provider edits the name', async (_name, setUpDecision) => {
    const {context, caller, submitDecision} = await setUpDecision();
    const {photoKey} = await readProvider(context);
    await updateProviderProfile(
      context,
      caller,
      createProfileFields({displayName: 'Omid Rahimi', photoKey}),
    );

    await expect(submitDecision(APPROVAL)).rejects.toMatchObject({code: 'staleRevision'});
  });
});

describe('decideIdentityDocument', () => {
  it('makes an approved provider Verified and searchable', async () => {
    const {context, submitDecision} = await setUpIdentityDecision();

    await submitDecision(APPROVAL);

    expect(await readProvider(context)).toMatchObject({status: 'Verified'});
    expect(await readListedNames(context)).toEqual(['Reza Ahmadi']);
  });

  it('stores the reason of a rejection on the provider and the document', async () => {
    const {context, submitDecision} = await setUpIdentityDecision();

    await submitDecision(REJECTION);

    expect(await readProvider(context)).toMatchObject({
      status: 'Rejected',
      statusReason: 'The image is blurred',
    });
    expect(await readDocuments(context.collections.identityDocuments)).toMatchObject([
      {status: 'Rejected', rejectReason: 'The image is blurred'},
    ]);
  });

  it('rejects an approval of an image that was submitted after the listing', async () => {
    const {context, caller, submitDecision} = await setUpIdentityDecision();
    await submitDecision(REJECTION);
    const [{id}] = await readDocuments(context.collections.identityDocuments);
    const fileKey = await uploadImage(context, caller, 'identity');
    await submitIdentityDocument(context, caller, {id, fileKey});

    await expect(submitDecision(APPROVAL)).rejects.toMatchObject({code: 'staleRevision'});
  });

  it('requires a reason for a rejection', async () => {
    const {submitDecision} = await setUpIdentityDecision();

    await expect(submitDecision({status: 'Rejected', reason: ' '})).rejects.toMatchObject({
      code: 'invalidInput',
    });
  });

  it("rejects an approval after the account's deletion has started", async () => {
    const {context, caller, submitDecision} = await setUpIdentityDecision();
    await context.collections.users.doc(caller.userId).delete();

    await expect(submitDecision(APPROVAL)).rejects.toMatchObject({code: 'notFound'});
  });
});

describe('decideLicense', () => {
  it('marks the public summary Approved', async () => {
    const {context, submitDecision} = await setUpLicenseDecision();

    await submitDecision(APPROVAL);

    expect((await readProvider(context)).licenses).toEqual([
      {id: 'l1', type: 'other', title: 'Gas fitting', status: 'Approved'},
    ]);
  });

  it('keeps a rejection out of the public profile', async () => {
    const {context, submitDecision} = await setUpLicenseDecision();

    await submitDecision(REJECTION);

    expect((await readProvider(context)).licenses).toEqual([]);
    expect(await readDocuments(context.collections.licenses)).toMatchObject([
      {status: 'Rejected', rejectReason: 'The image is blurred'},
    ]);
  });
});

describe('decideProfileChange', () => {
  it.each([
    ['Ali Karimi', APPROVAL],
    ['Reza Ahmadi', REJECTION],
  ])('lists %s after the decision %j', async (expectedName, decision) => {
    const {context, submitDecision} = await setUpProfileChangeDecision();

    await submitDecision(decision);

    expect(await readListedNames(context)).toEqual([expectedName]);
  });

  it('leaves a Done follow-up unchanged', async () => {
    const {context, submitDecision} = await setUpProfileChangeDecision();
    await insertFollowUp(context, {providerId: 'p1', state: 'Done'});
    const expectedFollowUp = await readFollowUp(context);

    await submitDecision(APPROVAL);

    expect(await readFollowUp(context)).toEqual(expectedFollowUp);
  });

  it.each(['Pending', 'Confirmed'])('copies the approved values to a %s follow-up', async state => {
    const {context, photoKey, submitDecision} = await setUpProfileChangeDecision();
    await insertFollowUp(context, {providerId: 'p1', state});

    await submitDecision(APPROVAL);

    expect(await readFollowUp(context)).toMatchObject({
      providerName: 'Ali Karimi',
      providerPhone: '09350001122',
      providerPhotoKey: photoKey,
    });
  });

  it.each([
    ['p1', REJECTION],
    ['p2', APPROVAL],
  ])('leaves a follow-up of %s unchanged after the decision %j', async (providerId, decision) => {
    const {context, submitDecision} = await setUpProfileChangeDecision();
    const followUp = await insertFollowUp(context, {providerId});

    await submitDecision(decision);

    expect(await readFollowUp(context)).toEqual(followUp);
  });

  it('removes an approved change from the pending approvals', async () => {
    const {context, admin, submitDecision} = await setUpProfileChangeDecision();

    await submitDecision(APPROVAL);

    expect(await listPendingApprovals(context, admin, {})).toEqual([]);
  });

  it('releases the previous photo on approval', async () => {
    const {context, photoKey, submitDecision} = await setUpProfileChangeDecision();

    await submitDecision(APPROVAL);

    expect(await listRetainedFileKeys(context)).toEqual([photoKey]);
  });
});
