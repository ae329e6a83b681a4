import type {ReactElement} from 'react';
import {useLocale} from '../../hooks/useLocale';
import {EmptyState} from '../feedback/EmptyState';

export function MissingFollowUp(): ReactElement {
  const {t} = useLocale();
  return (
    <EmptyState
      icon="calendar-remove-outline"
      hue="brown"
      title={t('followUpDetail.missingTitle')}
      message={t('followUpDetail.missingMessage')}
    />
  );
}
