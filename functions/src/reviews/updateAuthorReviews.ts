import {isDeepStrictEqual} from 'node:util';
import type {Review} from '@havali/domain';
import type {Transaction} from 'firebase-admin/firestore';
import type {Context} from '../core/context';
import {raiseProviderVersion} from '../providers/raiseProviderVersion';

/** Applies `fields` to every review by `authorId`. It reads and then writes, like `saveProvider`. */
export async function updateAuthorReviews(
  context: Context,
  transaction: Transaction,
  authorId: string,
  fields: Partial<Pick<Review, 'authorId' | 'authorName'>>,
): Promise<void> {
  const {providers, reviews} = context.collections;
  const {docs} = await transaction.get(reviews.where('authorId', '==', authorId));
  const outdatedReviews = docs.filter(
    review => !isDeepStrictEqual(review.data(), {...review.data(), ...fields}),
  );
  if (outdatedReviews.length === 0) {
    return;
  }
  const reviewedProviders = await transaction.getAll(
    ...outdatedReviews.map(review => providers.doc(review.data().providerId)),
  );
  outdatedReviews.forEach(review => transaction.update(review.ref, fields));
  // A provider's reviews outlive its document while its account is being deleted.
  for (const {id} of reviewedProviders.filter(provider => provider.exists)) {
    raiseProviderVersion(context, transaction, id);
  }
}
