import {MINUTE_MS} from '@havali/domain';
import {logCall} from '../../../test/support/contactEvents';
import {insertAdminCaller} from '../../../test/support/insertFixtures';
import {requestFollowUp} from '../../../test/support/populatedAccount';
import {
  OWNER_CALLER,
  PROVIDER_ID,
  callSubmitReview,
  createReviewContext,
  insertContactEvent,
  readRatingSummary,
} from '../../../test/support/reviews';
import {signInWithCode} from '../../../test/support/signInCodes';
import {runSmsSweeps} from '../../../test/support/smsSweeps';
import {
  GUEST_CALLER,
  createCaller,
  readDocuments,
  readNotificationKinds,
} from '../../../test/support/testContext';
import {sendFallbackSms} from '../notifications/sendFallbackSms';
import {CALLABLES} from '../registry';
import {deleteAccount} from './deleteAccount';

const PUBLIC_CALLABLE_NAMES = [
  'requestCode',
  'verifyCode',
  'logContactEvent',
  'getServerStatus',
  'changePhone',
  'deleteAccount',
];

let context;
let customer;

/** Signs in, always with the same phone number, and records a call to PROVIDER_ID. */
async function registerCustomer() {
  const {userId} = await signInWithCode(context, {displayName: 'Sara Moradi'});
  await insertContactEvent(context, userId);
  return createCaller(userId);
}

beforeEach(async () => {
  context = await createReviewContext();
  customer = await registerCustomer();
});

describe('deleteAccount', () => {
  it('rejects a guest', async () => {
    await expect(deleteAccount(context, GUEST_CALLER, {})).rejects.toMatchObject({
      code: 'signInRequired',
    });
  });

  it('deletes the Auth user', async () => {
    await context.auth.createUser({uid: customer.userId});

    await deleteAccount(context, customer, {});

    await expect(context.auth.getUser(customer.userId)).rejects.toMatchObject({
      code: 'auth/user-not-found',
    });
  });

  it('succeeds on a retry', async () => {
    await deleteAccount(context, customer, {});

    await expect(deleteAccount(context, customer, {})).resolves.toBeUndefined();
  });

  it('keeps a review without its authorId and authorName', async () => {
    const review = await callSubmitReview(context, customer);

    await deleteAccount(context, customer, {});

    expect(await readDocuments(context.collections.reviews)).toEqual([
      {...review, authorId: null, authorName: null},
    ]);
  });

  it('keeps a ContactEvent without its customerId', async () => {
    await deleteAccount(context, customer, {});

    expect(await readDocuments(context.collections.contactEvents)).toMatchObject([
      {providerId: PROVIDER_ID, customerId: null},
    ]);
  });

  it("does not change another provider's rating", async () => {
    await callSubmitReview(context, customer, {rating: 4});

    await deleteAccount(context, customer, {});

    expect(await readRatingSummary(context)).toEqual({
      ratingAvg: 4,
      reviewCount: 1,
      ratingCounts: [0, 0, 0, 1, 0],
    });
  });

  it("notifies the provider that a deleted customer's follow-up is cancelled", async () => {
    await requestFollowUp(context, customer);
    await runSmsSweeps(context);

    await deleteAccount(context, customer, {});

    expect(await readNotificationKinds(context, OWNER_CALLER.userId)).toEqual([
      'followUpCancelled',
      'followUpRequested',
    ]);
  });

  it("sends the customer an SMS after a deleted provider's follow-up is removed", async () => {
    await requestFollowUp(context, customer);
    await deleteAccount(context, OWNER_CALLER, {});
    context.clock.advanceBy(5 * MINUTE_MS);

    await sendFallbackSms(context);

    expect(context.smsSender.messages.at(-1)).toMatchObject({
      phone: '09123456789',
      text: expect.stringContaining('لغو'),
    });
  });
});

describe('an ID token issued before the deletion', () => {
  it('is rejected by every callable that requires an account', async () => {
    await deleteAccount(context, customer, {});
    const names = Object.keys(CALLABLES).filter(name => !PUBLIC_CALLABLE_NAMES.includes(name));

    const results = await Promise.allSettled(
      names.map(name => CALLABLES[name](context, {...customer, isAdmin: true}, {})),
    );

    expect(new Set(results.map(({reason}) => reason?.code))).toEqual(new Set(['signInRequired']));
  });

  it('cannot log a call', async () => {
    await deleteAccount(context, customer, {});

    await expect(logCall(context, customer)).rejects.toMatchObject({code: 'signInRequired'});
  });
});

describe('registering a deleted phone number again', () => {
  async function recreateCustomer() {
    await deleteAccount(context, customer, {});
    return registerCustomer();
  }

  it('creates a new user id', async () => {
    const newCustomer = await recreateCustomer();

    expect(newCustomer.userId).not.toBe(customer.userId);
  });

  it('replaces the anonymised review instead of adding one', async () => {
    const {id} = await callSubmitReview(context, customer, {rating: 5});
    const newCustomer = await recreateCustomer();

    await callSubmitReview(context, newCustomer, {rating: 1});

    expect(await readDocuments(context.collections.reviews)).toMatchObject([
      {id, authorId: newCustomer.userId, rating: 1},
    ]);
  });

  it('does not reveal which anonymised review the number wrote', async () => {
    await callSubmitReview(context, customer);
    const newCustomer = await recreateCustomer();

    const {existingReview} = await CALLABLES.getReviewEligibility(context, newCustomer, {
      providerId: PROVIDER_ID,
    });

    expect(existingReview).toBeNull();
  });

  it('does not restore a hidden review', async () => {
    const {id: reviewId} = await callSubmitReview(context, customer);
    const admin = await insertAdminCaller(context);
    await CALLABLES.setReviewHidden(context, admin, {reviewId, hidden: true});
    const newCustomer = await recreateCustomer();

    const review = await callSubmitReview(context, newCustomer);

    expect(review.hidden).toBe(true);
  });

  it('does not remove a block', async () => {
    const followUpId = await requestFollowUp(context, customer);
    await CALLABLES.blockCustomer(context, OWNER_CALLER, {followUpId});
    const newCustomer = await recreateCustomer();

    await expect(requestFollowUp(context, newCustomer)).rejects.toMatchObject({
      code: 'blockedByProvider',
    });
  });
});
