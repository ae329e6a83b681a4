import type {CallableName} from '@havali/domain';
import {computeCodeHash, updateSignInState} from '../../functions/src/accounts/signInState';
import {getUploadReference} from '../../functions/src/media/uploads';
import {CALLABLES} from '../../functions/src/registry';
import {createReviewFixture} from '../support/fixtures';
import {
  CUSTOMER,
  FORM_VALUES,
  PROVIDER,
  PROVIDER_ID,
  insertFollowUp,
} from '../support/followUpContext';
import {insertProvider, insertUser} from '../support/insertFixtures';
import {createCatalogContext} from '../support/providerFixtures';
import {TEST_START_TIME, type TestContext} from '../support/testContext';
import {VALID_INPUTS} from './callableInputs';

const UPLOAD_OWNERS = {
  'profile/new': CUSTOMER,
  'identity/new': CUSTOMER,
  'portfolio/new': PROVIDER,
  'license/new': PROVIDER,
};

const PROVIDER_CALLABLE_NAMES: CallableName[] = [
  'acknowledgeTimeChange',
  'addLicense',
  'addPortfolioItem',
  'confirmFollowUp',
  'proposeFollowUpTime',
  'saveAgendaEntry',
  'deleteAgendaEntry',
  'replyToReview',
  'setProviderAway',
  'withdrawProfileChange',
  'updateAvailability',
  'updateStatedDetails',
  'updatePortfolioCaption',
  'updateProviderProfile',
];

function issueSignInCode(context: TestContext) {
  const {phone, code} = VALID_INPUTS.verifyCode;
  const hash = computeCodeHash(context, phone, code);
  return updateSignInState(context, phone, state => ({
    nextState: {...state, issuedCode: {hash, language: 'en', issuedAt: TEST_START_TIME}},
  }));
}

/** Holds the documents that the VALID_INPUTS with text or numbers refer to. */
export async function createInputContext() {
  const context = await createCatalogContext();
  const [provider] = await Promise.all([
    insertProvider(context, {id: PROVIDER_ID, userId: PROVIDER.userId}),
    insertUser(context, {id: CUSTOMER.userId}),
    insertFollowUp(context, {proposedTime: FORM_VALUES.scheduledAt + 1}),
    issueSignInCode(context),
  ]);

  const {identityDocuments, licenses, portfolio, profileChanges, reviews} = context.collections;
  const submission = {id: 'submission-1', providerId: PROVIDER_ID, status: 'Pending'};
  const batch = context.firestore
    .batch()
    .set(identityDocuments.doc(submission.id), submission)
    .set(licenses.doc(submission.id), submission)
    .set(profileChanges.doc(submission.id), {...submission, fields: provider})
    .set(portfolio.doc('item-1'), {
      id: 'item-1',
      providerId: PROVIDER_ID,
      imageKey: 'portfolio/old',
      order: 0,
    })
    .set(reviews.doc('review-1'), createReviewFixture({id: 'review-1', providerId: PROVIDER_ID}));
  for (const [fileKey, {userId}] of Object.entries(UPLOAD_OWNERS)) {
    batch.set(getUploadReference(context, fileKey), {fileKey, userId, state: 'Pending'});
    context.objectStorage.fileKeys.add(fileKey);
  }
  await batch.commit();
  return context;
}

export function callAsAuthorizedUser(context: TestContext, name: CallableName, input: unknown) {
  const caller = PROVIDER_CALLABLE_NAMES.includes(name) ? PROVIDER : {...CUSTOMER, isAdmin: true};
  return CALLABLES[name](context, caller, input);
}
