import type {StoredListName} from '../../navigation/routes';
import {removeRecentCall, useContactStore} from '../../store/contactStore';
import {useSavedProviderIds, useSetProviderSaved} from './useSavedProviderIds';

interface StoredProviders {
  /** Newest first. */
  providerIds: string[];
  removeProvider: (providerId: string) => void;
}

/** The saved or the recently called providers. */
export function useStoredProviders(listName: StoredListName): StoredProviders {
  const savedIds = useSavedProviderIds();
  const setProviderSaved = useSetProviderSaved();
  const recentCalls = useContactStore(state => state.recentCalls);
  return listName === 'recent'
    ? {providerIds: recentCalls.map(call => call.providerId), removeProvider: removeRecentCall}
    : {providerIds: savedIds, removeProvider: providerId => setProviderSaved(providerId, false)};
}
