import {insertProvider} from '../../../test/support/insertFixtures';
import {
  OWNER_CALLER,
  PROVIDER_ID,
  createReviewContext,
  submitReviewAsNewAuthor,
} from '../../../test/support/reviews';
import {createCaller, readDocuments} from '../../../test/support/testContext';
import {deleteReply} from './replyToReview';

let context;
let review;

beforeEach(async () => {
  context = await createReviewContext();
  review = await submitReviewAsNewAuthor(context);
  await context.collections.reviews.doc(review.id).update({reply: 'Thanks', isReplyOutdated: true});
});

async function readVersion() {
  return (await context.collections.providers.doc(PROVIDER_ID).get()).get('version');
}

it('removes only the reply and its mark', async () => {
  await deleteReply(context, OWNER_CALLER, {reviewId: review.id});

  expect(await readDocuments(context.collections.reviews)).toEqual([review]);
});

it("raises the provider's version", async () => {
  const previousVersion = await readVersion();

  await deleteReply(context, OWNER_CALLER, {reviewId: review.id});

  expect(await readVersion()).toBe(previousVersion + 1);
});

it('succeeds when retried', async () => {
  await deleteReply(context, OWNER_CALLER, {reviewId: review.id});

  await expect(deleteReply(context, OWNER_CALLER, {reviewId: review.id})).resolves.toBeUndefined();
});

it('rejects the author of the review', async () => {
  const result = deleteReply(context, createCaller(review.authorId), {reviewId: review.id});

  await expect(result).rejects.toMatchObject({code: 'forbidden'});
});

it('rejects another provider', async () => {
  const {userId} = await insertProvider(context);

  const result = deleteReply(context, createCaller(userId), {reviewId: review.id});

  await expect(result).rejects.toMatchObject({code: 'forbidden'});
});
