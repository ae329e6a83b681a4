import {FieldValue, type DocumentSnapshot, type Transaction} from 'firebase-admin/firestore';
import type {Context} from '../../core/context';
import {createDoneMarker, getDoneMarkerReference} from '../../reviews/doneFollowUpCount';
import type {MigrationStep} from '../migrationStep';

async function recountDoneFollowUps(
  context: Context,
  transaction: Transaction,
  provider: DocumentSnapshot,
): Promise<void> {
  const {followUps, reviews} = context.collections;
  const now = context.clock.now();
  // These queries need no lock: whoever counts a follow-up or saves a review holds the provider's.
  const doneSnapshot = await followUps
    .where('providerId', '==', provider.id)
    .where('state', '==', 'Done')
    .get();
  const reviewSnapshot = await reviews.where('providerId', '==', provider.id).get();

  // Latest first, so that the earliest follow-up of a week is the one that stays in the map.
  const doneFollowUps = doneSnapshot.docs
    .map(document => document.data())
    .sort((first, second) => second.scheduledAt - first.scheduledAt);
  const followUpsByMarkerId = new Map(
    doneFollowUps.map(followUp => [getDoneMarkerReference(context, followUp).id, followUp]),
  );
  const weeklyFollowUps = [...followUpsByMarkerId.values()];
  for (const followUp of weeklyFollowUps) {
    const marker = createDoneMarker(followUp, now);
    if (marker.expiresAt.getTime() > now) {
      transaction.set(getDoneMarkerReference(context, followUp), marker);
    }
  }

  // The follow-ups of deleted accounts cannot be recounted, so their share of the count is kept.
  const deletedCount = Math.max(0, provider.get('doneJobCount') - doneFollowUps.length);
  const pastCount = weeklyFollowUps.filter(({scheduledAt}) => scheduledAt <= now).length;
  transaction.update(provider.ref, {
    doneFollowUpCount: deletedCount + pastCount,
    doneJobCount: FieldValue.delete(),
  });

  const servedCustomerIds = new Set(
    doneFollowUps.filter(({scheduledAt}) => scheduledAt <= now).map(({customerId}) => customerId),
  );
  for (const review of reviewSnapshot.docs) {
    const {hasDoneFollowUp, authorId} = review.data();
    if (hasDoneFollowUp && authorId !== null && !servedCustomerIds.has(authorId)) {
      transaction.update(review.ref, {hasDoneFollowUp: false});
    }
  }
}

/**
 * Format 1 counts every Done follow-up at once. This step must precede the conversion of
 * providers, because `doneJobCount` identifies a provider that has not been recounted.
 */
export const DONE_FOLLOW_UP_COUNT_STEP: MigrationStep = {
  name: 'format2/doneFollowUpCounts',
  collectionName: 'providers',
  migrateDocument: (context, reference) =>
    context.firestore.runTransaction(async transaction => {
      const provider = await transaction.get(reference);
      if (provider.get('doneJobCount') > 0) {
        await recountDoneFollowUps(context, transaction, provider);
      }
    }),
};
