import type {SupportMessage} from '@havali/domain';
import {collection, limit, orderBy, query, where} from 'firebase/firestore';
import type {FirebaseClients} from '../firebaseClients';
import {watchDocuments, type Subscribe} from './firestoreReads';

export const SUPPORT_PAGE_SIZE = 30;

/** Newest first. */
export function watchSupportMessages(
  {firestore}: FirebaseClients,
  userId: string,
  maxCount: number,
): Subscribe<SupportMessage[]> {
  return watchDocuments(
    query(
      collection(firestore, 'supportMessages'),
      where('userId', '==', userId),
      orderBy('sentAt', 'desc'),
      limit(maxCount),
    ),
  );
}
