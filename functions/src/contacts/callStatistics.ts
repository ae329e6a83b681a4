import {
  CALL_STATISTICS_DAY_COUNT,
  getTehranDayKey,
  getTehranDayStart,
  type ContactEvent,
} from '@havali/domain';
import {FieldValue, type Transaction} from 'firebase-admin/firestore';
import type {Context} from '../core/context';
import {isCallerMarked, markCaller, type CallOrigin} from './callerMarkers';

function isDayExpired(context: Context, dayKey: string): boolean {
  return (
    dayKey <= getTehranDayKey(getTehranDayStart(context.clock.now(), -CALL_STATISTICS_DAY_COUNT))
  );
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
  transaction.set(reference, {callerCountsByDay}, {merge: true});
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
