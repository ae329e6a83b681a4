import {
  CATEGORIES,
  CITIES,
  createCategoryIndex,
  mergeCatalogItems,
  type Category,
  type CategoryIndex,
  type City,
} from '@havali/domain';
import {createContext, useContext, useMemo} from 'react';
import {useCatalogStore, type CatalogUpdates} from '../../store/catalogStore';
import {useSettingsStore} from '../../store/settingsStore';

interface Catalog {
  categories: Category[];
  categoriesById: Map<string, Category>;
  groups: Category[];
  citiesById: Map<string, City>;
  activeCities: City[];
  /** Builds the index on first use, which keeps that cost out of the launch. */
  getSearchIndex: () => CategoryIndex;
}

function createCatalog(updates: CatalogUpdates): Catalog {
  const categories = mergeCatalogItems(CATEGORIES, updates.categories);
  const cities = mergeCatalogItems(CITIES, updates.cities);
  let searchIndex: CategoryIndex | undefined;
  return {
    categories,
    categoriesById: new Map(categories.map(category => [category.id, category])),
    groups: categories.filter(category => category.parentId === null),
    citiesById: new Map(cities.map(city => [city.id, city])),
    activeCities: cities.filter(city => city.active),
    getSearchIndex: () => (searchIndex ??= createCategoryIndex(categories)),
  };
}

export const CatalogContext = createContext(createCatalog({categories: [], cities: []}));

/** The value for `CatalogContext`: the shipped catalogue with the downloaded updates applied. */
export function useMergedCatalog(): Catalog {
  const categories = useCatalogStore(updates => updates.categories);
  const cities = useCatalogStore(updates => updates.cities);
  return useMemo(() => createCatalog({categories, cities}), [categories, cities]);
}

export function useCatalog(): Catalog {
  return useContext(CatalogContext);
}

export function useCategory(categoryId: string): Category {
  const category = useCatalog().categoriesById.get(categoryId);
  if (!category) {
    throw new Error(`categoryId ${categoryId} is not in the catalogue`);
  }
  return category;
}

/** The chosen city, or the first active one before the user has chosen. */
export function useCity(): City {
  const {activeCities} = useCatalog();
  const cityId = useSettingsStore(settings => settings.cityId);
  return activeCities.find(city => city.id === cityId) ?? activeCities[0];
}
