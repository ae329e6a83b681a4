import {applyReviewChange, type ProviderProfile, type Review} from '@havali/domain';
import type {Transaction} from 'firebase-admin/firestore';
import type {Context} from '../core/context';
import {saveProvider} from '../listings/saveProvider';
import {raiseProviderVersion} from '../providers/raiseProviderVersion';

/**
 * Writes a review, its provider's aggregates and the listing rows in one commit, without reading
 * other reviews. `previous` is null for a new review. It reads and then writes, like `saveProvider`.
 */
export async function saveReview(
  context: Context,
  transaction: Transaction,
  provider: ProviderProfile,
  previous: Review | null,
  next: Review,
): Promise<void> {
  const summary = applyReviewChange(provider.ratingCounts, previous, next);
  await saveProvider(context, transaction, provider, {...provider, ...summary});
  transaction.set(context.collections.reviews.doc(next.id), next);
  raiseProviderVersion(context, transaction, provider.id);
}
