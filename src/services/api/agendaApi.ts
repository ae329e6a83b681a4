import {getTehranDayStart, type AgendaEntry, type EpochMs} from '@havali/domain';
import {collection, limit, orderBy, query, where} from 'firebase/firestore';
import type {FirebaseClients} from '../firebaseClients';
import {watchDocuments, type Subscribe} from './firestoreReads';
import {FIRST_PAGE_SIZES, type FollowUpFilter} from './followUpsApi';

/** An entry is upcoming until the end of its day in Tehran. */
export function watchAgendaEntries(
  {firestore}: FirebaseClients,
  {userId, tab}: Omit<FollowUpFilter, 'role'>,
  now: EpochMs,
  maxCount = FIRST_PAGE_SIZES[tab],
): Subscribe<AgendaEntry[]> {
  const isUpcoming = tab === 'upcoming';
  return watchDocuments(
    query(
      collection(firestore, 'agendaEntries'),
      where('userId', '==', userId),
      where('scheduledAt', isUpcoming ? '>=' : '<', getTehranDayStart(now)),
      orderBy('scheduledAt', isUpcoming ? 'asc' : 'desc'),
      limit(maxCount),
    ),
  );
}
