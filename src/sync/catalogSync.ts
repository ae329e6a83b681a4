import {
  CATALOG_UPDATED_AT,
  HOUR_MS,
  mergeCatalogItems,
  type Category,
  type Published,
} from '@havali/domain';
import type {FetchQueryOptions} from '@tanstack/react-query';
import {fetchCatalogUpdates} from '../services/api/catalogApi';
import type {Unsubscribe} from '../services/deviceTypes';
import type {FirebaseClients} from '../services/firebaseClients';
import {MEMORY_ONLY} from '../services/queryCache';
import {useCatalogStore} from '../store/catalogStore';
import {onActivation} from './deviceSync';
import type {SyncContext} from './syncContext';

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

/** The query that downloads newly published categories and cities into the catalogue store. */
export function getCatalogQuery(firebase: FirebaseClients): FetchQueryOptions<null> {
  return {
    ...MEMORY_ONLY,
    queryKey: ['catalog'],
    queryFn: () => downloadCatalogUpdates(firebase),
    gcTime: Infinity,
  };
}

export function startCatalogSync({services, queryClient}: SyncContext): Unsubscribe {
  return onActivation(() =>
    queryClient.prefetchQuery({...getCatalogQuery(services.firebase), staleTime: 12 * HOUR_MS}),
  );
}
