import {AppError} from '@havali/domain';
import {defineUserCallable} from '../core/callable';
import {requireData} from '../core/collections';

/** Sets the reply, replacing any earlier one. */
export const replyToReview = defineUserCallable(
  'replyToReview',
  async (context, user, {reviewId, reply}) => {
    const reference = context.collections.reviews.doc(reviewId);
    if (requireData(await reference.get()).providerId !== user.providerId) {
      throw new AppError('forbidden', `Review ${reviewId} is about another provider`);
    }
    await reference.update({reply});
  },
);
