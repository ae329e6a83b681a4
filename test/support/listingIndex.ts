import type {ProviderProfile} from '@havali/domain';
import type {Context} from '../../functions/src/core/context';
import {saveProvider} from '../../functions/src/listings/saveProvider';
import {getShards, parseRows} from '../../functions/src/listings/shards';
import {readDocuments} from './testContext';

/** Returns the provider ids in every shard, by shard id. */
export async function readShardContents(context: Context) {
  const {docs} = await getShards(context).get();
  return Object.fromEntries(
    docs.map(shard => [shard.id, parseRows(shard.data()).map(([id]) => id)]),
  );
}

/** Returns every row with its index key, in an order that does not depend on the sharding. */
export async function readIndexRows(context: Context) {
  const shards = await readDocuments(getShards(context));
  return shards
    .flatMap(shard => parseRows(shard).map(row => JSON.stringify([shard.indexKey, ...row])))
    .sort();
}

export async function readListedNames(context: Context, indexKey = 'tehran_group_plumbing') {
  const shards = await readDocuments(getShards(context).where('indexKey', '==', indexKey));
  return shards.flatMap(parseRows).map(([, displayName]) => displayName);
}

export function changeProvider(
  context: Context,
  provider: ProviderProfile,
  changes: Partial<ProviderProfile>,
) {
  return context.firestore.runTransaction(transaction =>
    saveProvider(context, transaction, provider, {...provider, ...changes}),
  );
}
