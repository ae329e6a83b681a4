import type {ProviderProfile, ReviewRefusalReason} from '@havali/domain';
import {Filter, type Query} from 'firebase-admin/firestore';
import {defineUserCallable} from '../core/callable';
import {requireData} from '../core/collections';
import type {Context} from '../core/context';

export interface ContactHistory {
  /** True after a ContactEvent, or a follow-up in any state. */
  hasContact: boolean;
  hasDoneFollowUp: boolean;
}

async function hasResults(query: Query): Promise<boolean> {
  return !(await query.select().limit(1).get()).empty;
}

export async function readContactHistory(
  {collections}: Context,
  providerId: string,
  customerId: string,
): Promise<ContactHistory> {
  const partyFilter = Filter.and(
    Filter.where('customerId', '==', customerId),
    Filter.where('providerId', '==', providerId),
  );
  const followUps = collections.followUps.where(partyFilter);
  const [hasContactEvent, hasFollowUp, hasDoneFollowUp] = await Promise.all([
    hasResults(collections.contactEvents.where(partyFilter)),
    hasResults(followUps),
    hasResults(followUps.where('state', '==', 'Done')),
  ]);
  return {hasContact: hasContactEvent || hasFollowUp, hasDoneFollowUp};
}

export function getRefusalReason(
  provider: ProviderProfile,
  authorId: string,
  {hasContact}: ContactHistory,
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
    const [provider, history, ownReviews] = await Promise.all([
      providers.doc(providerId).get(),
      readContactHistory(context, providerId, user.id),
      reviews.where('authorId', '==', user.id).where('providerId', '==', providerId).get(),
    ]);
    return {
      refusalReason: getRefusalReason(requireData(provider), user.id, history),
      existingReview: ownReviews.docs.at(0)?.data() ?? null,
    };
  },
);
