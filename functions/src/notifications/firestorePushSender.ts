import type {Firestore} from 'firebase-admin/firestore';
import type {Clock, PushSender} from '../core/dependencies';

/** Delivers through the `notifications` collection, which the recipient's app listens to. */
export function createFirestorePushSender(firestore: Firestore, clock: Clock): PushSender {
  return {
    send(transaction, recipientId, content) {
      const reference = firestore.collection('notifications').doc();
      transaction.create(reference, {
        id: reference.id,
        recipientId,
        ...content,
        createdAt: clock.now(),
      });
    },
  };
}
