import {
  clearExcludingFilters,
  createListingFilters,
  selectAlternatives,
  selectListings,
  type SortOrder,
} from '@havali/domain';
import {useMemo, useState, type ReactElement} from 'react';
import {CardList} from '../../components/layout/CardList';
import {Header} from '../../components/layout/Header';
import {IconButton} from '../../components/controls/IconButton';
import {FailedWrites} from '../../components/feedback/FailedWrites';
import {QueryBoundary} from '../../components/feedback/QueryBoundary';
import {Screen} from '../../components/layout/Screen';
import {ProviderListSkeleton} from '../../components/directory/ProviderListSkeleton';
import {StaleDataBanner} from '../../components/feedback/StaleDataBanner';
import {useCallCandidates} from '../../hooks/contacts/useLastCall';
import {useCategory, useCity} from '../../hooks/directory/useCatalog';
import {useDevicePosition} from '../../hooks/directory/useDevicePosition';
import {useListingEntries} from '../../hooks/directory/useListingEntries';
import {useLocale} from '../../hooks/useLocale';
import {usePullToRefresh} from '../../hooks/usePullToRefresh';
import type {HomeScreenProps} from '../../navigation/routes';
import {useTehranTime} from '../../store/clockStore';
import {AppliedFilters} from './AppliedFilters';
import {EmptyProviderList, NoMatchBanner} from './EmptyProviderList';
import {FilterBar} from './FilterBar';
import {createAlternativeItems, createCardItems, createUrgentItems} from './listItems';
import {LocationBanner} from './LocationBanner';
import {PartialListBanner} from './PartialListBanner';
import {ProviderListItem} from './ProviderListItem';

function ProviderList({navigation, route}: HomeScreenProps<'ProviderList'>): ReactElement {
  const {t, language} = useLocale();
  const city = useCity();
  const openedCategory = useCategory(route.params.categoryId);
  const groupId = openedCategory.parentId ?? openedCategory.id;
  const [filters, setFilters] = useState(() => createListingFilters(openedCategory, route.params));
  const group = useCategory(groupId);
  const category = useCategory(filters.skillId ?? groupId);

  const devicePosition = useDevicePosition();
  const {position} = devicePosition;
  const [selectedSortOrder, setSelectedSortOrder] = useState<SortOrder>('nearest');
  const sortOrder =
    selectedSortOrder === 'nearest' && !position ? 'highestRated' : selectedSortOrder;

  const query = useListingEntries(city.id, groupId);
  const tehranTime = useTehranTime();
  const {listings, items, hasFilteredProviders} = useMemo(() => {
    const entries = query.data ?? [];
    const criteria = {filters, sortOrder, position, city, tehranTime};
    const matches = selectListings(entries, criteria);
    // A shard that has not been downloaded may hold more matches.
    const alternatives = selectAlternatives(query.isPartial ? [] : entries, matches, criteria);
    return {
      listings: matches,
      hasFilteredProviders: alternatives.filteredOut.length > 0,
      items: [
        ...(filters.isUrgent ? createUrgentItems(matches, tehranTime) : createCardItems(matches)),
        ...createAlternativeItems(alternatives),
      ],
    };
  }, [query.data, query.isPartial, filters, city, tehranTime, sortOrder, position]);
  const matchCount = listings.length;
  useCallCandidates(category.id, listings);
  const pullToRefresh = usePullToRefresh(query.refetch);

  function selectSortOrder(nextSortOrder: SortOrder): void {
    setSelectedSortOrder(nextSortOrder);
    if (nextSortOrder === 'nearest' && !position) {
      devicePosition.requestPosition();
    }
  }

  const isGroupEmpty = query.data?.length === 0;
  const cityName = city.name[language];
  return (
    <Screen
      header={
        <Header
          title={category.name[language]}
          subtitle={
            matchCount > 0 && !query.isPartial
              ? t('providerList.countInCity', {count: matchCount, city: cityName})
              : cityName
          }
          trailing={
            <IconButton
              icon="magnify"
              label={t('search.title')}
              onPress={() => navigation.navigate('Search')}
            />
          }>
          {!isGroupEmpty && (
            <FilterBar
              groupId={groupId}
              entries={query.isPartial ? undefined : query.data}
              filters={filters}
              onChangeFilters={setFilters}
              sortOrder={sortOrder}
              onSelectSortOrder={selectSortOrder}
            />
          )}
        </Header>
      }>
      <CardList
        // Resets the scroll position when the order or a filter changes.
        key={JSON.stringify([selectedSortOrder, filters])}
        {...pullToRefresh}
        data={items}
        keyExtractor={({key}) => key}
        getItemType={({type}) => type}
        renderItem={({item}) => <ProviderListItem item={item} category={category} group={group} />}
        header={
          <>
            {!isGroupEmpty && <AppliedFilters filters={filters} onChangeFilters={setFilters} />}
            {query.isPartial ? (
              <PartialListBanner query={query} count={matchCount} />
            ) : (
              <StaleDataBanner query={query} />
            )}
            <FailedWrites kind="contactEvent" />
            {matchCount > 0 && <LocationBanner devicePosition={devicePosition} />}
            {matchCount === 0 && items.length > 0 && (
              <NoMatchBanner
                category={category}
                hasFilteredProviders={hasFilteredProviders}
                onClearFilters={() => setFilters(clearExcludingFilters(filters))}
              />
            )}
          </>
        }
        ListEmptyComponent={
          <QueryBoundary query={query} skeleton={<ProviderListSkeleton />}>
            {() => !query.isPartial && <EmptyProviderList category={category} />}
          </QueryBoundary>
        }
      />
    </Screen>
  );
}

export function ProviderListScreen({
  navigation,
  route,
}: HomeScreenProps<'ProviderList'>): ReactElement {
  const cityId = useCity().id;
  const [openedCityId] = useState(cityId);
  // `areaId` is valid only in `openedCityId`. The key resets the other filters when `cityId` changes.
  const params = cityId === openedCityId ? route.params : {...route.params, areaId: null};
  return <ProviderList key={cityId} navigation={navigation} route={{...route, params}} />;
}
