import {
  CATALOG_UPDATED_AT,
  HOUR_MS,
  mergeCatalogItems,
  type Category,
  type Published,
} from '@havali/domain';
import {useQuery} from '@tanstack/react-query';
import {fetchCatalogUpdates} from '../../services/api/catalogApi';
import type {FirebaseClients} from '../../services/firebaseClients';
import {MEMORY_ONLY} from '../../services/queryCache';
import {useCatalogStore} from '../../store/catalogStore';
import {useServices} from '../useServices';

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
