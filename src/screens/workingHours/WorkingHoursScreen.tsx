import type {ReactElement} from 'react';
import {OwnProviderBoundary} from '../../components/provider/OwnProviderBoundary';
import {useLocale} from '../../hooks/useLocale';
import {WorkingHoursForm} from './WorkingHoursForm';

export function WorkingHoursScreen(): ReactElement {
  const {t} = useLocale();
  return (
    <OwnProviderBoundary title={t('availability.workingHours')}>
      {provider => <WorkingHoursForm provider={provider} />}
    </OwnProviderBoundary>
  );
}
