import {
  PROVIDER_ID,
  createReviewContext,
  submitReviewAsNewAuthor,
} from '../../../test/support/reviews';
import {updateAuthorReviews} from './updateAuthorReviews';

it("keeps the provider's version when the review already has the fields", async () => {
  const context = await createReviewContext();
  const {authorId, authorName} = await submitReviewAsNewAuthor(context);
  const reference = context.collections.providers.doc(PROVIDER_ID);
  const {version} = (await reference.get()).data();

  await context.firestore.runTransaction(transaction =>
    updateAuthorReviews(context, transaction, authorId, {authorName}),
  );

  expect((await reference.get()).get('version')).toBe(version);
});
