import {NOTIFICATION_TTL_MS} from '@havali/domain';
import type {Firestore} from 'firebase-admin/firestore';
import type {Clock, PushSender} from '../core/dependencies';
import {getNotifications} from './collection';
import {findFirstSmsTime} from './smsSchedule';

/** Delivers through the `notifications` collection, which the recipient's app listens to. */
export function createFirestorePushSender(firestore: Firestore, clock: Clock): PushSender {
  return {
    send(transaction, recipientId, content) {
      const now = clock.now();
      const reference = getNotifications(firestore).doc();
      const notification = {
        ...content,
        id: reference.id,
        recipientId,
        isAcknowledged: false,
        createdAt: now,
      };
      transaction.create(reference, {
        ...notification,
        smsDueAt: findFirstSmsTime(notification),
        smsAttemptCount: 0,
        isSmsCounted: false,
        expiresAt: new Date(now + NOTIFICATION_TTL_MS),
      });
    },
  };
}
