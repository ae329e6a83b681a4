import {AppError} from '@havali/domain';
import {defineUserCallable} from '../core/callable';
import {requireData} from '../core/collections';
import {raiseProviderVersion} from '../providers/raiseProviderVersion';

/** Sets the reply, replacing any earlier one. */
export const replyToReview = defineUserCallable(
  'replyToReview',
  (context, user, {reviewId, reply}) =>
    context.firestore.runTransaction(async transaction => {
      const reference = context.collections.reviews.doc(reviewId);
      const {providerId} = requireData(await transaction.get(reference));
      if (providerId !== user.providerId) {
        throw new AppError('forbidden', `Review ${reviewId} is about another provider`);
      }
      transaction.update(reference, {reply});
      raiseProviderVersion(context, transaction, providerId);
    }),
);
