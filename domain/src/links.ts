export const LINK_PREFIX = 'havali://';

export function createProviderLink(providerId: string): string {
  return `${LINK_PREFIX}provider/${providerId}`;
}
