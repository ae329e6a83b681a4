import type {AsyncStorage} from '@react-native-async-storage/async-storage';
import {experimental_createQueryPersister} from '@tanstack/query-persist-client-core';
import {QueryClient} from '@tanstack/react-query';
import {createCappedStorage} from './cappedStorage';
import {accountCacheStorage, directoryCacheStorage} from './storage';

/** In UTF-16 code units. Android cannot read a stored value above about 2 MB. */
const MAX_PART_LENGTH = 900_000;

/** An entry of another format is dropped, so a new format needs a migration. */
const CACHE_FORMAT_VERSION = '2';

export interface DiskCache {
  persister: ReturnType<typeof experimental_createQueryPersister>;
  clearEntries(): Promise<void>;
}

function createDiskCache(database: AsyncStorage, maxTotalLength: number): DiskCache {
  const storage = createCappedStorage(database, {maxTotalLength, maxPartLength: MAX_PART_LENGTH});
  return {
    persister: experimental_createQueryPersister({
      storage,
      buster: CACHE_FORMAT_VERSION,
      maxAge: Infinity,
    }),
    clearEntries: storage.clear,
  };
}

/** Lists and provider pages. It is the default cache of a query. */
export const directoryCache = createDiskCache(directoryCacheStorage, 4_000_000);

/** The user's own documents, which browsing must not evict. `useLiveQuery` writes it. */
export const accountCache = createDiskCache(accountCacheStorage, 2_000_000);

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
        persister: directoryCache.persister.persisterFn,
      },
      mutations: {networkMode: 'always'},
    },
  });
}

/** Clears the results in memory even if the storage fails. */
export async function clearQueryCache(queryClient: QueryClient): Promise<void> {
  try {
    await Promise.all([directoryCache.clearEntries(), accountCache.clearEntries()]);
  } finally {
    await queryClient.resetQueries();
  }
}
