import type {QueryKey} from '@tanstack/react-query';
import type {Subscribe} from '../services/api/firestoreReads';
import {useLiveQuery, useSnapshotCache} from './useLiveQuery';
import {usePagination, type Pages} from './usePagination';

/** Returns the arguments of `useLiveQuery` for the first `maxCount` items. */
export type PageSource<Item> = (
  maxCount: number,
) => [queryKey: QueryKey, subscribe: Subscribe<Item[]> | null];

/** A paged `useLiveQuery`. A change of `resetKey` returns to the first page. */
export function useLivePages<Item>(
  firstPageSize: number,
  getPageSource: PageSource<Item>,
  resetKey?: unknown,
): Pages<Item> {
  const {maxCount, getPages} = usePagination<Item>(firstPageSize, resetKey);
  // A list always opens on its first page, whose cache must therefore stay current.
  const [firstPageKey, subscribeToFirstPage] = getPageSource(firstPageSize);
  useSnapshotCache(firstPageKey, maxCount > firstPageSize ? subscribeToFirstPage : null);
  return getPages(useLiveQuery(...getPageSource(maxCount)));
}
