import type {ReactElement} from 'react';
import {Header} from '../../components/Header';
import {QueryBoundary} from '../../components/QueryBoundary';
import {Screen, ScrollScreen} from '../../components/Screen';
import {CardListSkeleton} from '../../components/Skeleton';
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
