import type {Unsubscribe} from '../services/deviceTypes';
import {stateStorage} from '../services/storage';
import {useAddressStore} from './addressStore';
import {useCatalogStore} from './catalogStore';
import {useClockOffsetStore} from './clockStore';
import {useContactStore} from './contactStore';
import type {Persistence} from './createPersistedStore';
import {useFollowUpStore} from './followUpStore';
import {useFormDraftStore} from './formDraftStore';
import {useFormImageStore} from './formImageStore';
import {useLastCallStore} from './lastCallStore';
import {useProviderDraftStore} from './providerDraftStore';
import {useProviderRecordStore} from './providerRecordStore';
import {useSearchHistoryStore} from './searchHistoryStore';
import {useSessionStore} from './sessionStore';
import {useSettingsStore} from './settingsStore';
import {useSubmissionStore} from './submissionStore';
import {useSupportStore} from './supportStore';

const DEVICE_STORES: Persistence[] = [
  useCatalogStore,
  useClockOffsetStore,
  useFollowUpStore,
  useSettingsStore,
];

/** A guest's data carries over into the account at sign-in; sign-out erases it. */
const USER_STORES: Persistence[] = [
  useAddressStore,
  useContactStore,
  useFormDraftStore,
  useFormImageStore,
  useLastCallStore,
  useProviderDraftStore,
  useProviderRecordStore,
  useSearchHistoryStore,
  useSessionStore,
  useSubmissionStore,
  useSupportStore,
];

export const PERSISTED_STORES = [...DEVICE_STORES, ...USER_STORES];

/** A store that cannot be read works in memory until the next launch. */
export async function connectStores(onError: (error: unknown) => void): Promise<Unsubscribe> {
  const connections = await Promise.all(
    PERSISTED_STORES.map(store => store.connectStorage(onError).catch(onError)),
  );
  return () => connections.forEach(disconnectStorage => disconnectStorage?.());
}

export async function eraseUserStores(): Promise<void> {
  USER_STORES.forEach(store => store.resetState());
  // Resetting a store that could not be read leaves its stored value.
  await stateStorage.removeMany(USER_STORES.map(store => store.storageKey));
}
