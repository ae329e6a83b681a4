import type {EpochMs, StoredNotification} from '@havali/domain';
import type {CollectionReference, Firestore} from 'firebase-admin/firestore';
import {getCollection} from '../core/collections';

export type NotificationDocument = StoredNotification & {
  /** The time of the next SMS attempt; null when no SMS is pending. */
  smsDueAt: EpochMs | null;
  smsAttemptCount: number;
  /** True once the SMS has counted against the caps, so that a retry does not count again. */
  isSmsCounted: boolean;
  /** A Firestore TTL policy deletes the document after this time. */
  expiresAt: Date;
};

export function getNotifications(firestore: Firestore): CollectionReference<NotificationDocument> {
  return getCollection(firestore, 'notifications');
}
