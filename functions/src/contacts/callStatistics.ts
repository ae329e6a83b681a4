import {
  getFirstStatisticsDayKey,
  getStatisticsExpiryTime,
  getTehranDayKey,
  type ContactEvent,
} from '@havali/domain';
import {FieldValue, type Transaction} from 'firebase-admin/firestore';
import type {Context} from '../core/context';
import {isCallerMarked, markCaller, type CallOrigin} from './callerMarkers';

/** Returns whether `dayKey` precedes the CALL_STATISTICS_DAY_COUNT days that end with today. */
function isDayExpired(context: Context, dayKey: string): boolean {
  return dayKey < getFirstStatisticsDayKey(context.clock.now());
}

/** Also removes the expired days, which bounds the document's size. */
async function incrementCallerCount(
  context: Context,
  transaction: Transaction,
  {providerId, at}: ContactEvent,
): Promise<void> {
  const reference = context.collections.callStatistics.doc(providerId);
  // Read outside the transaction: a read lock would make concurrent calls abort each other.
  const storedCounts = (await reference.get()).data()?.callerCountsByDay ?? {};
  const expiredDayKeys = Object.keys(storedCounts).filter(dayKey => isDayExpired(context, dayKey));
  const callerCountsByDay = {
    ...Object.fromEntries(expiredDayKeys.map(dayKey => [dayKey, FieldValue.delete()])),
    [getTehranDayKey(at)]: FieldValue.increment(1),
  };
  const expiresAt = new Date(getStatisticsExpiryTime(context.clock.now()));
  transaction.set(reference, {callerCountsByDay, expiresAt}, {merge: true});
}

/** Counts the caller of `event` at most once per Tehran day. Call it before `transaction` writes. */
export async function countCaller(
  context: Context,
  transaction: Transaction,
  event: ContactEvent,
  origin: CallOrigin,
): Promise<void> {
  if (isDayExpired(context, getTehranDayKey(event.at))) {
    return;
  }
  if (!(await isCallerMarked(context, transaction, event, origin))) {
    await incrementCallerCount(context, transaction, event);
  }
  markCaller(context, transaction, event, origin);
}
