import {
  MAX_ACKNOWLEDGED_ID_COUNT,
  type FollowUpNotificationContent,
  type StoredNotification,
} from '@havali/domain';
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

/** Sorts on the phone, because ordering these few documents would need a composite index. */
export function watchLastFollowUpNotification(
  {firestore}: FirebaseClients,
  recipientId: string,
  followUpId: string,
): Subscribe<FollowUpNotificationContent | null> {
  const subscribe = watchDocuments<StoredNotification & FollowUpNotificationContent>(
    query(
      collection(firestore, 'notifications'),
      where('recipientId', '==', recipientId),
      where('followUp.id', '==', followUpId),
    ),
  );
  return (onData, onError) =>
    subscribe(notifications => {
      notifications.sort((first, second) => first.createdAt - second.createdAt);
      onData(notifications.at(-1) ?? null);
    }, onError);
}
