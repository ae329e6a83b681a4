import {
  CUSTOMER,
  FOLLOW_UP_ID,
  createContextWithFollowUp,
} from '../../../test/support/followUpContext';
import {createFollowUpFixture} from '../../../test/support/followUpFixtures';
import {insertUser} from '../../../test/support/insertFixtures';
import {
  OWNER_CALLER,
  PROVIDER_ID,
  callSubmitReview,
  createReviewContext,
  insertAuthor,
  insertContactEvent,
  readListedRating,
  readRatingSummary,
  submitReviewAsNewAuthor,
} from '../../../test/support/reviews';
import {
  GUEST_CALLER,
  TEST_START_TIME,
  createCaller,
  readDocuments,
  readNotificationKinds,
} from '../../../test/support/testContext';
import {markFollowUpDone} from '../followUps/transitions';

describe('submitReview for a new review', () => {
  it('stores the trimmed text with the name of the author', async () => {
    const context = await createReviewContext();
    const author = await insertAuthor(context, {id: 'author-1', displayName: 'سارا'});

    const {id} = await callSubmitReview(context, author, {
      rating: 4,
      text: ' به‌موقع آمد <b>عالی</b>\n',
    });

    expect(await readDocuments(context.collections.reviews)).toEqual([
      {
        id,
        providerId: 'provider-1',
        authorId: 'author-1',
        authorName: 'سارا',
        rating: 4,
        text: 'به‌موقع آمد <b>عالی</b>',
        reply: null,
        hidden: false,
        isEdited: false,
        hasDoneFollowUp: false,
        createdAt: TEST_START_TIME,
      },
    ]);
  });

  it('averages ratings of 5 and 4 to 4.5', async () => {
    const context = await createReviewContext();
    await submitReviewAsNewAuthor(context, {rating: 5});

    await submitReviewAsNewAuthor(context, {rating: 4});

    expect(await readRatingSummary(context)).toEqual({
      ratingAvg: 4.5,
      reviewCount: 2,
      ratingCounts: [0, 0, 0, 1, 1],
    });
  });

  it('updates the listing row from the stored ratingCounts, without a recount', async () => {
    const context = await createReviewContext({ratingCounts: [0, 0, 0, 2000, 0]});

    await submitReviewAsNewAuthor(context, {rating: 1});

    expect(await readListedRating(context)).toEqual({ratingAvg: 4, reviewCount: 2001});
  });

  it.each([
    [true, 'Done'],
    [false, 'Confirmed'],
  ])('sets hasDoneFollowUp to %s after a %s follow-up', async (expectedValue, state) => {
    const context = await createReviewContext();
    const {id: customerId} = await insertUser(context);
    await context.collections.followUps.add(
      createFollowUpFixture({
        customerId,
        providerId: PROVIDER_ID,
        state,
        scheduledAt: TEST_START_TIME,
      }),
    );

    const review = await callSubmitReview(context, createCaller(customerId));

    expect(review.hasDoneFollowUp).toBe(expectedValue);
  });

  it('sets hasDoneFollowUp when the follow-up is marked done concurrently', async () => {
    const context = await createContextWithFollowUp({
      state: 'Confirmed',
      scheduledAt: TEST_START_TIME,
    });

    await Promise.all([
      markFollowUpDone(context, CUSTOMER, {id: FOLLOW_UP_ID}),
      callSubmitReview(context, CUSTOMER),
    ]);

    expect(await readDocuments(context.collections.reviews)).toMatchObject([
      {hasDoneFollowUp: true},
    ]);
  });

  it('notifies the provider', async () => {
    const context = await createReviewContext();

    await submitReviewAsNewAuthor(context);

    expect(await readNotificationKinds(context, OWNER_CALLER.userId)).toEqual(['reviewReceived']);
  });
});

describe('submitReview for an existing review', () => {
  let context;
  let author;
  let review;

  beforeEach(async () => {
    context = await createReviewContext();
    author = await insertAuthor(context);
    review = await callSubmitReview(context, author, {rating: 5});
  });

  it.each([{rating: 2}, {text: 'The faucet leaks again.'}])(
    'applies %j and sets isEdited',
    async changes => {
      context.clock.advanceBy(1000);

      await callSubmitReview(context, author, changes);

      expect(await readDocuments(context.collections.reviews)).toEqual([
        {...review, ...changes, isEdited: true, editedAt: TEST_START_TIME + 1000},
      ]);
    },
  );

  it('replaces the earlier rating in the aggregates', async () => {
    await callSubmitReview(context, author, {rating: 2});

    expect(await readRatingSummary(context)).toEqual({
      ratingAvg: 2,
      reviewCount: 1,
      ratingCounts: [0, 1, 0, 0, 0],
    });
  });

  it('changes nothing on a retry', async () => {
    await callSubmitReview(context, author, {rating: 5});

    expect(await readDocuments(context.collections.reviews)).toEqual([review]);
  });

  it('keeps the reply', async () => {
    await context.collections.reviews.doc(review.id).update({reply: 'Thank you.'});

    const editedReview = await callSubmitReview(context, author, {rating: 2});

    expect(editedReview.reply).toBe('Thank you.');
  });

  it.each([
    [true, 'an edit', 2],
    [undefined, 'a retry', 5],
  ])('leaves isReplyOutdated %s after %s', async (expectedValue, _title, rating) => {
    await context.collections.reviews.doc(review.id).update({reply: 'Thanks, all true.'});

    const {isReplyOutdated} = await callSubmitReview(context, author, {rating});

    expect(isReplyOutdated).toBe(expectedValue);
  });

  it('notifies the provider of an edit', async () => {
    await callSubmitReview(context, author, {rating: 2});

    expect(await readNotificationKinds(context, OWNER_CALLER.userId)).toContain('reviewEdited');
  });

  it('does not notify the provider of an edit to a hidden review', async () => {
    await context.collections.reviews.doc(review.id).update({hidden: true});

    await callSubmitReview(context, author, {rating: 2});

    expect(await readNotificationKinds(context, OWNER_CALLER.userId)).toEqual(['reviewReceived']);
  });

  it('does not notify the provider of a retry', async () => {
    await callSubmitReview(context, author, {rating: 5});

    expect(await readNotificationKinds(context, OWNER_CALLER.userId)).toEqual(['reviewReceived']);
  });

  it('rejects the 21st submission of a day', async () => {
    await Promise.all(Array.from({length: 19}, () => callSubmitReview(context, author)));

    await expect(callSubmitReview(context, author)).rejects.toMatchObject({code: 'rateLimited'});
  });
});

describe('submitReview guards', () => {
  it('rejects a guest', async () => {
    const context = await createReviewContext();

    await expect(callSubmitReview(context, GUEST_CALLER)).rejects.toMatchObject({
      code: 'signInRequired',
    });
  });

  it('rejects a customer without a ContactEvent or follow-up', async () => {
    const context = await createReviewContext();
    const {id} = await insertUser(context);

    await expect(callSubmitReview(context, createCaller(id))).rejects.toMatchObject({
      code: 'contactRequired',
    });
  });

  it('rejects the owner of the profile', async () => {
    const context = await createReviewContext();
    await insertContactEvent(context, OWNER_CALLER.userId);

    await expect(callSubmitReview(context, OWNER_CALLER)).rejects.toMatchObject({
      code: 'ownProfile',
    });
  });

  it('rejects an author without a displayName', async () => {
    const context = await createReviewContext();
    const author = await insertAuthor(context, {displayName: null});

    await expect(callSubmitReview(context, author)).rejects.toMatchObject({
      code: 'displayNameRequired',
    });
  });

  it.each([
    ['a rating of 0', {rating: 0}, 'invalidInput'],
    ['a rating of 6', {rating: 6}, 'invalidInput'],
    ['a rating of 4.5', {rating: 4.5}, 'invalidInput'],
    ['a text of 9 characters after trimming', {text: ' 123456789 '}, 'invalidInput'],
    ['a text of 1001 characters', {text: 'a'.repeat(1001)}, 'invalidInput'],
    ['an unknown providerId', {providerId: 'unknown'}, 'notFound'],
  ])('rejects %s', async (_title, input, code) => {
    const context = await createReviewContext();

    await expect(submitReviewAsNewAuthor(context, input)).rejects.toMatchObject({code});
  });

  it('ignores server-owned fields in the input', async () => {
    const context = await createReviewContext();

    const review = await submitReviewAsNewAuthor(context, {reply: 'Thanks', hasDoneFollowUp: true});

    expect(review).toMatchObject({reply: null, hasDoneFollowUp: false});
  });
});
