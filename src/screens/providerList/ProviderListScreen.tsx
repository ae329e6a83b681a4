import {createListingFilters, filterListings, sortListings, type SortOrder} from '@havali/domain';
import {useMemo, useState, type ReactElement} from 'react';
import {CardList} from '../../components/layout/CardList';
import {ProviderCard} from '../../components/directory/ProviderCard';
import {Header} from '../../components/layout/Header';
import {IconButton} from '../../components/controls/IconButton';
import {QueryBoundary} from '../../components/feedback/QueryBoundary';
import {Screen} from '../../components/layout/Screen';
import {CardListSkeleton} from '../../components/feedback/Skeleton';
import {StaleDataBanner} from '../../components/feedback/StaleDataBanner';
import {useCategory, useCity} from '../../hooks/directory/useCatalog';
import {useDevicePosition} from '../../hooks/directory/useDevicePosition';
import {useListingEntries} from '../../hooks/directory/useListingIndex';
import {useLocale} from '../../hooks/useLocale';
import {usePullToRefresh} from '../../hooks/usePullToRefresh';
import type {HomeScreenProps} from '../../navigation/routes';
import {useTehranTime} from '../../store/clockStore';
import {EmptyProviderList} from './EmptyProviderList';
import {FilterBar} from './FilterBar';
import {LocationBanner} from './LocationBanner';
import {PartialListBanner} from './PartialListBanner';

function ProviderList({navigation, route}: HomeScreenProps<'ProviderList'>): ReactElement {
  const {t, language} = useLocale();
  const city = useCity();
  const openedCategory = useCategory(route.params.categoryId);
  const groupId = openedCategory.parentId ?? openedCategory.id;
  const [filters, setFilters] = useState(() => createListingFilters(openedCategory, route.params));
  const category = useCategory(filters.skillId ?? groupId);

  const devicePosition = useDevicePosition();
  const {position} = devicePosition;
  const [selectedSortOrder, setSelectedSortOrder] = useState<SortOrder>('nearest');
  const sortOrder =
    selectedSortOrder === 'nearest' && !position ? 'highestRated' : selectedSortOrder;

  const query = useListingEntries(city.id, groupId);
  const tehranTime = useTehranTime();
  const listings = useMemo(
    () =>
      sortListings(
        filterListings(query.data ?? [], filters, city, tehranTime),
        sortOrder,
        position,
      ),
    [query.data, filters, city, tehranTime, sortOrder, position],
  );
  const pullToRefresh = usePullToRefresh(query.refetch);

  function selectSortOrder(nextSortOrder: SortOrder): void {
    setSelectedSortOrder(nextSortOrder);
    if (nextSortOrder === 'nearest' && !position) {
      devicePosition.requestPosition();
    }
  }

  const cityName = city.name[language];
  return (
    <Screen
      header={
        <Header
          title={category.name[language]}
          subtitle={
            listings.length > 0
              ? t('providerList.countInCity', {count: listings.length, city: cityName})
              : cityName
          }
          trailing={
            <IconButton
              icon="magnify"
              label={t('search.title')}
              onPress={() => navigation.navigate('Search')}
            />
          }>
          {query.data?.length !== 0 && (
            <FilterBar
              groupId={groupId}
              entries={query.data}
              filters={filters}
              onChangeFilters={setFilters}
              sortOrder={sortOrder}
              onSelectSortOrder={selectSortOrder}
            />
          )}
        </Header>
      }>
      <CardList
        // A new order or filter starts from the top.
        key={JSON.stringify([selectedSortOrder, filters])}
        {...pullToRefresh}
        data={listings}
        keyExtractor={({entry}) => entry.id}
        renderItem={({item}) => <ProviderCard {...item} showsSkills={filters.skillId === null} />}
        header={
          <>
            {query.isPartial ? (
              <PartialListBanner query={query} count={listings.length} />
            ) : (
              <StaleDataBanner query={query} />
            )}
            <LocationBanner devicePosition={devicePosition} />
          </>
        }
        ListEmptyComponent={
          <QueryBoundary query={query} skeleton={<CardListSkeleton />}>
            {() =>
              !query.isPartial && (
                <EmptyProviderList
                  category={category}
                  filters={filters}
                  onChangeFilters={setFilters}
                />
              )
            }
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
  // A district belongs to one city, so another city drops it, and the key resets the filters.
  const params = cityId === openedCityId ? route.params : {...route.params, areaId: null};
  return <ProviderList key={cityId} navigation={navigation} route={{...route, params}} />;
}
