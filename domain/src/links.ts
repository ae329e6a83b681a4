export const LINK_PREFIX = 'havali://';

export function createProviderLink(providerId: string): string {
  return `${LINK_PREFIX}provider/${providerId}`;
}

/** The address to share, because it also works on a phone without the app. */
export function createProviderPageUrl(pagesUrl: string, providerId: string): string {
  return `${pagesUrl}/provider/${providerId}`;
}

/** Returns the havali:// link of a URL under `pagesUrl`, and any other URL unchanged. */
export function convertToAppLink(url: string, pagesUrl: string): string {
  const pagePrefix = `${pagesUrl}/`;
  return url.startsWith(pagePrefix) ? LINK_PREFIX + url.slice(pagePrefix.length) : url;
}
