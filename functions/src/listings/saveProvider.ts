import {isDeepStrictEqual} from 'node:util';
import type {IndexRow, ProviderProfile} from '@havali/domain';
import type {Transaction} from 'firebase-admin/firestore';
import type {Context} from '../core/context';
import {
  MAX_SHARD_BYTE_COUNT,
  SHARD_FILL_BYTE_COUNT,
  createIndexRows,
  createShard,
  createShardId,
  getShardAssignments,
  getShards,
} from './shards';

interface ShardWrite {
  shardId: string;
  indexKey: string;
  rows: IndexRow[];
}

interface RowChange {
  providerId: string;
  indexKey: string;
  /** Undefined when the provider is not yet in this index. */
  shardId: string | undefined;
  /** Undefined when the provider leaves this index. */
  row: IndexRow | undefined;
}

async function readOtherRows(
  context: Context,
  transaction: Transaction,
  shardId: string,
  providerId: string,
): Promise<IndexRow[]> {
  const shard = (await transaction.get(getShards(context).doc(shardId))).data();
  const rows = shard ? (JSON.parse(shard.rowsJson) as IndexRow[]) : [];
  return rows.filter(([id]) => id !== providerId);
}

async function findOpenShardId(
  context: Context,
  transaction: Transaction,
  indexKey: string,
): Promise<string> {
  const shards = await transaction.get(
    getShards(context).where('indexKey', '==', indexKey).select('byteCount'),
  );
  const openShard = shards.docs.find(shard => shard.get('byteCount') < SHARD_FILL_BYTE_COUNT);
  return openShard?.id ?? createShardId(indexKey, shards.size);
}

/** When the change has a row, the last write is to the shard that holds it. */
async function planShardWrites(
  context: Context,
  transaction: Transaction,
  {providerId, indexKey, shardId, row}: RowChange,
): Promise<ShardWrite[]> {
  const writes: ShardWrite[] = [];
  if (shardId) {
    const otherRows = await readOtherRows(context, transaction, shardId, providerId);
    if (row && Buffer.byteLength(JSON.stringify([...otherRows, row])) <= MAX_SHARD_BYTE_COUNT) {
      return [{shardId, indexKey, rows: [...otherRows, row]}];
    }
    writes.push({shardId, indexKey, rows: otherRows});
  }
  if (row) {
    const openShardId = await findOpenShardId(context, transaction, indexKey);
    const otherRows = await readOtherRows(context, transaction, openShardId, providerId);
    writes.push({shardId: openShardId, indexKey, rows: [...otherRows, row]});
  }
  return writes;
}

async function updateIndexRows(
  context: Context,
  transaction: Transaction,
  providerId: string,
  previousRows: Map<string, IndexRow>,
  nextRows: Map<string, IndexRow>,
): Promise<void> {
  const changedKeys = [...new Set([...previousRows.keys(), ...nextRows.keys()])]
    .filter(indexKey => !isDeepStrictEqual(previousRows.get(indexKey), nextRows.get(indexKey)))
    // A fixed lock order keeps concurrent transactions from deadlocking across shards.
    .sort();
  if (changedKeys.length === 0) {
    return;
  }

  const assignment = getShardAssignments(context).doc(providerId);
  const shardIds = new Map(
    Object.entries((await transaction.get(assignment)).data()?.shardIds ?? {}),
  );
  const writes: ShardWrite[] = [];
  for (const indexKey of changedKeys) {
    const change = {
      providerId,
      indexKey,
      shardId: shardIds.get(indexKey),
      row: nextRows.get(indexKey),
    };
    writes.push(...(await planShardWrites(context, transaction, change)));
    if (change.row) {
      shardIds.set(indexKey, writes[writes.length - 1].shardId);
    } else {
      shardIds.delete(indexKey);
    }
  }

  for (const {shardId, indexKey, rows} of writes) {
    transaction.set(getShards(context).doc(shardId), createShard(indexKey, rows));
  }
  if (shardIds.size > 0) {
    transaction.set(assignment, {shardIds: Object.fromEntries(shardIds)});
  } else {
    transaction.delete(assignment);
  }
}

/**
 * Writes a provider document and its listing index rows in one commit; every change to a provider
 * goes through it. `previous` is the document as `transaction` read it, or null for a new provider.
 * It reads and then writes, so call it after the transaction's other reads and before its writes.
 */
export async function saveProvider(
  context: Context,
  transaction: Transaction,
  previous: ProviderProfile | null,
  next: ProviderProfile,
): Promise<void> {
  const previousRows = previous ? createIndexRows(previous) : new Map<string, IndexRow>();
  await updateIndexRows(context, transaction, next.id, previousRows, createIndexRows(next));
  transaction.set(context.collections.providers.doc(next.id), next);
}

/** Deletes a provider document and its index rows. It reads and then writes, like `saveProvider`. */
export async function deleteProvider(
  context: Context,
  transaction: Transaction,
  provider: ProviderProfile,
): Promise<void> {
  await updateIndexRows(context, transaction, provider.id, createIndexRows(provider), new Map());
  transaction.delete(context.collections.providers.doc(provider.id));
}
