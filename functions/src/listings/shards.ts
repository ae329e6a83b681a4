import {
  createListingEntry,
  encodeListingEntry,
  getGroupIndexKey,
  parseShardRows,
  stringifyShardRows,
  type ListingRow,
  type ProviderProfile,
} from '@havali/domain';
import {
  FieldValue,
  type CollectionReference,
  type Timestamp,
  type Transaction,
  type WithFieldValue,
} from 'firebase-admin/firestore';
import {getCollection} from '../core/collections';
import type {Context} from '../core/context';

/**
 * A shard takes no new row once `byteCount` has this value, and an edited row moves out of a shard
 * that it would grow past twice this value. A document thus stays far below Firestore's 1 MiB limit.
 */
export const SHARD_FILL_BYTE_COUNT = 200_000;
export const MAX_SHARD_BYTE_COUNT = 2 * SHARD_FILL_BYTE_COUNT;

/** Shards are emptied but never deleted, because the app downloads only those that changed. */
interface Shard {
  indexKey: string;
  rowsJson: string;
  /** The size of the rows as plain JSON, to which each row adds independently of the others. */
  byteCount: number;
  /** True until the first shard of an index fills. It spares the app a request for a further shard. */
  isOnlyShard: boolean;
  /** The commit time, which orders changes without depending on any instance's clock. */
  updatedAt: Timestamp;
}

/** The shard that holds a provider's row, by index key. The document id is the provider's id. */
export interface ShardAssignment {
  shardIds: Record<string, string>;
}

export function getShards(context: Context): CollectionReference<Shard> {
  return getCollection(context.firestore, 'listingShards');
}

export function getShardAssignments(context: Context): CollectionReference<ShardAssignment> {
  return getCollection(context.firestore, 'shardAssignments');
}

export function writeShardAssignment(
  context: Context,
  transaction: Transaction,
  providerId: string,
  shardIds: ShardAssignment['shardIds'],
): void {
  const reference = getShardAssignments(context).doc(providerId);
  if (Object.keys(shardIds).length > 0) {
    transaction.set(reference, {shardIds});
  } else {
    transaction.delete(reference);
  }
}

export function createShardId(indexKey: string, shardNumber: number): string {
  return `${indexKey}_${shardNumber}`;
}

export function createShard(
  indexKey: string,
  rows: ListingRow[],
  wasOnlyShard = false,
): WithFieldValue<Shard> {
  const byteCount = Buffer.byteLength(JSON.stringify(rows));
  return {
    indexKey,
    rowsJson: stringifyShardRows(rows),
    byteCount,
    isOnlyShard: wasOnlyShard && byteCount < SHARD_FILL_BYTE_COUNT,
    updatedAt: FieldValue.serverTimestamp(),
  };
}

export function parseRows({rowsJson}: Shard): ListingRow[] {
  return parseShardRows(rowsJson);
}

/** Includes the comma that separates the row from the next one. */
export function measureRowByteCount(row: ListingRow): number {
  return Buffer.byteLength(`${JSON.stringify(row)},`);
}

/** Returns the provider's row for each index that must list it, by index key. */
export function createIndexRows(provider: ProviderProfile | null): Map<string, ListingRow> {
  const rows = new Map<string, ListingRow>();
  if (provider?.status === 'Verified') {
    const listingRow = encodeListingEntry(createListingEntry(provider));
    for (const groupId of provider.groupIds) {
      rows.set(getGroupIndexKey(provider.cityId, groupId), listingRow);
    }
  }
  return rows;
}
