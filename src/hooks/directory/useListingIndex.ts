import {
  MINUTE_MS,
  decodeListingShard,
  decodeNameShard,
  getGroupIndexKey,
  getNameIndexKey,
  type ListingEntry,
  type NameEntry,
} from '@havali/domain';
import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import {useCallback, useMemo} from 'react';
import {fetchIndexReplica, type IndexReplica} from '../../services/api/listingsApi';
import {useProviderRecordStore} from '../../store/providerRecordStore';
import {
  decodeReplica,
  getListingIndexQueryKey,
  loadGroupIndex,
  readCachedIndex,
} from '../../sync/providers/listingIndex';
import {applyProviderRecords} from '../../sync/providers/providerRecords';
import {useRefetchOnFocus} from '../useRefetchOnFocus';
import {useSync} from '../useSync';

// A city's names are several times larger than a group, and category results do not wait for them.
const NAME_INDEX_TIMEOUT_MS = MINUTE_MS;

type ListingQuery = Omit<UseQueryResult, 'data'> & {data: ListingEntry[] | undefined};

/** Every Verified provider of a category group in a city. */
export function useListingEntries(cityId: string, groupId: string): ListingQuery {
  const sync = useSync();
  const query = useQuery({
    queryKey: getListingIndexQueryKey(getGroupIndexKey(cityId, groupId)),
    queryFn: () => loadGroupIndex(sync, cityId, groupId),
    select: useCallback(
      (replica: IndexReplica) => decodeReplica(replica, json => decodeListingShard(json, cityId)),
      [cityId],
    ),
  });
  useRefetchOnFocus(query.refetch);
  const records = useProviderRecordStore(state => state.recordsByProviderId);
  const data = useMemo(
    () => query.data && applyProviderRecords(query.data, records),
    [query.data, records],
  );
  return {...query, data};
}

function decodeNameReplica(replica: IndexReplica): NameEntry[] {
  return decodeReplica(replica, decodeNameShard);
}

export function useNameEntries(cityId: string): UseQueryResult<NameEntry[]> {
  const sync = useSync();
  const indexKey = getNameIndexKey(cityId);
  return useQuery({
    queryKey: getListingIndexQueryKey(indexKey),
    queryFn: () =>
      fetchIndexReplica(
        sync.services.firebase,
        indexKey,
        readCachedIndex(sync, indexKey, decodeNameShard).replica,
        NAME_INDEX_TIMEOUT_MS,
      ),
    select: decodeNameReplica,
  });
}
