import type {ProviderProfile} from '@havali/domain';
import {
  fetchProvider,
  fetchProviderContent,
  type ProviderContent,
} from '../../services/api/providerPageApi';
import type {FirebaseClients} from '../../services/firebaseClients';

/** Cached as one value, so that a rating is never stored beside the reviews of another version. */
export interface ProviderPage {
  provider: ProviderProfile;
  /** Null when the phone does not have the content of `provider.version`. */
  content: ProviderContent | null;
}

/** Returns the page of `provider`, with the content of `cachedPage` if that is still current. */
export function updatePage(
  cachedPage: ProviderPage | null,
  provider: ProviderProfile | null,
): ProviderPage | null {
  if (!provider) {
    return null;
  }
  const isUnchanged = cachedPage?.provider.version === provider.version;
  return {provider, content: isUnchanged ? cachedPage.content : null};
}

/** A first load takes one round trip, and so does an unchanged page, which costs one read. */
export async function fetchProviderPage(
  firebase: FirebaseClients,
  providerId: string,
  cachedPage: ProviderPage | null,
  onProvider?: (provider: ProviderProfile | null) => void,
): Promise<ProviderPage | null> {
  async function fetchAndReportProvider(): Promise<ProviderProfile | null> {
    const provider = await fetchProvider(firebase, providerId);
    onProvider?.(provider);
    return provider;
  }

  if (!cachedPage?.content) {
    const [provider, content] = await Promise.all([
      fetchAndReportProvider(),
      fetchProviderContent(firebase, providerId),
    ]);
    return provider && content && {provider, content};
  }
  const page = updatePage(cachedPage, await fetchAndReportProvider());
  if (page === null || page.content !== null) {
    return page;
  }
  const content = await fetchProviderContent(firebase, providerId);
  return content && {...page, content};
}
