import type {FollowUp, FollowUpRole, FollowUpTab} from '@havali/domain';
import {keepPreviousData, skipToken, useQuery, type UseQueryResult} from '@tanstack/react-query';
import {useState} from 'react';
import {countFollowUps} from '../../services/api/followUpsApi';
import {MEMORY_ONLY} from '../../services/queryCache';
import {useServices} from '../useServices';
import {FIRST_PAGE_SIZES, useFollowUpFilter, useFollowUps} from './useFollowUps';

interface FollowUpPages {
  /** The latest request. Its `data` is undefined while a further page loads or has failed. */
  query: UseQueryResult<FollowUp[]>;
  loadedItems: FollowUp[];
  unloadedCount: number;
  loadNextPage: () => void;
}

interface PageRequest {
  maxCount: number;
  previousItems: FollowUp[];
}

/**
 * Pages by doubling the limit of one listener. Unlike cursors, this keeps every loaded row live and
 * leaves no gap when an item changes tabs, and all earlier pages cost fewer reads than the last.
 */
export function useFollowUpPages(role: FollowUpRole, tab: FollowUpTab): FollowUpPages {
  const {firebase} = useServices();
  const filter = useFollowUpFilter(role, tab);
  const [{maxCount, previousItems}, setPageRequest] = useState<PageRequest>({
    maxCount: FIRST_PAGE_SIZES[tab],
    previousItems: [],
  });
  const query = useFollowUps(role, tab, maxCount);
  const loadedItems = query.data ?? previousItems;
  const hasNextPage = query.data ? query.data.length === maxCount : previousItems.length > 0;

  // A count cannot be listened to, so each new snapshot repeats it.
  const {data: totalCount = 0} = useQuery({
    ...MEMORY_ONLY,
    queryKey: ['followUpCount', filter, query.dataUpdatedAt],
    queryFn: filter && hasNextPage ? () => countFollowUps(firebase, filter) : skipToken,
    placeholderData: keepPreviousData,
  });

  return {
    query,
    loadedItems,
    unloadedCount: hasNextPage ? Math.max(0, totalCount - loadedItems.length) : 0,
    loadNextPage() {
      if (hasNextPage && query.data) {
        setPageRequest({maxCount: 2 * maxCount, previousItems: query.data});
      }
    },
  };
}
