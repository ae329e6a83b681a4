import type {ReactElement} from 'react';
import {Banner} from '../../components/feedback/Banner';
import type {ListingQuery} from '../../hooks/directory/useListingEntries';
import {useLocale} from '../../hooks/useLocale';

interface PartialListBannerProps {
  query: ListingQuery;
  /** The number of providers that the list shows so far. */
  count: number;
}

export function PartialListBanner({query, count}: PartialListBannerProps): ReactElement {
  const {t} = useLocale();
  return query.isFetching ? (
    <Banner
      tone="info"
      icon="progress-download"
      message={count > 0 ? t('providerList.downloading', {count}) : t('common.loading')}
    />
  ) : (
    <Banner
      tone="warning"
      icon="cloud-alert-outline"
      message={t('providerList.incomplete')}
      action={{label: t('common.retry'), onPress: () => query.refetch()}}
    />
  );
}
