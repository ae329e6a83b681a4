import type {ReactElement} from 'react';
import {Header} from '../../components/Header';
import {QueryBoundary} from '../../components/QueryBoundary';
import {Screen} from '../../components/Screen';
import {CardListSkeleton} from '../../components/Skeleton';
import {useOwnProvider} from '../../hooks/provider/useOwnProvider';
import {useLocale} from '../../hooks/useLocale';
import {ReceivedReviewList} from './ReceivedReviewList';

export function ProviderReviewsScreen(): ReactElement {
  const {t} = useLocale();
  return (
    <Screen header={<Header title={t('providerPage.reviews')} />}>
      <QueryBoundary query={useOwnProvider()} skeleton={<CardListSkeleton />}>
        {provider => provider && <ReceivedReviewList provider={provider} />}
      </QueryBoundary>
    </Screen>
  );
}
