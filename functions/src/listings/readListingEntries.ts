import {decodeListingShard, getIndexCityId, type ListingEntry} from '@havali/domain';
import type {Context} from '../core/context';
import {getShards} from './shards';

/** Returns every Verified provider once, at one read per shard instead of one per provider. */
export async function readListingEntries(context: Context): Promise<ListingEntry[]> {
  const {docs} = await getShards(context).get();
  const entries = docs
    .map(shard => shard.data())
    .flatMap(({rowsJson, indexKey}) => decodeListingShard(rowsJson, getIndexCityId(indexKey)));
  return [...new Map(entries.map(entry => [entry.id, entry])).values()];
}
