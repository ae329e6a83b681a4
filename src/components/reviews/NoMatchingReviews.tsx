import type {ReactElement} from 'react';
import {useLocale} from '../../hooks/useLocale';
import {Banner} from '../feedback/Banner';

export function NoMatchingReviews({onClear}: {onClear: () => void}): ReactElement {
  const {t} = useLocale();
  return (
    <Banner
      tone="neutral"
      icon="filter-off-outline"
      message={t('reviewFilter.noMatch')}
      action={{label: t('reviewFilter.clear'), onPress: onClear}}
    />
  );
}
