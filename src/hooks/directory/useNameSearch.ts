import {MINUTE_MS, listNameQueryKeys, matchesNameKeys, type ListingEntry} from '@havali/domain';
import {useQuery} from '@tanstack/react-query';
import {useMemo, useState} from 'react';
import {NAME_PAGE_SIZE} from '../../services/api/listingsApi';
import {MEMORY_ONLY} from '../../services/queryCache';
import {useProviderRecordStore} from '../../store/providerRecordStore';
import {loadProvidersByName, readStoredNames} from '../../sync/providers/nameSearch';
import {applyProviderRecords} from '../../sync/providers/providerRecords';
import {usePagination, type Pages} from '../usePagination';
import {useSync} from '../useSync';
import {useCatalog, useCity} from './useCatalog';

export interface NameSearch {
  pages: Pages<ListingEntry>;
  /** False while `pages` holds only the matches in the phone's caches. */
  hasServerAnswer: boolean;
  isAwaitingServer: boolean;
}

function useStoredPages(
  queryKeys: string[],
  isEnabled: boolean,
): Omit<Pages<ListingEntry>, 'query'> {
  const sync = useSync();
  const cityId = useCity().id;
  const groupIds = useCatalog().groups.map(group => group.id);
  const {data: storedNames} = useQuery({
    ...MEMORY_ONLY,
    queryKey: ['storedNames', cityId],
    queryFn: () => readStoredNames(sync, cityId, groupIds),
    enabled: isEnabled,
    // Reads the caches once per mount, and at most once a minute while the user types.
    gcTime: 0,
    staleTime: MINUTE_MS,
    structuralSharing: false,
  });
  const matches = useMemo(
    () =>
      (isEnabled && storedNames ? storedNames : [])
        .filter(({nameKeys}) => matchesNameKeys(nameKeys, queryKeys))
        .map(({entry}) => entry),
    [storedNames, queryKeys, isEnabled],
  );
  const [request, setRequest] = useState({queryKeys, maxCount: NAME_PAGE_SIZE});
  const maxCount = request.queryKeys === queryKeys ? request.maxCount : NAME_PAGE_SIZE;
  return {
    loadedItems: matches.slice(0, maxCount),
    hasNextPage: matches.length > maxCount,
    loadNextPage: () => setRequest({queryKeys, maxCount: 2 * maxCount}),
  };
}

/** Sends no request and reads no cache unless `isTypingPaused` is true. */
export function useNameSearch(query: string, isTypingPaused: boolean): NameSearch {
  const sync = useSync();
  const cityId = useCity().id;
  const queryKeys = useMemo(() => listNameQueryKeys(query), [query]);
  const isEnabled = isTypingPaused && queryKeys.length > 0;
  const {maxCount, getPages} = usePagination<ListingEntry>(NAME_PAGE_SIZE, queryKeys.join());
  const serverPages = getPages(
    useQuery({
      ...MEMORY_ONLY,
      queryKey: ['providersByName', cityId, queryKeys, maxCount],
      queryFn: () => loadProvidersByName(sync, cityId, queryKeys, maxCount),
      enabled: isEnabled,
    }),
  );
  const storedPages = useStoredPages(queryKeys, isEnabled);
  const records = useProviderRecordStore(state => state.recordsByProviderId);
  const hasServerAnswer =
    serverPages.query.data !== undefined || serverPages.loadedItems.length > 0;
  const pages = hasServerAnswer ? serverPages : {...storedPages, query: serverPages.query};
  return {
    pages: {...pages, loadedItems: applyProviderRecords(pages.loadedItems, records)},
    hasServerAnswer,
    isAwaitingServer: queryKeys.length > 0 && serverPages.query.isPending,
  };
}
