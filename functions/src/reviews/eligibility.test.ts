import {createFollowUpFixture} from '../../../test/support/followUpFixtures';
import {insertUser} from '../../../test/support/insertFixtures';
import {
  OWNER_CALLER,
  PROVIDER_ID,
  callSubmitReview,
  createReviewContext,
  insertAuthor,
  insertContactEvent,
  submitReviewAsNewAuthor,
} from '../../../test/support/reviews';
import {GUEST_CALLER, createCaller} from '../../../test/support/testContext';
import {claimContactEvents} from '../contacts/claimContactEvents';
import {logContactEvent} from '../contacts/logContactEvent';
import {getReviewEligibility} from './eligibility';

const INPUT = {providerId: PROVIDER_ID};

describe('getReviewEligibility', () => {
  it('refuses a customer who contacted only another provider', async () => {
    const context = await createReviewContext();
    const {id} = await insertUser(context);
    await insertContactEvent(context, id, 'provider-2');

    const {refusalReason} = await getReviewEligibility(context, createCaller(id), INPUT);

    expect(refusalReason).toBe('contactRequired');
  });

  it('ignores the call and the review of another customer', async () => {
    const context = await createReviewContext();
    const {id} = await insertUser(context);
    await submitReviewAsNewAuthor(context);

    const eligibility = await getReviewEligibility(context, createCaller(id), INPUT);

    expect(eligibility).toEqual({refusalReason: 'contactRequired', existingReview: null});
  });

  it('accepts a customer who claimed a call made as a guest', async () => {
    const context = await createReviewContext();
    const caller = createCaller((await insertUser(context)).id);
    await logContactEvent(context, GUEST_CALLER, {
      ...INPUT,
      id: 'call-1',
      installationId: 'phone-1',
      at: 1000,
    });
    await claimContactEvents(context, caller, {ids: ['call-1']});

    const {refusalReason} = await getReviewEligibility(context, caller, INPUT);

    expect(refusalReason).toBeNull();
  });

  it('accepts a customer who has a follow-up and no call', async () => {
    const context = await createReviewContext();
    const {id} = await insertUser(context);
    await context.collections.followUps.add(createFollowUpFixture({...INPUT, customerId: id}));

    const {refusalReason} = await getReviewEligibility(context, createCaller(id), INPUT);

    expect(refusalReason).toBeNull();
  });

  it('refuses the owner of the profile', async () => {
    const context = await createReviewContext();

    const {refusalReason} = await getReviewEligibility(context, OWNER_CALLER, INPUT);

    expect(refusalReason).toBe('ownProfile');
  });

  it.each(['PendingVerification', 'Rejected', 'Suspended'])(
    'refuses a review of a %s provider',
    async status => {
      const context = await createReviewContext({status});
      const author = await insertAuthor(context);

      const {refusalReason} = await getReviewEligibility(context, author, INPUT);

      expect(refusalReason).toBe('providerUnavailable');
    },
  );

  it("returns the caller's existing review", async () => {
    const context = await createReviewContext();
    const author = await insertAuthor(context);
    const review = await callSubmitReview(context, author);

    const eligibility = await getReviewEligibility(context, author, INPUT);

    expect(eligibility).toEqual({refusalReason: null, existingReview: review});
  });
});
