import {AppError, type Review, type User} from '@havali/domain';
import {FieldValue, type UpdateData} from 'firebase-admin/firestore';
import {defineUserCallable} from '../core/callable';
import {requireData} from '../core/collections';
import type {Context} from '../core/context';
import {runQueuedTransaction} from '../core/queuedTransaction';
import {raiseProviderVersion} from '../providers/raiseProviderVersion';

function updateReceivedReview(
  context: Context,
  user: User,
  reviewId: string,
  getChanges: (review: Review) => UpdateData<Review>,
): Promise<void> {
  return runQueuedTransaction(context, user.providerId, async transaction => {
    const reference = context.collections.reviews.doc(reviewId);
    const review = requireData(await transaction.get(reference));
    if (review.providerId !== user.providerId) {
      throw new AppError('forbidden', `Review ${reviewId} is about another provider`);
    }
    transaction.update(reference, getChanges(review));
    raiseProviderVersion(context, transaction, review.providerId);
  });
}

/** Sets the reply, replacing any earlier one. */
export const replyToReview = defineUserCallable(
  'replyToReview',
  (context, user, {reviewId, reply, seenEditedAt}) =>
    updateReceivedReview(context, user, reviewId, ({hidden, editedAt = null}) => {
      if (hidden) {
        throw new AppError('notFound', `Review ${reviewId} is hidden`);
      }
      const hasUnseenEdit = seenEditedAt !== undefined && seenEditedAt !== editedAt;
      return {reply, isReplyOutdated: hasUnseenEdit ? true : FieldValue.delete()};
    }),
);

export const deleteReply = defineUserCallable('deleteReply', (context, user, {reviewId}) =>
  updateReceivedReview(context, user, reviewId, () => ({
    reply: null,
    isReplyOutdated: FieldValue.delete(),
  })),
);
