import {Timestamp} from 'firebase-admin/firestore';
import {createContactContext, logCall} from '../support/contactEvents';
import {
  OWNER_CALLER,
  callSubmitReview,
  createReviewContext,
  insertAuthor,
  readListedRating,
  readRatingSummary,
} from '../support/reviews';
import {GUEST_CALLER, readDocuments, readNotificationKinds} from '../support/testContext';

describe('one provider under load', () => {
  it('counts each of 200 concurrent reviews once', async () => {
    const context = await createReviewContext();
    const authors = await Promise.all(Array.from({length: 200}, () => insertAuthor(context)));

    await Promise.all(
      authors.map((author, index) => callSubmitReview(context, author, {rating: 2 + (index % 4)})),
    );

    expect(await readDocuments(context.collections.reviews)).toHaveLength(200);
    expect(await readNotificationKinds(context, OWNER_CALLER.userId)).toHaveLength(200);
    expect(await readListedRating(context)).toEqual({ratingAvg: 3.5, reviewCount: 200});
    expect(await readRatingSummary(context)).toEqual({
      ratingAvg: 3.5,
      reviewCount: 200,
      ratingCounts: [0, 50, 50, 50, 50],
    });
  });

  it('counts each of 500 concurrent guests once', async () => {
    const context = await createContactContext();

    await Promise.all(
      Array.from({length: 500}, (_, index) =>
        logCall(
          context,
          {...GUEST_CALLER, ipAddress: `2001:db8:${index}::1`},
          {installationId: `installation-${index}`},
        ),
      ),
    );

    expect(await readDocuments(context.collections.contactEvents)).toHaveLength(500);
    expect(await readDocuments(context.collections.callStatistics)).toEqual([
      {
        callerCountsByDay: {'2027-01-09': 500},
        expiresAt: Timestamp.fromDate(new Date('2027-02-07T20:30Z')),
      },
    ]);
  });
});
