import type {Transaction} from 'firebase-admin/firestore';
import pLimit from 'p-limit';
import type {Context} from './context';

const MAX_ATTEMPT_COUNT = 10;

const runSerially = pLimit(1);

/**
 * Runs a transaction after this instance's earlier queued ones. Use it for a frequent change to a
 * provider: concurrent transactions on one provider or listing shard abort each other. With the
 * queue only separate instances contend, and the SDK's retries resolve that.
 */
export function runQueuedTransaction<Result>(
  context: Context,
  applyChange: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  return runSerially(() =>
    context.firestore.runTransaction(applyChange, {maxAttempts: MAX_ATTEMPT_COUNT}),
  );
}
