import {
  CATALOG_UPDATED_AT,
  CATEGORIES,
  CITIES,
  HOUR_MS,
  createCategoryIndex,
  mergeCatalogItems,
  type Category,
  type CategoryIndex,
  type City,
  type Published,
} from '@havali/domain';
import {useQuery} from '@tanstack/react-query';
import {createContext, useContext, useMemo} from 'react';
import {fetchCatalogUpdates} from '../../services/api/catalogApi';
import type {FirebaseClients} from '../../services/firebaseClients';
import {MEMORY_ONLY} from '../../services/queryCache';
import {useCatalogStore, type CatalogUpdates} from '../../store/catalogStore';
import {useSettingsStore} from '../../store/settingsStore';
import {useServices} from '../useServices';

export interface Catalog {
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

async function downloadCatalogUpdates(firebase: FirebaseClients): Promise<null> {
  const storedCategories = useCatalogStore.getState().categories;
  const categoriesUpdatedAt = Math.max(
    CATALOG_UPDATED_AT,
    ...storedCategories.map(category => category.updatedAt),
  );
  const [categories, cities] = await Promise.all([
    fetchCatalogUpdates(firebase, 'categories', categoriesUpdatedAt),
    fetchCatalogUpdates(firebase, 'cities', CATALOG_UPDATED_AT),
  ]);
  if (categories.length > 0 || cities.length > 0) {
    useCatalogStore.setState({
      categories: mergeCatalogItems<Published<Category>>(storedCategories, categories),
      cities,
    });
  }
  return null;
}

/** Downloads newly published categories and cities, at most once per `staleTime`. */
export function useCatalogSync(staleTime = 12 * HOUR_MS): void {
  const {firebase} = useServices();
  useQuery({
    ...MEMORY_ONLY,
    queryKey: ['catalog'],
    queryFn: () => downloadCatalogUpdates(firebase),
    staleTime,
  });
}
