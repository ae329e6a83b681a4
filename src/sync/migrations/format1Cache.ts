import {convertFormat1License, convertFormat1Provider, type Format1Provider} from '@havali/domain';
import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {QueryClient, hashKey, type QueryKey} from '@tanstack/react-query';
import {z} from 'zod';
import {SUPPORT_PAGE_SIZE} from '../../services/api/supportApi';
import {parseJson} from '../../services/parseJson';
import {accountCache, directoryCache, type DiskCache} from '../../services/queryCache';
import {getProviderPageQueryKey} from '../providers/providerPages';

/** No provider has this version, so the first revalidation downloads the page's content again. */
const UNKNOWN_VERSION = 0;

const entrySchema = z.object({
  queryKey: z.array(z.unknown()),
  state: z.object({data: z.unknown(), dataUpdatedAt: z.number()}),
});

interface ConvertedEntry {
  cache: DiskCache;
  queryKey: QueryKey;
  data: unknown;
}

/** Format 1 caches a page as three entries, which may have been downloaded at different times. */
function convertPage(
  providerId: string,
  profile: Format1Provider | null,
  dataByQueryHash: Map<string, unknown>,
): unknown {
  const portfolio = dataByQueryHash.get(hashKey(['providerPage', providerId, 'portfolio'])) as
    unknown[] | undefined;
  const reviews = dataByQueryHash.get(hashKey(['providerPage', providerId, 'reviews'])) as
    {pages?: unknown[]} | undefined;
  return (
    profile && {
      provider: {
        ...convertFormat1Provider(profile),
        portfolioCount: portfolio?.length ?? 0,
        version: UNKNOWN_VERSION,
      },
      content: portfolio && reviews?.pages ? {portfolio, reviews: reviews.pages[0]} : null,
    }
  );
}

function convertEntry(
  queryKey: QueryKey,
  dataByQueryHash: Map<string, unknown>,
): ConvertedEntry | null {
  const data = dataByQueryHash.get(hashKey(queryKey));
  switch (queryKey[0]) {
    case 'listingIndex':
      // Format 2 has no name index.
      return String(queryKey[1]).endsWith('_names')
        ? null
        : {cache: directoryCache, queryKey, data};
    case 'providerPage': {
      const [, providerId, partName] = queryKey as string[];
      return partName === 'profile'
        ? {
            cache: directoryCache,
            queryKey: getProviderPageQueryKey(providerId),
            data: convertPage(providerId, data as Format1Provider | null, dataByQueryHash),
          }
        : null;
    }
    case 'ownProvider':
      return {
        cache: accountCache,
        queryKey,
        data: data && convertFormat1Provider(data as Format1Provider),
      };
    case 'ownLicenses':
      return {cache: accountCache, queryKey, data: (data as object[]).map(convertFormat1License)};
    case 'supportMessages':
      return {cache: accountCache, queryKey: [...queryKey, SUPPORT_PAGE_SIZE], data};
    default:
      return {cache: accountCache, queryKey, data};
  }
}

/** Moves the entries of the single "cache" database into the directory and account caches. */
export async function migrateFormat1Cache(): Promise<void> {
  const storage = createAsyncStorage('cache');
  const entries = Object.values(await storage.getMany(await storage.getAllKeys())).flatMap(
    json => entrySchema.safeParse(parseJson(json)).data ?? [],
  );
  const dataByQueryHash = new Map(
    entries.map(({queryKey, state}) => [hashKey(queryKey), state.data]),
  );
  const queryClient = new QueryClient();
  for (const {queryKey, state} of entries) {
    const entry = convertEntry(queryKey, dataByQueryHash);
    if (entry) {
      queryClient.setQueryData(entry.queryKey, entry.data, {updatedAt: state.dataUpdatedAt});
      await entry.cache.persister.persistQueryByKey(entry.queryKey, queryClient);
    }
  }
  queryClient.clear();
  await storage.clear();
}
