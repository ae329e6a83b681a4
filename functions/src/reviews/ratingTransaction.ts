import type {Transaction} from 'firebase-admin/firestore';
import type {Context} from '../core/context';

const MAX_ATTEMPT_COUNT = 10;

/** The last queued transaction of this instance, by provider id. */
const queueTails = new Map<string, Promise<unknown>>();

/**
 * Runs a transaction that changes a provider's rating after this instance's earlier ones for the
 * same provider. Concurrent transactions on one document abort each other until none commits; with
 * the queue only separate instances contend, and the SDK's retries resolve that.
 */
export async function runRatingTransaction<Result>(
  context: Context,
  providerId: string,
  updateRating: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  const result = Promise.allSettled([queueTails.get(providerId)]).then(() =>
    context.firestore.runTransaction(updateRating, {maxAttempts: MAX_ATTEMPT_COUNT}),
  );
  queueTails.set(providerId, result);
  try {
    return await result;
  } finally {
    if (queueTails.get(providerId) === result) {
      queueTails.delete(providerId);
    }
  }
}
