import {MAX_SAVED_PROVIDER_COUNT} from './accounts/models';

export interface SavedListChange {
  providerId: string;
  isSaved: boolean;
}

/** Applies `changes` in order. The result lists the most recently saved provider first. */
export function applySavedListChanges(providerIds: string[], changes: SavedListChange[]): string[] {
  let result = providerIds;
  for (const {providerId, isSaved} of changes) {
    const otherIds = result.filter(id => id !== providerId);
    result = isSaved ? [providerId, ...otherIds] : otherIds;
  }
  return result.slice(0, MAX_SAVED_PROVIDER_COUNT);
}
