import {DAY_MS} from '@havali/domain';
import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {experimental_createQueryPersister} from '@tanstack/query-persist-client-core';
import {QueryClient} from '@tanstack/react-query';
import {createCappedStorage, type StorageLimits} from './cappedStorage';

/** In UTF-16 code units. Android cannot read a stored value above about 2 MB. */
const CACHE_LIMITS: StorageLimits = {maxTotalLength: 4_000_000, maxItemLength: 900_000};

/** Change this when the shape of any cached result changes; older entries are then downloaded again. */
const CACHE_FORMAT_VERSION = '1';

// Drafts and outboxes are in a separate database, so eviction cannot reach them.
const cacheStorage = createCappedStorage(createAsyncStorage('cache'), CACHE_LIMITS);

export const queryPersister = experimental_createQueryPersister({
  storage: cacheStorage,
  buster: CACHE_FORMAT_VERSION,
  maxAge: 365 * DAY_MS,
});

/** Query options for a result that must not be written to the phone's storage. */
export const MEMORY_ONLY = {persister: undefined};

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // "always" makes an offline request fail with an error to show, instead of pausing.
      queries: {
        networkMode: 'always',
        retry: false,
        refetchOnReconnect: true,
        persister: queryPersister.persisterFn,
      },
      mutations: {networkMode: 'always'},
    },
  });
}

export async function clearQueryCache(queryClient: QueryClient): Promise<void> {
  await cacheStorage.clear();
  await queryClient.resetQueries();
}
