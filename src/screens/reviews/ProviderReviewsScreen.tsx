import type {ReactElement} from 'react';
import {Header} from '../../components/layout/Header';
import {Screen} from '../../components/layout/Screen';
import {OwnProviderBoundary} from '../../components/provider/OwnProviderBoundary';
import {useLocale} from '../../hooks/useLocale';
import {ReceivedReviewList} from './ReceivedReviewList';

export function ProviderReviewsScreen(): ReactElement {
  const {t} = useLocale();
  const title = t('providerPage.reviews');
  return (
    <OwnProviderBoundary title={title}>
      {provider => (
        <Screen header={<Header title={title} />}>
          <ReceivedReviewList provider={provider} />
        </Screen>
      )}
    </OwnProviderBoundary>
  );
}
