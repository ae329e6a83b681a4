import type {ProviderProfile, ReviewRefusalReason} from '@havali/domain';
import {defineUserCallable} from '../core/callable';
import {requireData} from '../core/collections';
import type {Context} from '../core/context';

/** Returns true after a ContactEvent, or a follow-up in any state. */
export async function hasContactedProvider(
  {collections}: Context,
  providerId: string,
  customerId: string,
): Promise<boolean> {
  const results = await Promise.all(
    [collections.contactEvents, collections.followUps].map(collection =>
      collection
        .where('customerId', '==', customerId)
        .where('providerId', '==', providerId)
        .select()
        .limit(1)
        .get(),
    ),
  );
  return results.some(result => !result.empty);
}

export function getRefusalReason(
  provider: ProviderProfile,
  authorId: string,
  hasContact: boolean,
): ReviewRefusalReason | null {
  if (provider.userId === authorId) {
    return 'ownProfile';
  }
  if (provider.status !== 'Verified') {
    return 'providerUnavailable';
  }
  return hasContact ? null : 'contactRequired';
}

/** Omits a deleted account's review, because its phone number may now belong to another person. */
export const getReviewEligibility = defineUserCallable(
  'getReviewEligibility',
  async (context, user, {providerId}) => {
    const {providers, reviews} = context.collections;
    const [provider, hasContact, ownReviews] = await Promise.all([
      providers.doc(providerId).get(),
      hasContactedProvider(context, providerId, user.id),
      reviews.where('authorId', '==', user.id).where('providerId', '==', providerId).get(),
    ]);
    return {
      refusalReason: getRefusalReason(requireData(provider), user.id, hasContact),
      existingReview: ownReviews.docs.at(0)?.data() ?? null,
    };
  },
);
