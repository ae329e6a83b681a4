import {summarizeRatings} from '@havali/domain';
import fc from 'fast-check';
import {insertAdminCaller} from '../../../test/support/insertFixtures';
import {
  callSubmitReview,
  createReviewContext,
  insertAuthor,
  readListedRating,
  readRatingSummary,
} from '../../../test/support/reviews';
import {readDocuments} from '../../../test/support/testContext';
import {setReviewHidden} from '../moderation/setReviewHidden';

const AUTHOR_COUNT = 6;
const INITIAL_REVIEW_COUNT = 3;

const submitOperation = fc.tuple(fc.nat(AUTHOR_COUNT - 1), fc.integer({min: 1, max: 5})).map(
  ([index, rating]) =>
    ({context, authors}) =>
      callSubmitReview(context, authors[index], {rating}),
);

const moderateOperation = fc.tuple(fc.nat(INITIAL_REVIEW_COUNT - 1), fc.boolean()).map(
  ([index, hidden]) =>
    ({context, admin, reviews}) =>
      setReviewHidden(context, admin, {reviewId: reviews[index].id, hidden}),
);

const concurrentOperations = fc.array(fc.oneof(submitOperation, moderateOperation), {
  minLength: 4,
  maxLength: 8,
});

function insertAuthors(context, authorCount) {
  return Promise.all(Array.from({length: authorCount}, () => insertAuthor(context)));
}

async function createScenario() {
  const context = await createReviewContext();
  const admin = await insertAdminCaller(context);
  const authors = await insertAuthors(context, AUTHOR_COUNT);
  const reviews = await Promise.all(
    authors.slice(0, INITIAL_REVIEW_COUNT).map(author => callSubmitReview(context, author)),
  );
  return {context, admin, authors, reviews};
}

async function recountRatings(context) {
  const reviews = await readDocuments(context.collections.reviews.where('hidden', '==', false));
  return summarizeRatings(
    [1, 2, 3, 4, 5].map(rating => reviews.filter(review => review.rating === rating).length),
  );
}

describe('concurrent rating changes', () => {
  it('keeps the aggregates equal to a recount through submits, edits, hides and restores', async () => {
    const property = fc.asyncProperty(
      fc.array(concurrentOperations, {minLength: 3, maxLength: 4}),
      async rounds => {
        const scenario = await createScenario();

        for (const operations of rounds) {
          await Promise.all(operations.map(runOperation => runOperation(scenario)));
        }

        const recount = await recountRatings(scenario.context);
        expect(await readRatingSummary(scenario.context)).toEqual(recount);
        expect(recount).toMatchObject(await readListedRating(scenario.context));
      },
    );

    await fc.assert(property, {seed: 1405, numRuns: 4, endOnFailure: true});
  });

  it('commits all of 200 reviews of one provider', async () => {
    const context = await createReviewContext();
    const authors = await insertAuthors(context, 200);

    await Promise.all(
      authors.map((author, index) => callSubmitReview(context, author, {rating: (index % 5) + 1})),
    );

    expect(await readRatingSummary(context)).toEqual({
      ratingAvg: 3,
      reviewCount: 200,
      ratingCounts: [40, 40, 40, 40, 40],
    });
  });

  it('stores one review for simultaneous first submissions by one author', async () => {
    const context = await createReviewContext();
    const author = await insertAuthor(context);

    await Promise.all([1, 2, 3].map(rating => callSubmitReview(context, author, {rating})));

    expect(await readDocuments(context.collections.reviews)).toHaveLength(1);
  });
});
