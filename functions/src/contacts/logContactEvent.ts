import {definePublicCallable} from '../core/callable';
import {requireUser} from '../core/caller';
import {requireData} from '../core/collections';

/** Idempotent on `id`: the app resends a queued call until it is acknowledged. */
export const logContactEvent = definePublicCallable(
  'logContactEvent',
  async (context, {userId}, {id, providerId, at}) => {
    requireData(await context.collections.providers.doc(providerId).get());
    const reference = context.collections.contactEvents.doc(id);
    await context.firestore.runTransaction(async transaction => {
      if (userId !== null) {
        await requireUser(context, userId, transaction);
      }
      if (!(await transaction.get(reference)).exists) {
        transaction.create(reference, {
          id,
          customerId: userId,
          providerId,
          at: Math.min(at, context.clock.now()),
        });
      }
    });
  },
);
