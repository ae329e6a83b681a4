import {getStatisticsExpiryTime, getTehranDayKey, type ContactEvent} from '@havali/domain';
import type {DocumentReference, Transaction} from 'firebase-admin/firestore';
import {getCollection} from '../core/collections';
import {computeKeyedHash, type Context} from '../core/context';
import {getNetworkAddress} from '../core/networkAddress';

/** Marks a caller as counted for one provider and day. Its id is a keyed hash of the three. */
interface CallerMarker {
  /** A Firestore TTL policy deletes the document after this time. */
  expiresAt: Date;
}

export interface CallOrigin {
  installationId: string;
  ipAddress: string;
  /** Null for a guest. */
  phone: string | null;
}

/** A client chooses `installationId` freely, so each caller also has a key that it cannot choose. */
function listCallerKeys({installationId, ipAddress, phone}: CallOrigin): string[] {
  return [
    `installation:${installationId}`,
    phone === null ? `network:${getNetworkAddress(ipAddress)}` : `phone:${phone}`,
  ];
}

/** A client also chooses `at`, so the markers cover both that day and the day of arrival. */
function listMarkerReferences(
  context: Context,
  {providerId, at}: ContactEvent,
  callerKeys: string[],
): DocumentReference<CallerMarker>[] {
  const markers = getCollection<CallerMarker>(context.firestore, 'callerMarkers');
  const dayKeys = new Set([getTehranDayKey(at), getTehranDayKey(context.clock.now())]);
  return [...dayKeys].flatMap(dayKey =>
    [...new Set(callerKeys)].map(callerKey =>
      markers.doc(computeKeyedHash(context, 'callerMarker', providerId, dayKey, callerKey)),
    ),
  );
}

export async function isCallerMarked(
  context: Context,
  transaction: Transaction,
  event: ContactEvent,
  origin: CallOrigin,
): Promise<boolean> {
  const references = listMarkerReferences(context, event, listCallerKeys(origin));
  return (await transaction.getAll(...references)).some(marker => marker.exists);
}

/** Also marks a signed-in caller as a guest, so that signing out does not count them again. */
export function markCaller(
  context: Context,
  transaction: Transaction,
  event: ContactEvent,
  origin: CallOrigin,
): void {
  const callerKeys = [...listCallerKeys(origin), ...listCallerKeys({...origin, phone: null})];
  // A call that was queued offline can arrive for as long as its day is in the statistics.
  const expiresAt = new Date(getStatisticsExpiryTime(context.clock.now()));
  for (const reference of listMarkerReferences(context, event, callerKeys)) {
    transaction.set(reference, {expiresAt});
  }
}
