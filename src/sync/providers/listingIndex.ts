import {decodeListingShard, getGroupIndexKey} from '@havali/domain';
import type {QueryKey} from '@tanstack/react-query';
import {
  fetchIndexReplica,
  indexReplicaSchema,
  type IndexReplica,
} from '../../services/api/listingsApi';
import type {SyncContext} from '../syncContext';
import {revalidateProvider} from './providerPages';
import {getProviderRecord, recordListAnswer} from './providerRecords';

type ShardDecoder<Entry> = (rowsJson: string) => Entry[];

/** The query's data is an `IndexReplica`. */
export function getListingIndexQueryKey(indexKey: string): QueryKey {
  return ['listingIndex', indexKey];
}

export function decodeReplica<Entry>(
  replica: IndexReplica,
  decodeShard: ShardDecoder<Entry>,
): Entry[] {
  return Object.values(indexReplicaSchema.parse(replica).rowsJsonByShardId).flatMap(decodeShard);
}

/** Omits a corrupt replica, which an incremental download would never repair. */
export function readCachedIndex<Entry>(
  {queryClient}: SyncContext,
  indexKey: string,
  decodeShard: ShardDecoder<Entry>,
): {replica?: IndexReplica; entries: Entry[]} {
  try {
    const replica = indexReplicaSchema.parse(
      queryClient.getQueryData(getListingIndexQueryKey(indexKey)),
    );
    return {replica, entries: decodeReplica(replica, decodeShard)};
  } catch {
    return {entries: []};
  }
}

/** Downloads the changes to a group's list, and applies them to the provider records. */
export async function loadGroupIndex(
  sync: SyncContext,
  cityId: string,
  groupId: string,
): Promise<IndexReplica> {
  const indexKey = getGroupIndexKey(cityId, groupId);
  const cachedIndex = readCachedIndex(sync, indexKey, json => decodeListingShard(json, cityId));
  const replica = await fetchIndexReplica(sync.services.firebase, indexKey, cachedIndex.replica);
  const entries = decodeReplica(replica, json => decodeListingShard(json, cityId));
  recordListAnswer(sync, entries);

  // A provider that left the list is either not listed or in another list; its document says which.
  const listedIds = new Set(entries.map(({id}) => id));
  const removedEntries = cachedIndex.entries.filter(
    ({id}) => !listedIds.has(id) && getProviderRecord(id)?.entry,
  );
  Promise.allSettled(removedEntries.map(({id}) => revalidateProvider(sync, id)));
  return replica;
}
