import type {UseQueryResult} from '@tanstack/react-query';
import {useState} from 'react';

export interface Pages<Item> {
  /** The latest request. Its `data` is undefined while a further page loads or has failed. */
  query: UseQueryResult<Item[]>;
  loadedItems: Item[];
  hasNextPage: boolean;
  /** A list's `onEndReached` handler. After a failure it waits for Retry in `PageFooter`. */
  loadNextPage: () => void;
}

interface Pagination<Item> {
  /** The limit of the query that is passed to `getPages`. */
  maxCount: number;
  getPages(query: UseQueryResult<Item[]>): Pages<Item>;
}

/**
 * Pages by doubling the limit of one query. Unlike cursors, this keeps every loaded row current and
 * leaves no gap when a row moves, and all earlier pages cost fewer reads than the last. A change of
 * `resetKey` returns to the first page.
 */
export function usePagination<Item>(firstPageSize: number, resetKey?: unknown): Pagination<Item> {
  const firstRequest = {resetKey, maxCount: firstPageSize, previousItems: [] as Item[]};
  const [request, setRequest] = useState(firstRequest);
  const {maxCount, previousItems} = request.resetKey === resetKey ? request : firstRequest;
  return {
    maxCount,
    getPages: query => ({
      query,
      loadedItems: query.data ?? previousItems,
      hasNextPage: query.data ? query.data.length === maxCount : previousItems.length > 0,
      loadNextPage() {
        if (query.data?.length === maxCount) {
          setRequest({resetKey, maxCount: 2 * maxCount, previousItems: query.data});
        }
      },
    }),
  };
}
