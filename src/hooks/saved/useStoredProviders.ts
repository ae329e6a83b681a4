import {useMutation} from '@tanstack/react-query';
import type {StoredListName} from '../../navigation/routes';
import {removeRecentCall, useContactStore} from '../../store/contactStore';
import {useIsListShifting} from '../useIsListShifting';
import {useSavedProviderIds, useSetProviderSaved} from './useSavedProviderIds';

/** The saved or the recently called providers, newest first. */
export function useStoredProviderIds(listName: StoredListName): string[] {
  const savedIds = useSavedProviderIds();
  const recentCalls = useContactStore(state => state.recentCalls);
  return listName === 'recent' ? recentCalls.map(call => call.providerId) : savedIds;
}

interface StoredProvider {
  listName: StoredListName;
  providerId: string;
}

export interface ProviderRemoval {
  removeProvider: (provider: StoredProvider) => void;
  /** Disables every card of the screen; see `useIsListShifting`. */
  isListShifting: boolean;
}

export function useProviderRemoval(): ProviderRemoval {
  const setProviderSaved = useSetProviderSaved();
  const mutation = useMutation({
    mutationFn: async ({listName, providerId}: StoredProvider) =>
      listName === 'recent' ? removeRecentCall(providerId) : setProviderSaved(providerId, false),
  });
  return {removeProvider: mutation.mutate, isListShifting: useIsListShifting(mutation)};
}
