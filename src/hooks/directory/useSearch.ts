import {
  createNameIndex,
  searchCategories,
  searchNames,
  type Category,
  type NameEntry,
} from '@havali/domain';
import {useEffect, useMemo} from 'react';
import {useCatalog} from './useCatalog';

const MAX_PROVIDER_RESULT_COUNT = 20;

export function useCategorySearch(query: string): Category[] {
  const {getSearchIndex} = useCatalog();
  // Builds the index after the screen's first frame and before the first keystroke.
  useEffect(() => {
    getSearchIndex();
  }, [getSearchIndex]);
  return useMemo(
    () => (query === '' ? [] : searchCategories(getSearchIndex(), query)),
    [getSearchIndex, query],
  );
}

/** Among equal matches, the higher rating comes first. */
export function useProviderSearch(entries: NameEntry[] | undefined, query: string): NameEntry[] {
  const index = useMemo(() => {
    const entriesByRating = [...(entries ?? [])].sort(
      (first, second) => second.ratingAvg - first.ratingAvg,
    );
    return createNameIndex(entriesByRating, entry => entry.displayName);
  }, [entries]);
  return useMemo(() => searchNames(index, query, MAX_PROVIDER_RESULT_COUNT), [index, query]);
}
