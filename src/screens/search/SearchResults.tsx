import {
  URGENT_CATEGORY_IDS,
  hasCatalogWord,
  rankNameMatches,
  type Category,
  type SearchPreferences,
} from '@havali/domain';
import {useNavigation} from '@react-navigation/native';
import {memo, useCallback, type ReactElement} from 'react';
import {EmptyState} from '../../components/feedback/EmptyState';
import {ProviderListSkeleton} from '../../components/directory/ProviderListSkeleton';
import {Column} from '../../components/layout/Layout';
import {useCatalog} from '../../hooks/directory/useCatalog';
import {useNameSearch} from '../../hooks/directory/useNameSearch';
import {useLocale} from '../../hooks/useLocale';
import type {HomeScreenProps} from '../../navigation/routes';
import {addRecentQuery} from '../../store/searchHistoryStore';
import {CategoryResults} from './CategoryResults';
import {NameResults} from './NameResults';

interface SearchResultsProps {
  query: string;
  matchedCategories: Category[];
  preferences: SearchPreferences;
  isTypingPaused: boolean;
}

export const SearchResults = memo(function SearchResults({
  query,
  matchedCategories,
  preferences,
  isTypingPaused,
}: SearchResultsProps): ReactElement {
  const {t} = useLocale();
  const navigation = useNavigation<HomeScreenProps<'Search'>['navigation']>();
  const {categoriesById, getSearchIndex} = useCatalog();
  const categories =
    matchedCategories.length === 0 && preferences.isUrgent
      ? URGENT_CATEGORY_IDS.flatMap(id => categoriesById.get(id) ?? [])
      : matchedCategories;
  const hasCategories = categories.length > 0;
  const nameSearch = useNameSearch(query, isTypingPaused);
  const {entries, hasFullNameMatch, hasWholeWordMatch} = rankNameMatches(
    nameSearch.pages.loadedItems,
    query,
    hasCategories,
  );
  const isNameQuery =
    hasFullNameMatch || (hasWholeWordMatch && !hasCatalogWord(getSearchIndex(), query));
  const storeQuery = useCallback(() => addRecentQuery(query), [query]);
  const isEmpty = !hasCategories && entries.length === 0;
  const hasNameSearchFailed = !nameSearch.hasServerAnswer && nameSearch.pages.query.isLoadingError;
  const noMatchKey = hasNameSearchFailed ? 'search.namesOffline' : 'search.noMatch';
  const nameResults = (
    <NameResults entries={entries} nameSearch={nameSearch} onSelectResult={storeQuery} />
  );

  return (
    <>
      {isNameQuery && nameResults}
      {hasCategories && (
        <CategoryResults
          categories={categories}
          preferences={preferences}
          isTypingPaused={isTypingPaused}
          onSelectResult={storeQuery}
        />
      )}
      {!isNameQuery && nameResults}
      {isEmpty && nameSearch.isAwaitingServer && <ProviderListSkeleton count={1} />}
      {isEmpty && !nameSearch.isAwaitingServer && (
        // The wrapper keeps the message at the top, because the keyboard covers the screen's centre.
        <Column>
          <EmptyState
            icon="text-search"
            title={t(preferences.areaId || preferences.gender ? 'search.addService' : noMatchKey)}
            action={{
              label: t('search.browseCategories'),
              icon: 'view-grid-outline',
              onPress: () => navigation.navigate('AllCategories'),
            }}
          />
        </Column>
      )}
    </>
  );
});
