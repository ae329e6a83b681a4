import {signInWithCustomToken} from 'firebase/auth';
import type {FirebaseClients} from '../../src/services/firebaseClients';
import {
  accountCacheStorage,
  directoryCacheStorage,
  outboxStorage,
  stateStorage,
} from '../../src/services/storage';
import {useSessionStore} from '../../src/store/sessionStore';
import {updateSettings} from '../../src/store/settingsStore';
import type {FakeAppProcess} from '../fakes/FakeAppProcess';
import type {FakeDevice} from '../fakes/fakeDeviceState';
import {createFontScaleControl} from './fontScale';

interface PreviewControls {
  device: FakeDevice;
  sessionStore: typeof useSessionStore;
  updateSettings: typeof updateSettings;
  countFetchingQueries(): number;
  setFontScale(fontScale: number): void;
  signInWithToken(token: string): Promise<void>;
  waitForStorageWrites(): Promise<void>;
}

declare global {
  interface Window {
    previewControls: PreviewControls;
  }
}

/** Lets browser tests arrange a starting state and inspect the stand-in phone. */
export function exposePreviewControls(
  device: FakeDevice,
  appProcess: FakeAppProcess,
  firebase: FirebaseClients,
): void {
  window.previewControls = {
    device,
    sessionStore: useSessionStore,
    updateSettings,
    countFetchingQueries: () => appProcess.store.getState().sync?.queryClient.isFetching() ?? 0,
    setFontScale: createFontScaleControl(),
    async signInWithToken(token) {
      await signInWithCustomToken(firebase.auth, token);
    },
    async waitForStorageWrites() {
      const databases = [stateStorage, outboxStorage, directoryCacheStorage, accountCacheStorage];
      await Promise.all(databases.map(database => database.waitForWrites()));
    },
  };
}
