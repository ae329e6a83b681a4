import {insertAdminCaller} from '../../../test/support/insertFixtures';
import {
  createProfileFields,
  setUpPendingProvider,
  setUpProvider,
  submitLicense,
  uploadImage,
} from '../../../test/support/providerFixtures';
import {
  OWNER_CALLER,
  callSubmitReview,
  createReviewContext,
  insertAuthor,
  submitReviewAsNewAuthor,
} from '../../../test/support/reviews';
import {readDocuments} from '../../../test/support/testContext';
import {decideIdentityDocument, decideLicense, decideProfileChange} from '../admin/decisions';
import {listPendingApprovals} from '../admin/listPendingApprovals';
import {suspendProvider} from '../admin/suspension';
import {removeContent} from '../moderation/removeContent';
import {setReviewHidden} from '../moderation/setReviewHidden';
import {getNotifications} from '../notifications/collection';
import {deleteLicense} from './licenses';
import {submitIdentityDocument} from './submitIdentityDocument';
import {updateProviderProfile} from './updateProviderProfile';
import {withdrawProfileChange} from './withdrawProfileChange';

const APPROVAL = {status: 'Approved'};
const REJECTION = {status: 'Rejected', reason: 'The image is blurred'};

/** Decides the only pending submission, and returns the admin. */
async function decideSubmission(context, runCallable, decision) {
  const admin = await insertAdminCaller(context);
  const [{id, fingerprint}] = await listPendingApprovals(context, admin, {});
  await runCallable(context, admin, {id, fingerprint, decision});
  return admin;
}

async function readUndeliveredKinds(context, {userId}) {
  const notifications = await readDocuments(
    getNotifications(context.firestore).where('recipientId', '==', userId),
  );
  return notifications
    .filter(({isAcknowledged, smsDueAt}) => !isAcknowledged || smsDueAt !== null)
    .map(({kind}) => kind);
}

describe('an undelivered identity decision', () => {
  it('is withdrawn by a new document', async () => {
    const {context, caller} = await setUpPendingProvider();
    await decideSubmission(context, decideIdentityDocument, REJECTION);
    const fileKey = await uploadImage(context, caller, 'identity');

    await submitIdentityDocument(context, caller, {id: 'd2', fileKey});

    expect(await readUndeliveredKinds(context, caller)).toEqual([]);
  });

  it('is withdrawn by a suspension', async () => {
    const {context, caller} = await setUpPendingProvider();
    const admin = await decideSubmission(context, decideIdentityDocument, APPROVAL);

    await suspendProvider(context, admin, {providerId: 'p1', reason: 'Repeated complaints'});

    expect(await readUndeliveredKinds(context, caller)).toEqual(['providerSuspended']);
  });
});

describe('an undelivered profile change decision', () => {
  const FIELDS = createProfileFields({displayName: 'Ahmadi Plumbing'});

  async function setUpDecidedChange(decision) {
    const {context, caller} = await setUpProvider();
    await updateProviderProfile(context, caller, FIELDS);
    return {context, caller, admin: await decideSubmission(context, decideProfileChange, decision)};
  }

  it.each([APPROVAL, REJECTION])('that is $status is withdrawn by a new change', async decision => {
    const {context, caller} = await setUpDecidedChange(decision);

    await updateProviderProfile(context, caller, {...FIELDS, displayName: 'Reza the Plumber'});

    expect(await readUndeliveredKinds(context, caller)).toEqual([]);
  });

  it('stays after a repeated request for the approved values', async () => {
    const {context, caller} = await setUpDecidedChange(APPROVAL);

    await updateProviderProfile(context, caller, FIELDS);

    expect(await readUndeliveredKinds(context, caller)).toEqual(['profileChangeApproved']);
  });

  it('is withdrawn when the provider dismisses the Rejected change', async () => {
    const {context, caller} = await setUpDecidedChange(REJECTION);

    await withdrawProfileChange(context, caller, {createdAt: context.clock.now()});

    expect(await readUndeliveredKinds(context, caller)).toEqual([]);
  });

  it.each(['name', 'photo'])('is withdrawn when an admin removes the %s', async kind => {
    const {context, caller, admin} = await setUpDecidedChange(APPROVAL);

    await removeContent(context, admin, {kind, id: 'p1'});

    expect(await readUndeliveredKinds(context, caller)).toEqual([]);
  });
});

describe('an undelivered license decision', () => {
  async function setUpDecidedLicense(decision) {
    const {context, caller} = await setUpProvider();
    await submitLicense(context, caller, 'l1');
    await decideSubmission(context, decideLicense, decision);
    return {context, caller};
  }

  it.each([APPROVAL, REJECTION])('that is $status is withdrawn by a deletion', async decision => {
    const {context, caller} = await setUpDecidedLicense(decision);

    await deleteLicense(context, caller, {id: 'l1'});

    expect(await readUndeliveredKinds(context, caller)).toEqual([]);
  });

  it('is withdrawn by a correction of the license', async () => {
    const {context, caller} = await setUpDecidedLicense(APPROVAL);

    await submitLicense(context, caller, 'l1');

    expect(await readUndeliveredKinds(context, caller)).toEqual([]);
  });

  it('stays when another license is deleted', async () => {
    const {context, caller} = await setUpDecidedLicense(APPROVAL);
    await submitLicense(context, caller, 'l2');

    await deleteLicense(context, caller, {id: 'l2'});

    expect(await readUndeliveredKinds(context, caller)).toEqual(['licenseApproved']);
  });
});

it('withdraws only the notifications of the review that an admin hides', async () => {
  const context = await createReviewContext();
  await submitReviewAsNewAuthor(context);
  const author = await insertAuthor(context);
  await callSubmitReview(context, author);
  const {id: reviewId} = await callSubmitReview(context, author, {rating: 1});

  await setReviewHidden(context, await insertAdminCaller(context), {reviewId, hidden: true});

  expect(await readUndeliveredKinds(context, OWNER_CALLER)).toEqual(['reviewReceived']);
});
