import type {CallableInput, CallableName} from '@havali/domain';
import {computeFingerprint} from '../../functions/src/admin/fingerprint';
import {createProviderFixture} from '../support/fixtures';
import {
  AGENDA_ENTRY_VALUES,
  CUSTOMER,
  FOLLOW_UP_ID,
  FORM_VALUES,
  PROVIDER_ID,
} from '../support/followUpContext';
import {ADDRESS_VALUES} from '../support/followUpFixtures';
import {createProfileFields} from '../support/providerFixtures';
import {PHONE} from '../support/signInCodes';
import {TEST_START_TIME} from '../support/testContext';

const NAME = {fa: 'شیراز', en: 'Shiraz'};
const POSITION = {lat: 35.77, lng: 51.39};
const REJECTION = {id: 'submission-1', decision: {status: 'Rejected', reason: 'Blurred photo'}};
const FINGERPRINT = computeFingerprint(createProviderFixture());

/** One valid input per callable, with every optional field present. */
export const VALID_INPUTS: {[Name in CallableName]: CallableInput<Name>} = {
  requestCode: {phone: PHONE, language: 'en'},
  verifyCode: {phone: PHONE, code: '123456', displayName: 'Sara Moradi', attemptId: 'attempt-1'},
  changePhone: {phone: PHONE, code: '123456', attemptId: 'attempt-1'},
  reassignPhone: {currentPhone: PHONE, newPhone: '09350001122'},
  updateDisplayName: {displayName: 'Sara Kamali'},
  setProviderSaved: {providerId: PROVIDER_ID, isSaved: true},
  deleteAccount: {},
  getServerStatus: {},

  listPendingApprovals: {},
  createDocumentUrl: {kind: 'identity', id: REJECTION.id},
  decideIdentityDocument: {...REJECTION, fingerprint: FINGERPRINT},
  decideLicense: {...REJECTION, fingerprint: computeFingerprint({})},
  decideProfileChange: {...REJECTION, fingerprint: FINGERPRINT},
  findProviders: {query: 'Reza Ahmadi'},
  getDemand: {},
  deleteAccountByPhone: {phone: PHONE},
  suspendProvider: {providerId: PROVIDER_ID, reason: 'Repeated complaints'},
  reinstateProvider: {providerId: PROVIDER_ID},
  addCity: {
    id: 'shiraz',
    name: NAME,
    active: true,
    districts: [{id: 'eram', name: NAME, zoneNumber: 1, center: POSITION}],
  },
  publishCatalog: {},
  rebuildListingIndex: {},

  logContactEvent: {
    id: 'call-1',
    providerId: PROVIDER_ID,
    installationId: 'installation-1',
    at: TEST_START_TIME,
  },
  claimContactEvents: {ids: ['call-1']},

  checkFollowUpEligibility: {providerId: PROVIDER_ID},
  checkOtherPartyNotifications: {id: FOLLOW_UP_ID},
  createFollowUp: {
    ...FORM_VALUES,
    id: 'follow-up-2',
    providerId: PROVIDER_ID,
    categoryId: 'plumbing',
    address: ADDRESS_VALUES,
    amountToman: 1_200_000,
    recurrence: {intervalDayCount: 7, visitCount: 4},
  },
  editFollowUp: {...FORM_VALUES, id: FOLLOW_UP_ID, revision: 1},
  confirmFollowUp: {id: FOLLOW_UP_ID, revision: 1},
  declineFollowUp: {id: FOLLOW_UP_ID, reason: 'fullyBooked'},
  cancelFollowUp: {id: FOLLOW_UP_ID, reason: 'foundAnother', isSeriesEnd: true},
  markFollowUpDone: {id: FOLLOW_UP_ID},
  acknowledgeTimeChange: {id: FOLLOW_UP_ID, revision: 1},
  proposeFollowUpTime: {id: FOLLOW_UP_ID, revision: 1, proposedTime: FORM_VALUES.scheduledAt + 1},
  acceptProposedTime: {id: FOLLOW_UP_ID, proposedTime: FORM_VALUES.scheduledAt + 1},
  saveAgendaEntry: AGENDA_ENTRY_VALUES,
  deleteAgendaEntry: {id: AGENDA_ENTRY_VALUES.id},
  acknowledgeNotifications: {ids: ['notification-1']},
  checkNotifications: {linkedFollowUpIds: [FOLLOW_UP_ID]},

  createUpload: {kind: 'portfolio'},
  completeUpload: {fileKey: 'license/new'},
  createOwnImageUrl: {fileKey: 'license/new'},

  blockCustomer: {followUpId: FOLLOW_UP_ID},
  unblockCustomer: {blockId: 'block-1'},
  submitReport: {targetKind: 'provider', targetId: PROVIDER_ID, reason: 'other', text: 'Rude'},
  listReports: {},
  closeReport: {reportId: 'report-1'},
  listPublicContent: {providerId: PROVIDER_ID},
  removeContent: {kind: 'reply', id: 'review-1'},
  setReviewHidden: {reviewId: 'review-1', hidden: true},

  registerProvider: {
    ...createProfileFields({position: POSITION, photoKey: 'profile/new'}),
    identityFileKey: 'identity/new',
  },
  updateProviderProfile: createProfileFields({position: POSITION}),
  submitIdentityDocument: {id: 'document-2', fileKey: 'identity/new'},
  updateStatedDetails: {
    prices: [
      {skillId: 'faucet-installation', amountToman: 300_000, unit: 'visit', isRenewed: false},
    ],
    experienceYearCount: 12,
    warrantyMonthCount: 6,
    gender: 'male',
  },
  withdrawProfileChange: {createdAt: 1},
  setProviderAway: {isAway: true},
  updateAvailability: {
    acceptsNightCalls: true,
    workingHours: [{opensAt: 480, closesAt: 1080}, ...Array(6).fill(null)],
    isAway: false,
  },
  addPortfolioItem: {id: 'item-2', imageKey: 'portfolio/new', caption: 'Kitchen faucet'},
  updatePortfolioCaption: {id: 'item-1', caption: 'Kitchen faucet'},
  reorderPortfolio: {ids: ['item-1']},
  deletePortfolioItem: {id: 'item-1'},
  addLicense: {id: 'license-2', type: 'trade', title: 'Gas fitting', fileKey: 'license/new'},
  deleteLicense: {id: REJECTION.id},

  getReviewEligibility: {providerId: PROVIDER_ID},
  submitReview: {providerId: PROVIDER_ID, rating: 5, text: 'Arrived on time.'},
  deleteReply: {reviewId: 'review-1'},
  replyToReview: {reviewId: 'review-1', reply: 'Thank you.'},

  sendSupportMessage: {id: 'message-1', text: 'Please add Shiraz.', requestedCity: 'Shiraz'},
  closeSupportThread: {userId: CUSTOMER.userId},
  listSupportThreads: {},
  listSupportMessages: {userId: CUSTOMER.userId, sentBefore: TEST_START_TIME},
  replyToSupportThread: {id: 'message-1', userId: CUSTOMER.userId, text: 'We will.'},
};
