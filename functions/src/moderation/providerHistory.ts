import type {ProviderHistory, ProviderProfile, RatingCounts} from '@havali/domain';
import type {DocumentReference, Transaction} from 'firebase-admin/firestore';
import {getCollection} from '../core/collections';
import {computeKeyedHash, type Context} from '../core/context';
import {getReports} from './reports';

/** The id derives from `phone`, so that the record outlives the account. */
export function getProviderHistoryReference(
  context: Context,
  phone: string,
): DocumentReference<ProviderHistory> {
  return getCollection<ProviderHistory>(context.firestore, 'providerHistories').doc(
    computeKeyedHash(context, 'providerHistory', phone),
  );
}

export function mergeProviderHistories(
  history: ProviderHistory,
  other: ProviderHistory | undefined,
): ProviderHistory {
  if (!other) {
    return history;
  }
  return {
    suspensionReason: history.suspensionReason ?? other.suspensionReason,
    reportCount: history.reportCount + other.reportCount,
    ratingCounts: history.ratingCounts.map(
      (count, index) => count + other.ratingCounts[index],
    ) as RatingCounts,
    deletedAt: Math.max(history.deletedAt, other.deletedAt),
  };
}

/** Returns the history of `phone` with `provider` added, or null when `provider` adds nothing. */
export async function computeProviderHistory(
  context: Context,
  transaction: Transaction,
  phone: string,
  provider: ProviderProfile,
): Promise<ProviderHistory | null> {
  const reports = await transaction.get(getReports(context).where('providerId', '==', provider.id));
  const reportCount = reports.docs.filter(report => report.data().reviewId === null).length;
  const isSuspended = provider.status === 'Suspended';
  if (!isSuspended && reportCount === 0 && provider.reviewCount === 0) {
    return null;
  }
  const previous = (await transaction.get(getProviderHistoryReference(context, phone))).data();
  const history = {
    suspensionReason: isSuspended ? provider.statusReason : null,
    reportCount,
    ratingCounts: provider.ratingCounts,
    deletedAt: context.clock.now(),
  };
  return mergeProviderHistories(history, previous);
}
