import type {EpochMs, FollowUpNotificationContent, StoredNotification} from '@havali/domain';
import type {CollectionReference, Firestore, Query} from 'firebase-admin/firestore';
import {getCollection} from '../core/collections';

export type NotificationDocument = StoredNotification & {
  /** The time of the next SMS attempt; null when no SMS is pending. */
  smsDueAt: EpochMs | null;
  /** The requests that the gateway may have delivered. A refused one does not count. */
  smsAttemptCount: number;
  /** True once the SMS has counted against the caps, so that a retry does not count again. */
  isSmsCounted: boolean;
  /** A Firestore TTL policy deletes the document after this time. */
  expiresAt: Date;
};

export type FollowUpNotificationDocument = NotificationDocument & FollowUpNotificationContent;

export const ACKNOWLEDGED_FIELDS = {isAcknowledged: true, smsDueAt: null};

export function getNotifications(firestore: Firestore): CollectionReference<NotificationDocument> {
  return getCollection(firestore, 'notifications');
}

export function getFollowUpNotifications(
  firestore: Firestore,
  followUpId: string,
): Query<FollowUpNotificationDocument> {
  return getNotifications(firestore).where(
    'followUp.id',
    '==',
    followUpId,
  ) as Query<FollowUpNotificationDocument>;
}
