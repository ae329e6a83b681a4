import {
  DAY_MS,
  FIRST_REVISION,
  createFollowUpSnapshot,
  findNextVisitTime,
  removeProposal,
  type FollowUp,
  type FollowUpClosure,
} from '@havali/domain';
import type {Transaction} from 'firebase-admin/firestore';
import {randomUUID} from 'node:crypto';
import type {Context} from '../core/context';
import {readAddressValues} from './addresses';
import {saveFollowUp} from './saveFollowUp';
import {sweepFollowUps} from './sweepFollowUps';

/** Writes the visit that follows `visit`, if one is due. The caller clears `nextVisitDueAt`. */
export async function createNextVisit(
  context: Context,
  transaction: Transaction,
  visit: FollowUp,
): Promise<void> {
  const {series} = visit;
  const scheduledAt = findNextVisitTime(visit, context.clock.now());
  if (!series || scheduledAt === null) {
    return;
  }
  // A suspension or deletion commits before its cancellations do.
  const [provider, customer] = await Promise.all([
    context.collections.providers.doc(visit.providerId).get(),
    context.collections.users.doc(visit.customerId).get(),
  ]);
  if (provider.data()?.status !== 'Verified' || !customer.exists) {
    return;
  }
  await saveFollowUp(context, transaction, {
    source: {
      ...removeProposal(visit),
      id: randomUUID(),
      scheduledAt,
      series: {...series, visitNumber: series.visitNumber + 1},
      state: 'Confirmed',
      revision: FIRST_REVISION,
      isTimeChanged: false,
      createdAt: context.clock.now(),
    },
    address: await readAddressValues(context, visit),
    actor: 'system',
  });
}

/** Creates the next visit of each series whose current visit has passed. */
export function continueSeries(context: Context): Promise<number> {
  const now = context.clock.now();
  const {followUps} = context.collections;
  const passedVisits = followUps
    .where('series.nextVisitDueAt', '<=', now)
    .orderBy('series.nextVisitDueAt');
  return sweepFollowUps(context, passedVisits, async (transaction, visit) => {
    await createNextVisit(context, transaction, visit);
    transaction.update(followUps.doc(visit.id), {'series.nextVisitDueAt': null, updatedAt: now});
  });
}

/** Makes `visit` the last one of its series on the provider's behalf, and leaves it Confirmed. */
export function truncateSeries(context: Context, transaction: Transaction, visit: FollowUp): void {
  const {id, customerId, series} = visit;
  if (!series?.nextVisitDueAt) {
    return;
  }
  transaction.update(context.collections.followUps.doc(id), {
    series: {...series, visitCount: series.visitNumber, nextVisitDueAt: null},
    updatedAt: context.clock.now(),
  });
  const scheduledAt = series.nextVisitDueAt + series.intervalDayCount * DAY_MS;
  const nextVisit = createFollowUpSnapshot({...removeProposal(visit), scheduledAt});
  context.pushSender.send(transaction, customerId, {
    kind: 'followUpSeriesEnded',
    recipientRole: 'customer',
    actor: 'provider',
    followUp: {...nextVisit, state: 'Cancelled'},
    previous: nextVisit,
  });
}

function getVisitNumber({series}: FollowUp): number {
  return series?.visitNumber ?? 0;
}

/** Returns the visits after `visitNumber`, whose visit `transaction` must have read. */
async function lockLaterVisits(
  context: Context,
  transaction: Transaction,
  seriesId: string,
  visitNumber: number,
): Promise<FollowUp[]> {
  // This query needs no lock: whoever creates a visit holds the lock of the visit before it.
  const {docs} = await context.collections.followUps.where('series.id', '==', seriesId).get();
  const references = docs
    .filter(snapshot => getVisitNumber(snapshot.data()) > visitNumber)
    .map(({ref}) => ref);
  if (references.length === 0) {
    return [];
  }
  const visits = (await transaction.getAll(...references)).flatMap(visit => visit.data() ?? []);
  // The last visit may have gained a successor before it was locked.
  const lastNumber = Math.max(visitNumber, ...visits.map(getVisitNumber));
  return [...visits, ...(await lockLaterVisits(context, transaction, seriesId, lastNumber))];
}

/** Returns the visits that precede `visit` in the series, but were moved to a time after it. */
async function lockPostponedVisits(
  context: Context,
  transaction: Transaction,
  seriesId: string,
  visit: FollowUp,
): Promise<FollowUp[]> {
  const {docs} = await context.collections.followUps.where('series.id', '==', seriesId).get();
  const snapshots = await Promise.all(
    docs
      .filter(snapshot => getVisitNumber(snapshot.data()) < getVisitNumber(visit))
      .filter(snapshot => snapshot.data().scheduledAt > visit.scheduledAt)
      .map(({ref}) => transaction.get(ref)),
  );
  return snapshots.flatMap(snapshot => snapshot.data() ?? []);
}

/**
 * Cancels the visits that were moved past `visit`, and those that were created before the end of the
 * series reached the server.
 */
export async function cancelLaterVisits(
  context: Context,
  transaction: Transaction,
  visit: FollowUp,
  closure: FollowUpClosure,
): Promise<void> {
  const {series} = visit;
  if (!series) {
    return;
  }
  const laterVisits = [
    ...(await lockPostponedVisits(context, transaction, series.id, visit)),
    ...(await lockLaterVisits(context, transaction, series.id, series.visitNumber)),
  ];
  for (const previous of laterVisits.filter(({state}) => state === 'Confirmed')) {
    await saveFollowUp(context, transaction, {
      previous,
      source: {...previous, state: 'Cancelled', closure},
      actor: closure.actor,
    });
  }
}
