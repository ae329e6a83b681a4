import {createListingEntry, type ProviderProfile} from '@havali/domain';
import {hashKey, type QueryKey} from '@tanstack/react-query';
import {
  fetchProvider,
  fetchProviderContent,
  type ProviderContent,
} from '../../services/api/providerPageApi';
import {directoryCache} from '../../services/queryCache';
import type {ProviderRecord} from '../../store/providerRecordStore';
import type {SyncContext} from '../syncContext';
import {recordProviderAnswer} from './providerRecords';

/** Cached as one value, so that a rating is never stored beside the reviews of another version. */
export interface ProviderPage {
  provider: ProviderProfile;
  /** Null when the phone does not have the content of `provider.version`. */
  content: ProviderContent | null;
}

/** The query's data is a `ProviderPage`, or null when the provider is not listed. */
export function getProviderPageQueryKey(providerId: string): QueryKey {
  return ['providerPage', providerId];
}

/** Returns the page of `provider`, with the content of `cachedPage` if that is still current. */
function updatePage(
  cachedPage: ProviderPage | null,
  provider: ProviderProfile | null,
): ProviderPage | null {
  if (!provider) {
    return null;
  }
  const isUnchanged = cachedPage?.provider.version === provider.version;
  return {provider, content: isUnchanged ? cachedPage.content : null};
}

/** Applies a newer list answer to a cached page. Returns undefined when no page is at hand. */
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

async function fetchAndRecordProvider(
  sync: SyncContext,
  providerId: string,
): Promise<ProviderProfile | null> {
  const provider = await fetchProvider(sync.services.firebase, providerId);
  recordProviderAnswer(sync, providerId, provider && createListingEntry(provider));
  return provider;
}

/** Updates the provider's record, and its cached page if it has one, with one read. */
export async function revalidateProvider(sync: SyncContext, providerId: string): Promise<null> {
  const {queryClient} = sync;
  const queryKey = getProviderPageQueryKey(providerId);
  const storedPage = await directoryCache.persister.retrieveQuery<ProviderPage | null>(
    hashKey(queryKey),
  );
  const provider = await fetchAndRecordProvider(sync, providerId);
  const cachedPage = queryClient.getQueryData<ProviderPage | null>(queryKey) ?? storedPage;
  if (cachedPage !== undefined) {
    const page = updatePage(cachedPage, provider);
    queryClient.setQueryData(queryKey, page);
    await directoryCache.persister.persistQueryByKey(queryKey, queryClient).catch(sync.reportError);
    if (page?.content === null) {
      queryClient.invalidateQueries({queryKey}, {cancelRefetch: false});
    }
  }
  return null;
}

/** A first load takes one round trip, and so does an unchanged page, which costs one read. */
export async function loadProviderPage(
  sync: SyncContext,
  providerId: string,
): Promise<ProviderPage | null> {
  const {services, queryClient} = sync;
  const queryKey = getProviderPageQueryKey(providerId);
  const cachedPage = queryClient.getQueryData<ProviderPage | null>(queryKey);
  if (!cachedPage?.content) {
    const [provider, content] = await Promise.all([
      fetchAndRecordProvider(sync, providerId),
      fetchProviderContent(services.firebase, providerId),
    ]);
    return provider && content && {provider, content};
  }
  const page = updatePage(cachedPage, await fetchAndRecordProvider(sync, providerId));
  if (page === null || page.content !== null) {
    return page;
  }
  // The outdated content leaves the screen now, also if the next request fails.
  queryClient.setQueryData(queryKey, page);
  const content = await fetchProviderContent(services.firebase, providerId);
  return content && {...page, content};
}
