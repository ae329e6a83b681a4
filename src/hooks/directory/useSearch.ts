import {
  createCategoryIndex,
  createNameIndex,
  searchCategories,
  searchNames,
  type Category,
  type NameEntry,
} from '@havali/domain';
import {useMemo} from 'react';
import {useCatalog} from './useCatalog';

const MAX_PROVIDER_RESULT_COUNT = 20;

export function useCategorySearch(query: string): Category[] {
  const {categories} = useCatalog();
  const index = useMemo(() => createCategoryIndex(categories), [categories]);
  return useMemo(() => searchCategories(index, query), [index, query]);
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
