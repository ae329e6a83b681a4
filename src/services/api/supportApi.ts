import type {EpochMs, SupportMessage} from '@havali/domain';
import {collection, limit, orderBy, query, startAfter, where, type Query} from 'firebase/firestore';
import type {FirebaseClients} from '../firebaseClients';
import {fetchDocuments, watchDocuments, type Subscribe} from './firestoreReads';

export const SUPPORT_PAGE_SIZE = 30;

/** A page lists its messages newest first. */
function createPageQuery({firestore}: FirebaseClients, userId: string): Query {
  return query(
    collection(firestore, 'supportMessages'),
    where('userId', '==', userId),
    orderBy('sentAt', 'desc'),
    limit(SUPPORT_PAGE_SIZE),
  );
}

export function watchNewestMessages(
  firebase: FirebaseClients,
  userId: string,
): Subscribe<SupportMessage[]> {
  return watchDocuments(createPageQuery(firebase, userId));
}

/** `sentAt` is unique within a thread, so `sentBefore` is a complete cursor. */
export function fetchOlderMessages(
  firebase: FirebaseClients,
  userId: string,
  sentBefore: EpochMs,
): Promise<SupportMessage[]> {
  return fetchDocuments(query(createPageQuery(firebase, userId), startAfter(sentBefore)));
}
