import type {ListingEntry} from '@havali/domain';
import {useNavigation} from '@react-navigation/native';
import {useQueries, type RefetchOptions} from '@tanstack/react-query';
import {MEMORY_ONLY} from '../../services/queryCache';
import {useProviderRecord} from '../../store/providerRecordStore';
import {revalidateProvider} from '../../sync/providers/providerPages';
import {ensureProviderRecord} from '../../sync/providers/providerRecords';
import {useRefetchOnFocus} from '../useRefetchOnFocus';
import {useSync} from '../useSync';

export interface Revalidation {
  error: Error | null;
  isFetching: boolean;
  refetch: (options?: RefetchOptions) => Promise<unknown>;
}

/** Checks the records of `providerIds` with the server whenever the screen gains focus. */
export function useProviderRevalidation(providerIds: string[]): Revalidation {
  const sync = useSync();
  const queries = useQueries({
    queries: [...new Set(providerIds)].map(providerId => ({
      ...MEMORY_ONLY,
      queryKey: ['providerRevalidation', providerId],
      queryFn: () => revalidateProvider(sync, providerId),
    })),
  });
  const revalidation: Revalidation = {
    error: queries.find(query => query.error)?.error ?? null,
    isFetching: queries.some(query => query.isFetching),
    refetch: options => Promise.all(queries.map(query => query.refetch(options))),
  };
  useRefetchOnFocus(revalidation.refetch);
  return revalidation;
}

/** The entry of the provider's record. `data` is null when the provider is not listed. */
export function useProviderEntry(
  providerId: string,
): Revalidation & {data: ListingEntry | null | undefined} {
  return {...useProviderRevalidation([providerId]), data: useProviderRecord(providerId)?.entry};
}

/** Returns a function that opens a provider's page, which draws the name and Call from `entry`. */
export function useOpenProviderPage(): (entry: ListingEntry) => void {
  const navigation = useNavigation();
  const sync = useSync();
  return entry => {
    // Not a route parameter, because a deep link could then supply its own phone number.
    ensureProviderRecord(sync, entry);
    navigation.navigate('ProviderPage', {providerId: entry.id});
  };
}
