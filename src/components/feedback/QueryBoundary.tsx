import type {UseQueryResult} from '@tanstack/react-query';
import type {ReactElement, ReactNode} from 'react';
import {useIsOnline} from '../../hooks/useIsOnline';
import {useLocale} from '../../hooks/useLocale';
import {describeError} from '../../i18n/describeError';
import {EmptyState} from './EmptyState';

export interface QueryState<Data> extends Pick<
  UseQueryResult<Data>,
  'data' | 'error' | 'isFetching'
> {
  refetch: () => unknown;
}

interface QueryBoundaryProps<Data> {
  query: QueryState<Data>;
  skeleton: ReactNode;
  children: (data: Data) => ReactNode;
}

export function ErrorState({error, onRetry}: {error: Error; onRetry: () => void}): ReactElement {
  const {t} = useLocale();
  const action = {label: t('common.retry'), icon: 'refresh', onPress: onRetry} as const;
  return useIsOnline() ? (
    <EmptyState
      icon="cloud-alert-outline"
      hue="red"
      title={t('common.loadFailed')}
      message={describeError(t, error)}
      action={action}
    />
  ) : (
    <EmptyState
      icon="wifi-off"
      hue="amber"
      title={t('common.offline')}
      message={t('common.offlineWithoutCache')}
      action={action}
    />
  );
}

/** Renders a query's data (cached or current), its error with Retry, or its skeleton. */
export function QueryBoundary<Data>({
  query,
  skeleton,
  children,
}: QueryBoundaryProps<Data>): ReactNode {
  if (query.data !== undefined) {
    return children(query.data);
  }
  return query.error && !query.isFetching ? (
    <ErrorState error={query.error} onRetry={() => query.refetch()} />
  ) : (
    skeleton
  );
}
