import {FieldValue} from 'firebase-admin/firestore';
import {defineUserCallable} from '../core/callable';
import {requireUser} from '../core/caller';

/**
 * Assigns calls made as a guest to the caller. Event ids are random and unreadable by clients, so
 * knowing one proves that this phone made the call. Unknown and already claimed ids are skipped.
 */
export const claimContactEvents = defineUserCallable('claimContactEvents', (context, user, {ids}) =>
  context.firestore.runTransaction(async transaction => {
    await requireUser(context, user.id, transaction);
    const references = ids.map(id => context.collections.contactEvents.doc(id));
    for (const snapshot of await transaction.getAll(...references)) {
      if (snapshot.data()?.isClaimable) {
        transaction.update(snapshot.ref, {customerId: user.id, isClaimable: FieldValue.delete()});
      }
    }
  }),
);
