import {getGroupIndexKey, type ListingEntry} from '@havali/domain';
import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import {useCallback, useMemo} from 'react';
import type {IndexReplica} from '../../services/api/listingsApi';
import {useProviderRecordStore} from '../../store/providerRecordStore';
import {
  decodeReplica,
  getListingIndexQueryKey,
  loadGroupIndex,
} from '../../sync/providers/listingIndex';
import {applyProviderRecords} from '../../sync/providers/providerRecords';
import {useRefetchOnFocus} from '../useRefetchOnFocus';
import {useSync} from '../useSync';
import {useCatalog} from './useCatalog';

export type ListingQuery = Omit<UseQueryResult, 'data'> & {
  data: ListingEntry[] | undefined;
  /** True until every shard has been downloaded. */
  isPartial: boolean;
};

/** Every Verified provider of a category group in a city. With `isEnabled` false, it only reads memory. */
export function useListingEntries(cityId: string, groupId: string, isEnabled = true): ListingQuery {
  const sync = useSync();
  const query = useQuery({
    queryKey: getListingIndexQueryKey(getGroupIndexKey(cityId, groupId)),
    queryFn: () => loadGroupIndex(sync, cityId, groupId),
    enabled: isEnabled,
    select: useCallback(
      (replica: IndexReplica) => ({
        entries: decodeReplica(replica, cityId),
        isPartial: replica.cursorShardId !== undefined,
      }),
      [cityId],
    ),
  });
  useRefetchOnFocus(query.refetch);
  const records = useProviderRecordStore(state => state.recordsByProviderId);
  const entries = query.data?.entries;
  const {categoriesById} = useCatalog();
  const data = useMemo(() => {
    // A record can be newer than the cached list, and show that its provider has moved to another.
    function hasLeftList(entry: ListingEntry): boolean {
      const groupIds = entry.categoryIds.map(id => categoriesById.get(id)?.parentId ?? groupId);
      return entry.cityId !== cityId || !groupIds.includes(groupId);
    }
    return entries && applyProviderRecords(entries, records).filter(entry => !hasLeftList(entry));
  }, [entries, records, categoriesById, cityId, groupId]);
  return {...query, data, isPartial: query.data?.isPartial ?? false};
}
