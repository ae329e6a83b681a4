import {insertProvider} from '../../../test/support/insertFixtures';
import {
  OWNER_CALLER,
  callSubmitReview,
  createReviewContext,
  submitReviewAsNewAuthor,
} from '../../../test/support/reviews';
import {createCaller, readDocuments} from '../../../test/support/testContext';
import {replyToReview} from './replyToReview';

describe('replyToReview', () => {
  let context;
  let review;

  beforeEach(async () => {
    context = await createReviewContext();
    review = await submitReviewAsNewAuthor(context);
  });

  function sendReply(caller, reply, seenEditedAt) {
    return replyToReview(context, caller, {reviewId: review.id, reply, seenEditedAt});
  }

  it('sets only the reply', async () => {
    await sendReply(OWNER_CALLER, ' Thank you. ');

    expect(await readDocuments(context.collections.reviews)).toEqual([
      {...review, reply: 'Thank you.'},
    ]);
  });

  it('replaces an earlier reply', async () => {
    await sendReply(OWNER_CALLER, 'Thank you.');

    await sendReply(OWNER_CALLER, 'Call any time.');

    expect(await readDocuments(context.collections.reviews)).toMatchObject([
      {reply: 'Call any time.'},
    ]);
  });

  it('clears isReplyOutdated with a reply to the edited review', async () => {
    await sendReply(OWNER_CALLER, 'Thanks, all true.');
    const {editedAt} = await callSubmitReview(context, createCaller(review.authorId), {rating: 1});

    await sendReply(OWNER_CALLER, 'I will fix it.', editedAt);

    const [storedReview] = await readDocuments(context.collections.reviews);
    expect(storedReview).not.toHaveProperty('isReplyOutdated');
  });

  it('marks a reply that was typed while the review was being edited', async () => {
    await callSubmitReview(context, createCaller(review.authorId), {rating: 1});

    await sendReply(OWNER_CALLER, 'Thanks, all true.', null);

    expect(await readDocuments(context.collections.reviews)).toMatchObject([
      {isReplyOutdated: true},
    ]);
  });

  it('rejects the author of the review', async () => {
    await expect(sendReply(createCaller(review.authorId), 'Thanks')).rejects.toMatchObject({
      code: 'forbidden',
    });
  });

  it('rejects another provider', async () => {
    const {userId} = await insertProvider(context);

    await expect(sendReply(createCaller(userId), 'Thanks')).rejects.toMatchObject({
      code: 'forbidden',
    });
  });

  it.each([
    ['a blank reply', '  '],
    ['a reply of 1001 characters', 'a'.repeat(1001)],
  ])('rejects %s', async (_title, reply) => {
    await expect(sendReply(OWNER_CALLER, reply)).rejects.toMatchObject({code: 'invalidInput'});
  });

  it('rejects a review that has been hidden', async () => {
    await context.collections.reviews.doc(review.id).update({hidden: true});

    await expect(sendReply(OWNER_CALLER, 'Thanks')).rejects.toMatchObject({code: 'notFound'});
  });
});
