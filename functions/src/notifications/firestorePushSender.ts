import {DAY_MS, MINUTE_MS} from '@havali/domain';
import type {Firestore} from 'firebase-admin/firestore';
import type {Clock, PushSender} from '../core/dependencies';
import {getNotifications} from './collection';

const SMS_FALLBACK_DELAY_MS = 5 * MINUTE_MS;
const NOTIFICATION_TTL_MS = 30 * DAY_MS;

/** Delivers through the `notifications` collection, which the recipient's app listens to. */
export function createFirestorePushSender(firestore: Firestore, clock: Clock): PushSender {
  return {
    send(transaction, recipientId, content) {
      const now = clock.now();
      const reference = getNotifications(firestore).doc();
      transaction.create(reference, {
        ...content,
        id: reference.id,
        recipientId,
        isAcknowledged: false,
        createdAt: now,
        smsDueAt: 'followUp' in content ? now + SMS_FALLBACK_DELAY_MS : null,
        smsAttemptCount: 0,
        isSmsCounted: false,
        expiresAt: new Date(now + NOTIFICATION_TTL_MS),
      });
    },
  };
}
