import {getListingDistanceKm, type ListingEntry} from '@havali/domain';
import type {ReactElement} from 'react';
import {Button} from '../../components/controls/Button';
import {ProviderCard} from '../../components/directory/ProviderCard';
import {Banner} from '../../components/feedback/Banner';
import {ErrorBanner} from '../../components/feedback/ErrorBanner';
import {SectionHeader} from '../../components/layout/SectionHeader';
import {useDevicePosition} from '../../hooks/directory/useDevicePosition';
import type {NameSearch} from '../../hooks/directory/useNameSearch';
import {useLocale} from '../../hooks/useLocale';

interface NameResultsProps {
  entries: ListingEntry[];
  nameSearch: NameSearch;
  onSelectResult: () => void;
}

export function NameResults({
  entries,
  nameSearch: {pages, hasServerAnswer},
  onSelectResult,
}: NameResultsProps): ReactElement {
  const {t} = useLocale();
  const {position} = useDevicePosition();
  const {query, hasNextPage, loadNextPage} = pages;
  const hasNextPageFailed = hasServerAnswer && query.isLoadingError;
  return (
    <>
      {entries.length > 0 && <SectionHeader title={t('search.nameMatches')} />}
      {entries.map(entry => (
        <ProviderCard
          key={entry.id}
          entry={entry}
          distanceKm={getListingDistanceKm(entry, position)}
          onSelect={onSelectResult}
        />
      ))}
      {hasNextPageFailed && <ErrorBanner error={query.error} onRetry={() => query.refetch()} />}
      {!hasServerAnswer && query.isLoadingError && (
        <Banner
          tone="warning"
          icon="wifi-off"
          message={t('search.namesUnavailable')}
          action={{label: t('common.retry'), onPress: () => query.refetch()}}
        />
      )}
      {entries.length > 0 && hasNextPage && !hasNextPageFailed && (
        <Button
          variant="outline"
          label={t('search.showMore')}
          isLoading={hasServerAnswer && query.isLoading}
          onPress={loadNextPage}
        />
      )}
    </>
  );
}
