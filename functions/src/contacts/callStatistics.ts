import {
  CALL_STATISTICS_DAY_COUNT,
  getTehranDayKey,
  getTehranDayStart,
  type ContactEvent,
} from '@havali/domain';
import {FieldValue, type DocumentReference, type Transaction} from 'firebase-admin/firestore';
import {getCollection} from '../core/collections';
import {computeKeyedHash, type Context} from '../core/context';

/** Marks a caller as counted for one provider and day. Its id is a keyed hash of the three. */
interface CallerMarker {
  /** A Firestore TTL policy deletes the document after this time. */
  expiresAt: Date;
}

/** A caller is recognized by installation or by account, so signing in does not count them again. */
function getMarkerReferences(
  context: Context,
  {providerId, customerId, at}: ContactEvent,
  installationId: string,
): DocumentReference<CallerMarker>[] {
  const markers = getCollection<CallerMarker>(context.firestore, 'callerMarkers');
  const callerKeys = [`installation:${installationId}`];
  if (customerId !== null) {
    callerKeys.push(`user:${customerId}`);
  }
  return callerKeys.map(callerKey =>
    markers.doc(
      computeKeyedHash(context, 'callerMarker', providerId, getTehranDayKey(at), callerKey),
    ),
  );
}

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
  installationId: string,
): Promise<void> {
  if (isDayExpired(context, getTehranDayKey(event.at))) {
    return;
  }
  const markers = await transaction.getAll(...getMarkerReferences(context, event, installationId));
  if (markers.every(marker => !marker.exists)) {
    await incrementCallerCount(context, transaction, event);
  }
  // A call that was queued offline can arrive for as long as its day is in the statistics.
  const expiresAt = new Date(getTehranDayStart(event.at, CALL_STATISTICS_DAY_COUNT));
  for (const marker of markers) {
    transaction.set(marker.ref, {expiresAt});
  }
}
