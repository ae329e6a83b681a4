import {writeAuditEntry} from '../core/auditLog';
import {defineAdminCallable} from '../core/callable';
import {requireData} from '../core/collections';
import {runQueuedTransaction} from '../core/queuedTransaction';
import {withdrawNotifications} from '../providers/providerNotifications';
import {saveReview} from '../reviews/saveReview';

export const setReviewHidden = defineAdminCallable(
  'setReviewHidden',
  async (context, admin, {reviewId, hidden}) => {
    const {providers, reviews} = context.collections;
    const {providerId} = requireData(await reviews.doc(reviewId).get());
    await runQueuedTransaction(context, providerId, async transaction => {
      const review = requireData(await transaction.get(reviews.doc(reviewId)));
      const provider = requireData(await transaction.get(providers.doc(review.providerId)));
      await saveReview(context, transaction, provider, review, {...review, hidden});
      if (hidden) {
        await withdrawNotifications(context, transaction, provider, {subjectId: reviewId});
      }
      await writeAuditEntry(
        context,
        {
          adminId: admin.id,
          action: 'setReviewHidden',
          subjectUserId: review.authorId,
          details: {reviewId, hidden},
        },
        transaction,
      );
    });
  },
);
