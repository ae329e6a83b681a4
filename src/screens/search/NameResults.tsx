import {getListingDistanceKm, type ListingEntry} from '@havali/domain';
import type {ReactElement} from 'react';
import {Button} from '../../components/controls/Button';
import {ProviderCard} from '../../components/directory/ProviderCard';
import {Banner} from '../../components/feedback/Banner';
import {SectionHeader} from '../../components/layout/SectionHeader';
import {useDevicePosition} from '../../hooks/directory/useDevicePosition';
import {useLocale} from '../../hooks/useLocale';
import type {Pages} from '../../hooks/usePagination';

interface NameResultsProps {
  entries: ListingEntry[];
  pages: Pages<ListingEntry>;
  onSelectResult: () => void;
}

export function NameResults({
  entries,
  pages: {query, hasNextPage, loadNextPage},
  onSelectResult,
}: NameResultsProps): ReactElement {
  const {t} = useLocale();
  const {position} = useDevicePosition();
  return (
    <>
      {entries.length > 0 && <SectionHeader title={t('search.nameMatches')} />}
      {entries.map(entry => (
        <ProviderCard
          key={entry.id}
          showsSkills
          entry={entry}
          distanceKm={getListingDistanceKm(entry, position)}
          onOpen={onSelectResult}
        />
      ))}
      {query.isLoadingError && (
        <Banner
          tone="warning"
          icon="wifi-off"
          message={t('search.namesUnavailable')}
          action={{label: t('common.retry'), onPress: () => query.refetch()}}
        />
      )}
      {entries.length > 0 && hasNextPage && (
        <Button
          variant="outline"
          label={t('search.showMore')}
          isLoading={query.isLoading}
          onPress={loadNextPage}
        />
      )}
    </>
  );
}
