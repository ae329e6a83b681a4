import type {UseInfiniteQueryResult} from '@tanstack/react-query';
import type {ReactElement} from 'react';
import {ErrorBanner} from '../feedback/ErrorBanner';
import {CardListSkeleton} from '../feedback/Skeleton';

/** A list's `onEndReached` handler. After a failure it waits for Retry in `PageFooter`. */
export function fetchNextPage(query: UseInfiniteQueryResult): void {
  if (query.hasNextPage && !query.isFetchingNextPage && !query.isFetchNextPageError) {
    query.fetchNextPage();
  }
}

/** The end of a paginated list: a skeleton while a page loads, or its error with Retry. */
export function PageFooter({query}: {query: UseInfiniteQueryResult}): ReactElement | null {
  if (query.isPending || query.isFetchingNextPage) {
    return <CardListSkeleton count={1} />;
  }
  if (query.isFetchNextPageError) {
    return <ErrorBanner error={query.error} onRetry={() => query.fetchNextPage()} />;
  }
  return query.isLoadingError ? (
    <ErrorBanner error={query.error} onRetry={() => query.refetch()} />
  ) : null;
}
