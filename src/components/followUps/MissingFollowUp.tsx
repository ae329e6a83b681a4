import type {ReactElement} from 'react';
import {useLocale} from '../../hooks/useLocale';
import {useOpenHome} from '../../navigation/useOpenHome';
import {EmptyState} from '../feedback/EmptyState';

export function MissingFollowUp({title}: {title?: string}): ReactElement {
  const {t} = useLocale();
  const openHome = useOpenHome();
  return (
    <EmptyState
      icon="calendar-remove-outline"
      hue="brown"
      title={title ?? t('followUpDetail.missingTitle')}
      message={t('followUpDetail.missingMessage')}
      action={{label: t('system.goHome'), onPress: openHome}}
    />
  );
}
