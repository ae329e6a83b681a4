import {isDeepStrictEqual} from 'node:util';
import type {ProviderProfile} from '@havali/domain';
import type {Transaction} from 'firebase-admin/firestore';
import type {Context} from '../core/context';
import {writeNameListing} from './nameListings';
import {ShardEditor} from './ShardEditor';
import {createIndexRows, getShardAssignments, writeShardAssignment} from './shards';

async function updateListings(
  context: Context,
  transaction: Transaction,
  providerId: string,
  previous: ProviderProfile | null,
  next: ProviderProfile | null,
): Promise<void> {
  const previousRows = createIndexRows(previous);
  const nextRows = createIndexRows(next);
  const changedKeys = [...new Set([...previousRows.keys(), ...nextRows.keys()])]
    .filter(indexKey => !isDeepStrictEqual(previousRows.get(indexKey), nextRows.get(indexKey)))
    // A fixed lock order keeps concurrent transactions from deadlocking across shards.
    .sort();
  if (changedKeys.length === 0) {
    return;
  }

  const assignment = await transaction.get(getShardAssignments(context).doc(providerId));
  const shardIds = {...assignment.data()?.shardIds};
  const editor = new ShardEditor(context, transaction);
  for (const indexKey of changedKeys) {
    const previousShardId: string | undefined = shardIds[indexKey];
    if (previousShardId) {
      await editor.removeRow(previousShardId, providerId);
      delete shardIds[indexKey];
    }
    const row = nextRows.get(indexKey);
    if (row) {
      shardIds[indexKey] = await editor.addRow(indexKey, row, previousShardId);
    }
  }
  editor.writeShards();
  writeShardAssignment(context, transaction, providerId, shardIds);
  writeNameListing(context, transaction, providerId, next);
}

/**
 * Writes a provider document and its listings in one commit; every change to a provider
 * goes through it. `previous` is the document as `transaction` read it, or null for a new provider.
 * It reads and then writes, so call it after the transaction's other reads and before its writes.
 */
export async function saveProvider(
  context: Context,
  transaction: Transaction,
  previous: ProviderProfile | null,
  next: ProviderProfile,
): Promise<void> {
  await updateListings(context, transaction, next.id, previous, next);
  transaction.set(context.collections.providers.doc(next.id), next);
}

/** Deletes a provider document and its listings. It reads and then writes, like `saveProvider`. */
export async function deleteProvider(
  context: Context,
  transaction: Transaction,
  provider: ProviderProfile,
): Promise<void> {
  await updateListings(context, transaction, provider.id, provider, null);
  transaction.delete(context.collections.providers.doc(provider.id));
}
