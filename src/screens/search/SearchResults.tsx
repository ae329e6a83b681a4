import {SEARCH_QUERY_LENGTH} from '@havali/domain';
import {useNavigation} from '@react-navigation/native';
import {memo, type ReactElement} from 'react';
import {Banner} from '../../components/feedback/Banner';
import {ListCard} from '../../components/layout/Card';
import {CategoryIcon} from '../../components/directory/CategoryIcon';
import {EmptyState} from '../../components/feedback/EmptyState';
import {ListRow} from '../../components/layout/ListRow';
import {SectionHeader} from '../../components/layout/SectionHeader';
import {CardListSkeleton} from '../../components/feedback/Skeleton';
import {StaleDataBanner} from '../../components/feedback/StaleDataBanner';
import {Touchable} from '../../components/controls/Touchable';
import {useCity} from '../../hooks/directory/useCatalog';
import {useCatalogNames} from '../../hooks/directory/useCatalogNames';
import {useNameEntries} from '../../hooks/directory/useListingIndex';
import {useCategorySearch, useProviderSearch} from '../../hooks/directory/useSearch';
import {useLocale} from '../../hooks/useLocale';
import type {HomeScreenProps} from '../../navigation/routes';
import {addRecentQuery} from '../../store/searchHistoryStore';
import {ProviderResult} from './ProviderResult';
import {SearchSuggestions} from './SearchSuggestions';

interface SearchResultsProps {
  query: string;
  onSelectSuggestion: (query: string) => void;
}

export const SearchResults = memo(function SearchResults({
  query,
  onSelectSuggestion,
}: SearchResultsProps): ReactElement {
  const {t, language} = useLocale();
  const navigation = useNavigation<HomeScreenProps<'Search'>['navigation']>();
  const {getSkillNames} = useCatalogNames();
  const isSearchable =
    query.length >= SEARCH_QUERY_LENGTH.min && query.length <= SEARCH_QUERY_LENGTH.max;
  const namesQuery = useNameEntries(useCity().id);
  const categories = useCategorySearch(isSearchable ? query : '');
  const providers = useProviderSearch(namesQuery.data, isSearchable ? query : '');

  if (!isSearchable) {
    return <SearchSuggestions onSelect={onSelectSuggestion} />;
  }

  function openCategory(categoryId: string): void {
    addRecentQuery(query);
    navigation.navigate('ProviderList', {categoryId});
  }

  function openProvider(providerId: string): void {
    addRecentQuery(query);
    navigation.navigate('ProviderPage', {providerId});
  }

  return (
    <>
      <StaleDataBanner query={namesQuery} />
      {namesQuery.isLoadingError && (
        <Banner
          tone="warning"
          icon="wifi-off"
          message={t('search.namesUnavailable')}
          action={{label: t('common.retry'), onPress: () => namesQuery.refetch()}}
        />
      )}
      {categories.length > 0 && (
        <>
          <SectionHeader title={t('search.categories')} />
          <ListCard>
            {categories.map(category => (
              <ListRow
                key={category.id}
                leading={<CategoryIcon category={category} size={44} />}
                title={category.name[language]}
                subtitle={
                  category.parentId === null
                    ? t('providerList.allServices')
                    : getSkillNames([category.parentId])
                }
                onPress={() => openCategory(category.id)}
              />
            ))}
          </ListCard>
        </>
      )}
      {providers.length > 0 && (
        <>
          <SectionHeader title={t('search.providers')} />
          <ListCard>
            {providers.map(entry => (
              <Touchable key={entry.id} onPress={() => openProvider(entry.id)}>
                <ProviderResult entry={entry} />
              </Touchable>
            ))}
          </ListCard>
        </>
      )}
      {namesQuery.isPending && <CardListSkeleton count={1} />}
      {!namesQuery.isPending && categories.length + providers.length === 0 && (
        <EmptyState
          icon="text-search"
          title={t('search.noMatch')}
          action={{
            label: t('search.browseCategories'),
            icon: 'view-grid-outline',
            onPress: () => navigation.navigate('AllCategories'),
          }}
        />
      )}
    </>
  );
});
