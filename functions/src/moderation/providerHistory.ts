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
  return {
    suspensionReason: isSuspended ? provider.statusReason : (previous?.suspensionReason ?? null),
    reportCount: reportCount + (previous?.reportCount ?? 0),
    ratingCounts: provider.ratingCounts.map(
      (count, index) => count + (previous?.ratingCounts[index] ?? 0),
    ) as RatingCounts,
    deletedAt: context.clock.now(),
  };
}
