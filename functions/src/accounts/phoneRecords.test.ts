import {createFollowUpFixture} from '../../../test/support/followUpFixtures';
import {NEW_PHONE, changePhoneWithCode} from '../../../test/support/phoneChange';
import {exhaustRateLimit} from '../../../test/support/rateLimits';
import {
  OWNER_CALLER,
  PROVIDER_ID,
  callSubmitReview,
  createReviewContext,
  insertAuthor,
  readRatingSummary,
} from '../../../test/support/reviews';
import {PHONE} from '../../../test/support/signInCodes';
import {readDocuments} from '../../../test/support/testContext';
import {consumeRateLimit, isRateLimitExhausted} from '../core/rateLimit';
import {deleteAccount} from '../deletion/deleteAccount';
import {blockCustomer, getBlocks, isCustomerBlocked, unblockCustomer} from '../moderation/blocks';
import {getProviderHistoryReference} from '../moderation/providerHistory';
import {EDIT_RATE_LIMIT} from '../providers/editRateLimit';

let context;
let caller;

beforeEach(async () => {
  context = await createReviewContext();
  caller = await insertAuthor(context, {phone: PHONE});
});

async function insertFollowUp(state: string) {
  const followUp = createFollowUpFixture({
    state,
    customerId: caller.userId,
    customerPhone: PHONE,
    providerId: PROVIDER_ID,
    providerUserId: OWNER_CALLER.userId,
  });
  await context.collections.followUps.doc(followUp.id).set(followUp);
  return followUp.id;
}

describe('a review', () => {
  beforeEach(() => callSubmitReview(context, caller, {rating: 5}));

  it('is edited from the new number', async () => {
    await changePhoneWithCode(context, caller);

    await callSubmitReview(context, caller, {rating: 2});

    expect(await readRatingSummary(context)).toMatchObject({reviewCount: 1, ratingAvg: 2});
  });

  it('is edited by a request that started before the change of number', async () => {
    const {firestore} = context;
    jest.spyOn(firestore, 'runTransaction').mockImplementationOnce(async (...parameters) => {
      await changePhoneWithCode(context, caller);
      return firestore.runTransaction(...parameters);
    });

    await callSubmitReview(context, caller, {rating: 2});

    expect(await readRatingSummary(context)).toMatchObject({reviewCount: 1, ratingAvg: 2});
  });

  it('is not edited by the next owner of the old number', async () => {
    await changePhoneWithCode(context, caller);

    await callSubmitReview(context, await insertAuthor(context, {phone: PHONE}), {rating: 1});

    expect(await readRatingSummary(context)).toMatchObject({reviewCount: 2, ratingAvg: 3});
  });

  it('stays one per number when a deleted account wrote one from the new number', async () => {
    const deletedAuthor = await insertAuthor(context, {phone: NEW_PHONE});
    await callSubmitReview(context, deletedAuthor);
    await deleteAccount(context, deletedAuthor, {});
    await changePhoneWithCode(context, caller);

    await callSubmitReview(context, await insertAuthor(context, {phone: PHONE}));

    expect(await readRatingSummary(context)).toMatchObject({reviewCount: 2});
  });
});

describe('a block', () => {
  beforeEach(async () => {
    await blockCustomer(context, OWNER_CALLER, {followUpId: await insertFollowUp('Done')});
    await changePhoneWithCode(context, caller);
  });

  it.each([
    [NEW_PHONE, true],
    [PHONE, false],
  ])('applies to %s: %s', async (phone, isExpected) => {
    const isBlocked = await context.firestore.runTransaction(transaction =>
      isCustomerBlocked(context, transaction, PROVIDER_ID, {phone}),
    );

    expect(isBlocked).toBe(isExpected);
  });

  it('can still be lifted', async () => {
    const [{id}] = await readDocuments(getBlocks(context));

    await unblockCustomer(context, OWNER_CALLER, {blockId: id});

    expect(await readDocuments(getBlocks(context))).toEqual([]);
  });
});

it.each([
  ['Confirmed', NEW_PHONE],
  ['Done', PHONE],
])('leaves a %s follow-up with customerPhone %s', async (state, customerPhone) => {
  await insertFollowUp(state);

  await changePhoneWithCode(context, caller);

  expect(await readDocuments(context.collections.followUps)).toMatchObject([{customerPhone}]);
});

it('keeps an exhausted rate limit', async () => {
  await exhaustRateLimit(context, EDIT_RATE_LIMIT, PHONE);

  await changePhoneWithCode(context, caller);

  expect(await isRateLimitExhausted(context, EDIT_RATE_LIMIT, NEW_PHONE)).toBe(true);
});

it('does not lower a rate limit counter of the new number', async () => {
  await exhaustRateLimit(context, EDIT_RATE_LIMIT, NEW_PHONE);
  await consumeRateLimit(context, EDIT_RATE_LIMIT, PHONE);

  await changePhoneWithCode(context, caller);

  expect(await isRateLimitExhausted(context, EDIT_RATE_LIMIT, NEW_PHONE)).toBe(true);
});

describe("a deleted profile's history", () => {
  const HISTORY = {
    suspensionReason: 'Took deposits',
    reportCount: 3,
    ratingCounts: [1, 0, 0, 0, 0],
    deletedAt: 1000,
  };

  async function readHistory(phone: string) {
    return (await getProviderHistoryReference(context, phone).get()).data();
  }

  beforeEach(() => getProviderHistoryReference(context, PHONE).set(HISTORY));

  it('moves to the new number', async () => {
    await changePhoneWithCode(context, caller);

    expect([await readHistory(PHONE), await readHistory(NEW_PHONE)]).toEqual([undefined, HISTORY]);
  });

  it('adds to the history of the new number', async () => {
    await getProviderHistoryReference(context, NEW_PHONE).set({
      ...HISTORY,
      suspensionReason: null,
      deletedAt: 2000,
    });

    await changePhoneWithCode(context, caller);

    expect(await readHistory(NEW_PHONE)).toEqual({
      suspensionReason: 'Took deposits',
      reportCount: 6,
      ratingCounts: [2, 0, 0, 0, 0],
      deletedAt: 2000,
    });
  });
});
