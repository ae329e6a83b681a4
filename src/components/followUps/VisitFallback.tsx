import type {ReactElement, ReactNode} from 'react';
import {useLocale} from '../../hooks/useLocale';
import {useUserId} from '../../store/sessionStore';
import {QueryBoundary, type QueryState} from '../feedback/QueryBoundary';
import {CardListSkeleton} from '../feedback/Skeleton';
import {Header} from '../layout/Header';
import {ScrollScreen} from '../layout/Screen';
import {GuestState} from './GuestState';

interface VisitFallbackProps {
  query: QueryState<unknown>;
  /** Rendered when `query` has found no document. */
  children: ReactNode;
}

/** Replaces a `VisitScreen` for a guest, and while its document is loading, unreachable or missing. */
export function VisitFallback({query, children}: VisitFallbackProps): ReactElement {
  const {t} = useLocale();
  return (
    <ScrollScreen header={<Header title={t('followUpDetail.title')} />}>
      {useUserId() === null ? (
        <GuestState />
      ) : (
        <QueryBoundary query={query} skeleton={<CardListSkeleton count={3} />}>
          {() => children}
        </QueryBoundary>
      )}
    </ScrollScreen>
  );
}
