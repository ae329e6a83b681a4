import {AppError} from '@havali/domain';
import {defineUserCallable} from '../core/callable';
import {ACKNOWLEDGED_FIELDS, getNotifications} from './collection';

/** Records delivery to a phone, which cancels the SMS fallback. An expired or replaced id is ignored. */
export const acknowledgeNotifications = defineUserCallable(
  'acknowledgeNotifications',
  async ({firestore}, user, {ids}) => {
    const references = ids.map(id => getNotifications(firestore).doc(id));
    await firestore.runTransaction(async transaction => {
      const snapshots = await transaction.getAll(...references);
      for (const snapshot of snapshots.filter(({exists}) => exists)) {
        if (snapshot.get('recipientId') !== user.id) {
          throw new AppError('forbidden', `Notification ${snapshot.id} has another recipient`);
        }
        transaction.update(snapshot.ref, ACKNOWLEDGED_FIELDS);
      }
    });
  },
);
