import {MAX_ACKNOWLEDGED_ID_COUNT, type StoredNotification} from '@havali/domain';
import {collection, limit, orderBy, query, where} from 'firebase/firestore';
import type {FirebaseClients} from '../firebaseClients';
import {watchDocuments, type Subscribe} from './firestoreReads';

export function watchUnacknowledgedNotifications(
  {firestore}: FirebaseClients,
  recipientId: string,
): Subscribe<StoredNotification[]> {
  return watchDocuments(
    query(
      collection(firestore, 'notifications'),
      where('recipientId', '==', recipientId),
      where('isAcknowledged', '==', false),
      orderBy('createdAt'),
      limit(MAX_ACKNOWLEDGED_ID_COUNT),
    ),
  );
}
