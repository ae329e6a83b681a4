import {insertAdminCaller} from '../../../test/support/insertFixtures';
import {
  OWNER_CALLER,
  callSubmitReview,
  createReviewContext,
  readRatingSummary,
  submitReviewAsNewAuthor,
} from '../../../test/support/reviews';
import {createCaller, readDocuments} from '../../../test/support/testContext';
import {getAuditLog} from '../core/auditLog';
import {setReviewHidden} from './setReviewHidden';

describe('setReviewHidden', () => {
  let context;
  let admin;
  let review;

  beforeEach(async () => {
    context = await createReviewContext({ratingCounts: [0, 0, 0, 0, 1]});
    admin = await insertAdminCaller(context);
    review = await submitReviewAsNewAuthor(context, {rating: 1});
  });

  function setHidden(hidden, caller = admin) {
    return setReviewHidden(context, caller, {reviewId: review.id, hidden});
  }

  it('changes only the hidden field of the review', async () => {
    await setHidden(true);

    expect(await readDocuments(context.collections.reviews)).toEqual([{...review, hidden: true}]);
  });

  it('subtracts the rating once when a review is hidden twice', async () => {
    await setHidden(true);

    await setHidden(true);

    expect(await readRatingSummary(context)).toEqual({
      ratingAvg: 5,
      reviewCount: 1,
      ratingCounts: [0, 0, 0, 0, 1],
    });
  });

  it('counts a restored review again', async () => {
    await setHidden(true);

    await setHidden(false);

    expect(await readRatingSummary(context)).toEqual({
      ratingAvg: 3,
      reviewCount: 2,
      ratingCounts: [1, 0, 0, 0, 1],
    });
  });

  it('keeps a review hidden when its author edits it', async () => {
    await setHidden(true);

    await callSubmitReview(context, createCaller(review.authorId), {rating: 2, hidden: false});

    expect(await readDocuments(context.collections.reviews)).toMatchObject([
      {rating: 2, hidden: true},
    ]);
  });

  it('writes an audit entry', async () => {
    await setHidden(true);

    expect(await readDocuments(getAuditLog(context))).toMatchObject([
      {
        adminId: admin.userId,
        action: 'setReviewHidden',
        subjectUserId: review.authorId,
        details: {reviewId: review.id, hidden: true},
      },
    ]);
  });

  it('rejects the reviewed provider', async () => {
    await expect(setHidden(true, OWNER_CALLER)).rejects.toMatchObject({code: 'forbidden'});
  });
});
