import {getGroupIndexKey} from '@havali/domain';
import type {Transaction} from 'firebase-admin/firestore';
import pLimit, {type Limit} from 'p-limit';
import type {Context} from './context';

const MAX_ATTEMPT_COUNT = 10;

/** Holds at most one queue for each category group of each city. */
const queuesByIndexKey = new Map<string, Limit>();

function runInQueues<Result>(indexKeys: string[], runTask: () => Promise<Result>): Promise<Result> {
  if (indexKeys.length === 0) {
    return runTask();
  }
  const [indexKey, ...remainingKeys] = indexKeys;
  const runSerially = queuesByIndexKey.get(indexKey) ?? pLimit(1);
  queuesByIndexKey.set(indexKey, runSerially);
  return runSerially(() => runInQueues(remainingKeys, runTask));
}

/**
 * Runs a transaction after this instance's earlier ones for the lists that `providerId` is in. Use
 * it for a frequent change to a provider: concurrent transactions on one provider or listing shard
 * abort each other. With the queues only separate instances contend, and the SDK's retries resolve that.
 */
export async function runQueuedTransaction<Result>(
  context: Context,
  providerId: string | null,
  applyChange: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  const {providers} = context.collections;
  const provider = providerId ? (await providers.doc(providerId).get()).data() : undefined;
  const indexKeys = provider?.groupIds.map(id => getGroupIndexKey(provider.cityId, id)) ?? [];
  // A fixed order keeps two transactions from each holding a queue that the other waits for.
  return runInQueues(indexKeys.sort(), () =>
    context.firestore.runTransaction(applyChange, {maxAttempts: MAX_ATTEMPT_COUNT}),
  );
}
