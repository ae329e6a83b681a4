import type {ReactElement} from 'react';
import {useLocale} from '../../hooks/useLocale';
import {useUserId} from '../../store/sessionStore';
import {QueryBoundary, type QueryState} from '../feedback/QueryBoundary';
import {CardListSkeleton} from '../feedback/Skeleton';
import {Header} from '../layout/Header';
import {ScrollScreen} from '../layout/Screen';
import {GuestState} from './GuestState';
import {MissingFollowUp} from './MissingFollowUp';

/** Replaces a `VisitScreen` for a guest, and while its document is loading, unreachable or missing. */
export function VisitFallback({query}: {query: QueryState<unknown>}): ReactElement {
  const {t} = useLocale();
  return (
    <ScrollScreen header={<Header title={t('followUpDetail.title')} />}>
      {useUserId() === null ? (
        <GuestState />
      ) : (
        <QueryBoundary query={query} skeleton={<CardListSkeleton count={3} />}>
          {() => <MissingFollowUp />}
        </QueryBoundary>
      )}
    </ScrollScreen>
  );
}
