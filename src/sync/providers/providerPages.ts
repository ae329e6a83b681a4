import {createListingEntry, type ProviderProfile} from '@havali/domain';
import {hashKey, type QueryKey} from '@tanstack/react-query';
import {fetchProvider} from '../../services/api/providerPageApi';
import {directoryCache} from '../../services/queryCache';
import type {ProviderRecord} from '../../store/providerRecordStore';
import type {SyncContext} from '../syncContext';
import {fetchProviderPage, updatePage, type ProviderPage} from './fetchProviderPage';
import {recordProviderAnswer} from './providerRecords';

/** The query's data is a `ProviderPage`, or null when the provider is not listed. */
export function getProviderPageQueryKey(providerId: string): QueryKey {
  return ['providerPage', providerId];
}

/** Applies a newer list answer to a cached page. Returns undefined when `page` is absent. */
export function applyRecordToPage(
  page: ProviderPage | null | undefined,
  record: ProviderRecord | undefined,
): ProviderPage | null | undefined {
  if (!record?.isServerAnswer) {
    return page;
  }
  const {entry} = record;
  if (entry === null) {
    return null;
  }
  if (!page) {
    return undefined;
  }
  const {provider, content} = page;
  const hasSameRating =
    provider.reviewCount === entry.reviewCount && provider.ratingAvg === entry.ratingAvg;
  return {provider: {...provider, ...entry}, content: hasSameRating ? content : null};
}

function recordProvider(
  sync: SyncContext,
  providerId: string,
  provider: ProviderProfile | null,
): void {
  recordProviderAnswer(sync, providerId, provider && createListingEntry(provider));
}

/** Updates the provider's record, and its cached page if it has one, with one read. */
export async function revalidateProvider(sync: SyncContext, providerId: string): Promise<null> {
  const {queryClient} = sync;
  const queryKey = getProviderPageQueryKey(providerId);
  const storedPage = await directoryCache.persister.retrieveQuery<ProviderPage | null>(
    hashKey(queryKey),
  );
  const provider = await fetchProvider(sync.services.firebase, providerId);
  recordProvider(sync, providerId, provider);
  const cachedPage = queryClient.getQueryData<ProviderPage | null>(queryKey) ?? storedPage;
  if (cachedPage !== undefined) {
    const page = updatePage(cachedPage, provider);
    queryClient.setQueryData(queryKey, page);
    // Not awaited: while this query is fetching, a screen that gains focus starts no new one.
    directoryCache.persister.persistQueryByKey(queryKey, queryClient).catch(sync.reportError);
    if (page?.content === null) {
      queryClient.invalidateQueries({queryKey}, {cancelRefetch: false});
    }
  }
  return null;
}

export function loadProviderPage(
  sync: SyncContext,
  providerId: string,
): Promise<ProviderPage | null> {
  const {services, queryClient} = sync;
  const queryKey = getProviderPageQueryKey(providerId);
  const cachedPage = queryClient.getQueryData<ProviderPage | null>(queryKey) ?? null;
  return fetchProviderPage(services.firebase, providerId, cachedPage, provider => {
    recordProvider(sync, providerId, provider);
    const page = updatePage(cachedPage, provider);
    // Removes the outdated content now, because the request for its replacement can fail.
    if (cachedPage?.content && page?.content === null) {
      queryClient.setQueryData(queryKey, page);
    }
  });
}
