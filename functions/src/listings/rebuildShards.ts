import type {Transaction} from 'firebase-admin/firestore';
import type {Context} from '../core/context';
import {findStaleProviders, type StaleProvider} from './findStaleProviders';
import {writeNameListing} from './nameListings';
import {ShardEditor} from './ShardEditor';
import {
  createIndexRows,
  getShardAssignments,
  writeShardAssignment,
  type ShardAssignment,
} from './shards';

const MAX_BATCH_PROVIDER_COUNT = 500;
// Keeps a commit of full shards below Firestore's 10 MiB request limit.
const MAX_BATCH_SHARD_COUNT = 30;

/** Names each shard that the repair writes: by id, or by index key while it is still unknown. */
function getAffectedShardKeys({indexKeys, shardIds}: StaleProvider): string[] {
  return [...indexKeys, ...shardIds];
}

/** Groups providers that share shards, so that each shard is rewritten few times. */
function createBatches(staleProviders: StaleProvider[]): StaleProvider[][] {
  const sortedProviders = staleProviders.toSorted((first, second) =>
    getAffectedShardKeys(first).join().localeCompare(getAffectedShardKeys(second).join()),
  );
  const batches: StaleProvider[][] = [];
  let shardKeys = new Set<string>();
  for (const provider of sortedProviders) {
    const batch = batches.at(-1);
    getAffectedShardKeys(provider).forEach(key => shardKeys.add(key));
    if (
      batch &&
      batch.length < MAX_BATCH_PROVIDER_COUNT &&
      shardKeys.size <= MAX_BATCH_SHARD_COUNT
    ) {
      batch.push(provider);
    } else {
      batches.push([provider]);
      shardKeys = new Set(getAffectedShardKeys(provider));
    }
  }
  return batches;
}

async function repairBatch(
  context: Context,
  transaction: Transaction,
  batch: StaleProvider[],
): Promise<void> {
  const ids = batch.map(({providerId}) => providerId);
  const providers = await transaction.getAll(
    ...ids.map(id => context.collections.providers.doc(id)),
  );
  const assignments = await transaction.getAll(
    ...ids.map(id => getShardAssignments(context).doc(id)),
  );

  const editor = new ShardEditor(context, transaction);
  for (const [index, {providerId, shardIds}] of batch.entries()) {
    const assignedShardIds = Object.values(assignments[index].data()?.shardIds ?? {});
    for (const shardId of [...shardIds, ...assignedShardIds]) {
      await editor.removeRow(shardId, providerId);
    }
  }
  const shardIdsByProviderId = new Map<string, ShardAssignment['shardIds']>();
  for (const provider of providers) {
    const shardIds: ShardAssignment['shardIds'] = {};
    for (const [indexKey, row] of createIndexRows(provider.data() ?? null)) {
      shardIds[indexKey] = await editor.addRow(indexKey, row);
    }
    shardIdsByProviderId.set(provider.id, shardIds);
  }

  editor.writeShards();
  for (const provider of providers) {
    writeNameListing(context, transaction, provider.id, provider.data() ?? null);
  }
  for (const [providerId, shardIds] of shardIdsByProviderId) {
    writeShardAssignment(context, transaction, providerId, shardIds);
  }
}

/**
 * Makes the listing index match the provider documents, and returns the number of providers whose
 * rows it rewrote. Each batch reads its providers again in its own transaction, so a concurrent
 * change is never overwritten and an interrupted run can be repeated. Correct shards are not
 * written, which spares every app a download.
 */
export async function rebuildShards(context: Context): Promise<number> {
  const staleProviders = await findStaleProviders(context);
  for (const batch of createBatches(staleProviders)) {
    await context.firestore.runTransaction(transaction => repairBatch(context, transaction, batch));
  }
  return staleProviders.length;
}
