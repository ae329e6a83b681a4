import type {UseQueryResult} from '@tanstack/react-query';
import type {ReactElement} from 'react';
import {useIsOnline} from '../../hooks/useIsOnline';
import {useLocale} from '../../hooks/useLocale';
import {describeAge} from '../../i18n/describeTime';
import {convertToServerTime, useNow} from '../../store/clockStore';
import {Banner} from './Banner';

interface StaleDataBannerProps {
  query: Pick<UseQueryResult, 'data' | 'dataUpdatedAt' | 'isError' | 'refetch'>;
}

/** States the age of cached data while the phone is offline or the last refresh has failed. */
export function StaleDataBanner({query}: StaleDataBannerProps): ReactElement | null {
  const {t} = useLocale();
  const isOnline = useIsOnline();
  const age = describeAge(t, useNow() - convertToServerTime(query.dataUpdatedAt));
  if (query.data === undefined) {
    return null;
  }
  if (!isOnline) {
    return <Banner tone="warning" icon="wifi-off" message={t('common.offlineCache', {age})} />;
  }
  return query.isError ? (
    <Banner
      tone="warning"
      icon="cloud-alert-outline"
      message={t('common.staleCache', {age})}
      action={{label: t('common.retry'), onPress: () => query.refetch()}}
    />
  ) : null;
}
