import type {ListingEntry} from '@havali/domain';
import type {StoredListName} from '../../navigation/routes';
import {removeRecentProvider, useContactStore} from '../../store/contactStore';
import {removeSavedProvider, useSavedStore} from '../../store/savedStore';
import {useSavedProviderIds} from './useSavedProviderIds';

export interface StoredProvider {
  providerId: string;
  /** Absent for a provider that was saved on another phone. */
  storedEntry: ListingEntry | undefined;
  onRemove: (providerId: string) => void;
}

/** The saved or the recently called providers, newest first. */
export function useStoredProviders(listName: StoredListName): StoredProvider[] {
  const savedIds = useSavedProviderIds();
  const savedEntries = useSavedStore(state => state.entries);
  const recentEntries = useContactStore(state => state.recentProviders);
  if (listName === 'recent') {
    return recentEntries.map(entry => ({
      providerId: entry.id,
      storedEntry: entry,
      onRemove: removeRecentProvider,
    }));
  }
  return savedIds.map(providerId => ({
    providerId,
    storedEntry: savedEntries.find(({id}) => id === providerId),
    onRemove: removeSavedProvider,
  }));
}
