import type {ReactElement} from 'react';
import {Header} from '../../components/layout/Header';
import {QueryBoundary} from '../../components/feedback/QueryBoundary';
import {Screen, ScrollScreen} from '../../components/layout/Screen';
import {CardListSkeleton} from '../../components/feedback/Skeleton';
import {useOwnProvider} from '../../hooks/provider/useOwnProvider';
import {useLocale} from '../../hooks/useLocale';
import {ReceivedReviewList} from './ReceivedReviewList';

export function ProviderReviewsScreen(): ReactElement {
  const {t} = useLocale();
  const providerQuery = useOwnProvider();
  const header = <Header title={t('providerPage.reviews')} />;
  if (providerQuery.data) {
    return (
      <Screen header={header}>
        <ReceivedReviewList provider={providerQuery.data} />
      </Screen>
    );
  }
  return (
    <ScrollScreen header={header}>
      <QueryBoundary query={providerQuery} skeleton={<CardListSkeleton />}>
        {() => null}
      </QueryBoundary>
    </ScrollScreen>
  );
}
