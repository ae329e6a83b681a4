import type {StoreApi} from 'zustand';
import {useCatalogStore} from './catalogStore';
import {useContactStore} from './contactStore';
import {useFollowUpStore} from './followUpStore';
import {useProviderDraftStore} from './providerDraftStore';
import {useSavedStore} from './savedStore';
import {useSearchHistoryStore} from './searchHistoryStore';
import {useSessionStore} from './sessionStore';
import {useSettingsStore} from './settingsStore';
import {useSupportStore} from './supportStore';

const DEVICE_STORES = [useCatalogStore, useSettingsStore];

/** A guest's data carries over into the account at sign-in; sign-out erases it. */
const USER_STORES = [
  useContactStore,
  useFollowUpStore,
  useProviderDraftStore,
  useSavedStore,
  useSearchHistoryStore,
  useSessionStore,
  useSupportStore,
];

export const PERSISTED_STORES = [...DEVICE_STORES, ...USER_STORES];

export async function hydrateStores(): Promise<void> {
  await Promise.all(PERSISTED_STORES.map(store => store.persist.rehydrate()));
}

export function resetUserStores(): void {
  USER_STORES.forEach((store: StoreApi<object>) => store.setState(store.getInitialState(), true));
}
