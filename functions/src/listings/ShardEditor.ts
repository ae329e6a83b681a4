import {getRowProviderId, type ListingRow} from '@havali/domain';
import type {Transaction} from 'firebase-admin/firestore';
import type {Context} from '../core/context';
import {
  MAX_SHARD_BYTE_COUNT,
  SHARD_FILL_BYTE_COUNT,
  createShard,
  createShardId,
  getShards,
  measureRowByteCount,
  parseRows,
} from './shards';

interface ShardDraft {
  indexKey: string;
  rowsByProviderId: Map<string, ListingRow>;
  byteCount: number;
  isOnlyShard: boolean;
}

function appendRow(draft: ShardDraft, row: ListingRow): void {
  draft.rowsByProviderId.set(getRowProviderId(row), row);
  draft.byteCount += measureRowByteCount(row);
}

/** Buffers row changes, because a transaction must finish its reads before its first write. */
export class ShardEditor {
  private readonly draftsByShardId = new Map<string, ShardDraft>();
  private readonly storedByteCountsByIndexKey = new Map<string, Map<string, number>>();

  constructor(
    private readonly context: Context,
    private readonly transaction: Transaction,
  ) {}

  async removeRow(shardId: string, providerId: string): Promise<void> {
    const draft = await this.readDraft(shardId);
    const row = draft?.rowsByProviderId.get(providerId);
    if (draft && row) {
      draft.rowsByProviderId.delete(providerId);
      draft.byteCount -= measureRowByteCount(row);
    }
  }

  /** Adds `row` to `preferredShardId` if it fits, or else to an open shard. Returns the shard id. */
  async addRow(indexKey: string, row: ListingRow, preferredShardId?: string): Promise<string> {
    const shardId =
      preferredShardId && (await this.hasCapacity(preferredShardId, row))
        ? preferredShardId
        : await this.findOpenShardId(indexKey);
    const draft = (await this.readDraft(shardId)) ?? {
      indexKey,
      rowsByProviderId: new Map(),
      byteCount: 0,
      isOnlyShard:
        shardId === createShardId(indexKey, 0) &&
        (await this.readStoredByteCounts(indexKey)).size === 0,
    };
    appendRow(draft, row);
    this.draftsByShardId.set(shardId, draft);
    return shardId;
  }

  writeShards(): void {
    for (const [shardId, {indexKey, rowsByProviderId, isOnlyShard}] of this.draftsByShardId) {
      const shard = createShard(indexKey, [...rowsByProviderId.values()], isOnlyShard);
      this.transaction.set(getShards(this.context).doc(shardId), shard);
    }
  }

  private async readDraft(shardId: string): Promise<ShardDraft | undefined> {
    if (!this.draftsByShardId.has(shardId)) {
      const shard = (await this.transaction.get(getShards(this.context).doc(shardId))).data();
      if (shard) {
        this.draftsByShardId.set(shardId, {
          indexKey: shard.indexKey,
          rowsByProviderId: new Map(parseRows(shard).map(row => [getRowProviderId(row), row])),
          byteCount: shard.byteCount,
          isOnlyShard: shard.isOnlyShard,
        });
      }
    }
    return this.draftsByShardId.get(shardId);
  }

  private async hasCapacity(shardId: string, row: ListingRow): Promise<boolean> {
    const byteCount = (await this.readDraft(shardId))?.byteCount ?? 0;
    return byteCount + measureRowByteCount(row) <= MAX_SHARD_BYTE_COUNT;
  }

  private async readStoredByteCounts(indexKey: string): Promise<Map<string, number>> {
    let byteCounts = this.storedByteCountsByIndexKey.get(indexKey);
    if (!byteCounts) {
      const shards = await this.transaction.get(
        getShards(this.context).where('indexKey', '==', indexKey).select('byteCount'),
      );
      byteCounts = new Map(shards.docs.map(shard => [shard.id, shard.get('byteCount')]));
      this.storedByteCountsByIndexKey.set(indexKey, byteCounts);
    }
    return byteCounts;
  }

  private async findOpenShardId(indexKey: string): Promise<string> {
    const storedByteCounts = await this.readStoredByteCounts(indexKey);
    for (let shardNumber = 0; ; shardNumber++) {
      const shardId = createShardId(indexKey, shardNumber);
      const byteCount =
        this.draftsByShardId.get(shardId)?.byteCount ?? storedByteCounts.get(shardId) ?? 0;
      if (byteCount < SHARD_FILL_BYTE_COUNT) {
        return shardId;
      }
    }
  }
}
