import {decodeListingShard, getGroupIndexKey, type ListingEntry} from '@havali/domain';
import {hashKey, type QueryKey} from '@tanstack/react-query';
import {
  fetchIndexReplica,
  indexReplicaSchema,
  type IndexReplica,
} from '../../services/api/listingsApi';
import {directoryCache} from '../../services/queryCache';
import type {SyncContext} from '../syncContext';
import {revalidateProvider} from './providerPages';
import {getProviderRecord, recordListAnswer} from './providerRecords';

/** The query's data is an `IndexReplica`. */
export function getListingIndexQueryKey(indexKey: string): QueryKey {
  return ['listingIndex', indexKey];
}

/** A row that moved between shards is in both until the second of them arrives. */
export function decodeReplica(replica: IndexReplica, cityId: string): ListingEntry[] {
  const entries = Object.values(indexReplicaSchema.parse(replica).rowsJsonByShardId).flatMap(
    rowsJson => decodeListingShard(rowsJson, cityId),
  );
  return [...new Map(entries.map(entry => [entry.id, entry])).values()];
}

/** Omits a corrupt replica, which an incremental download would never repair. */
function parseCachedIndex(
  data: unknown,
  cityId: string,
): {replica?: IndexReplica; entries: ListingEntry[]} {
  try {
    const replica = indexReplicaSchema.parse(data);
    return {replica, entries: decodeReplica(replica, cityId)};
  } catch {
    return {entries: []};
  }
}

/** Returns the rows of a group's list that are in memory or on disk, without a request. */
export async function readStoredGroupEntries(
  {queryClient}: SyncContext,
  cityId: string,
  groupId: string,
): Promise<ListingEntry[]> {
  const queryKey = getListingIndexQueryKey(getGroupIndexKey(cityId, groupId));
  const data =
    queryClient.getQueryData(queryKey) ??
    (await directoryCache.persister.retrieveQuery(hashKey(queryKey)));
  return data ? parseCachedIndex(data, cityId).entries : [];
}

/** Downloads the changes to a group's list, and applies them to the provider records. */
export async function loadGroupIndex(
  sync: SyncContext,
  cityId: string,
  groupId: string,
): Promise<IndexReplica> {
  const {services, queryClient} = sync;
  const indexKey = getGroupIndexKey(cityId, groupId);
  const queryKey = getListingIndexQueryKey(indexKey);

  async function storePartialReplica(partialReplica: IndexReplica): Promise<void> {
    queryClient.setQueryData(queryKey, partialReplica);
    await directoryCache.persister.persistQueryByKey(queryKey, queryClient).catch(sync.reportError);
  }

  const cachedIndex = parseCachedIndex(queryClient.getQueryData(queryKey), cityId);
  const replica = await fetchIndexReplica(
    services.firebase,
    indexKey,
    cachedIndex.replica,
    storePartialReplica,
  );
  const entries = decodeReplica(replica, cityId);
  recordListAnswer(sync, entries);

  // A provider that left the list is either not listed or in another list; its document says which.
  const listedIds = new Set(entries.map(({id}) => id));
  const removedEntries = cachedIndex.entries.filter(
    ({id}) => !listedIds.has(id) && getProviderRecord(id)?.entry,
  );
  Promise.allSettled(removedEntries.map(({id}) => revalidateProvider(sync, id)));
  return replica;
}
