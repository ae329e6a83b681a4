import type {ReactElement} from 'react';
import {OwnProviderBoundary} from '../../components/provider/OwnProviderBoundary';
import {useLocale} from '../../hooks/useLocale';
import {StatedDetailsForm} from './StatedDetailsForm';

export function StatedDetailsScreen(): ReactElement {
  const {t} = useLocale();
  return (
    <OwnProviderBoundary title={t('statedDetails.title')}>
      {provider => <StatedDetailsForm key={provider.categoryIds.join()} provider={provider} />}
    </OwnProviderBoundary>
  );
}
