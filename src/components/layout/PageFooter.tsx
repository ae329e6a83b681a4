import type {UseQueryResult} from '@tanstack/react-query';
import type {ReactElement} from 'react';
import {ErrorBanner} from '../feedback/ErrorBanner';
import {CardListSkeleton} from '../feedback/Skeleton';

interface PageFooterProps {
  query: Pick<UseQueryResult, 'data' | 'error' | 'isFetching' | 'refetch'>;
}

/** The end of a paginated list: a skeleton while a page loads, or its error with Retry. */
export function PageFooter({query}: PageFooterProps): ReactElement | null {
  if (query.data !== undefined) {
    return null;
  }
  return query.error && !query.isFetching ? (
    <ErrorBanner error={query.error} onRetry={() => query.refetch()} />
  ) : (
    <CardListSkeleton count={1} />
  );
}
