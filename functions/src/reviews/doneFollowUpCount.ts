// A Done follow-up is public (in `doneFollowUpCount` and as `hasDoneFollowUp`) once its time has
// passed, and is counted once per customer number, provider and week.
import {convertToTehranTime, getTehranDayStart, type EpochMs, type FollowUp} from '@havali/domain';
import type {
  CollectionReference,
  DocumentReference,
  QueryDocumentSnapshot,
  Transaction,
} from 'firebase-admin/firestore';
import {getCollection, requireData} from '../core/collections';
import {computeKeyedHash, type Context} from '../core/context';
import {runQueuedTransaction} from '../core/queuedTransaction';
import {sweepDocuments} from '../core/sweepDocuments';
import {saveProvider} from '../listings/saveProvider';
import {raiseProviderVersion} from '../providers/raiseProviderVersion';

/** Its id is a keyed hash of the provider, number and week, so a new account does not reset it. */
interface DoneMarker {
  followUpId: string;
  /** When the follow-up will be counted; null once it has been. */
  dueAt: EpochMs | null;
  /** A Firestore TTL policy deletes the document after this time. */
  expiresAt: Date;
}

/** From the start of the week, because a follow-up can be marked done after its week has ended. */
const MARKER_TTL_DAY_COUNT = 14;

function getDoneMarkers(context: Context): CollectionReference<DoneMarker> {
  return getCollection(context.firestore, 'doneMarkers');
}

function getWeekStart(instant: EpochMs): EpochMs {
  return getTehranDayStart(instant, -convertToTehranTime(instant).weekdayIndex);
}

export function getDoneMarkerReference(
  context: Context,
  {providerId, customerPhone, scheduledAt}: FollowUp,
): DocumentReference<DoneMarker> {
  const weekKey = String(getWeekStart(scheduledAt));
  return getDoneMarkers(context).doc(
    computeKeyedHash(context, 'doneMarker', providerId, customerPhone, weekKey),
  );
}

export function createDoneMarker({id, scheduledAt}: FollowUp, now: EpochMs): DoneMarker {
  return {
    followUpId: id,
    dueAt: scheduledAt > now ? scheduledAt : null,
    expiresAt: new Date(getTehranDayStart(getWeekStart(scheduledAt), MARKER_TTL_DAY_COUNT)),
  };
}

async function publishDoneFollowUp(
  context: Context,
  transaction: Transaction,
  {providerId, customerId}: FollowUp,
): Promise<void> {
  const {providers, reviews} = context.collections;
  const provider = requireData(await transaction.get(providers.doc(providerId)));
  const customerReviews = await transaction.get(
    reviews.where('providerId', '==', providerId).where('authorId', '==', customerId),
  );
  await saveProvider(context, transaction, provider, {
    ...provider,
    doneFollowUpCount: provider.doneFollowUpCount + 1,
  });
  for (const review of customerReviews.docs) {
    transaction.update(review.ref, {hasDoneFollowUp: true});
    raiseProviderVersion(context, transaction, provider.id);
  }
}

/** Counts `followUp` now or at its time. It reads and then writes, like `saveProvider`. */
export async function recordDoneFollowUp(
  context: Context,
  transaction: Transaction,
  followUp: FollowUp,
): Promise<void> {
  const reference = getDoneMarkerReference(context, followUp);
  const {dueAt = Infinity} = (await transaction.get(reference)).data() ?? {};
  const hasEarlierFollowUp = dueAt === null || dueAt < followUp.scheduledAt;
  if (hasEarlierFollowUp) {
    return;
  }
  const marker = createDoneMarker(followUp, context.clock.now());
  if (marker.dueAt === null) {
    await publishDoneFollowUp(context, transaction, followUp);
  }
  transaction.set(reference, marker);
}

async function countDueFollowUp(
  context: Context,
  marker: QueryDocumentSnapshot<DoneMarker>,
): Promise<void> {
  const {followUps} = context.collections;
  const providerId = (await followUps.doc(marker.data().followUpId).get()).data()?.providerId;
  await runQueuedTransaction(context, providerId ?? null, async transaction => {
    const {followUpId, dueAt} = requireData(await transaction.get(marker.ref));
    const followUp = (await transaction.get(followUps.doc(followUpId))).data();
    // A client chooses the id, so another follow-up may have taken that of a deleted one.
    const isSameFollowUp =
      followUp?.state === 'Done' && getDoneMarkerReference(context, followUp).id === marker.id;
    if (isSameFollowUp && dueAt !== null) {
      await publishDoneFollowUp(context, transaction, followUp);
    }
    transaction.update(marker.ref, {dueAt: null});
  });
}

/** Counts the follow-ups that were marked done early, and whose time has now passed. */
export function countDueFollowUps(context: Context): Promise<number> {
  const dueMarkers = getDoneMarkers(context).where('dueAt', '<=', context.clock.now());
  return sweepDocuments(dueMarkers.orderBy('dueAt'), marker => countDueFollowUp(context, marker));
}
