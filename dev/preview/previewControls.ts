import {signInWithCustomToken} from 'firebase/auth';
import {Dimensions} from 'react-native';
import type {FirebaseClients} from '../../src/services/firebaseClients';
import {useSessionStore} from '../../src/store/sessionStore';
import {updateSettings} from '../../src/store/settingsStore';
import type {FakeDevice} from '../fakes/fakeDeviceState';

interface PreviewControls {
  device: FakeDevice;
  sessionStore: typeof useSessionStore;
  updateSettings: typeof updateSettings;
  setFontScale(fontScale: number): void;
  signInWithToken(token: string): Promise<void>;
}

declare global {
  interface Window {
    previewControls: PreviewControls;
  }
}

/** react-native-web always reports a `fontScale` of 1. This listener runs before the app's own. */
function createFontScaleControl(): PreviewControls['setFontScale'] {
  let currentFontScale = 1;
  Dimensions.addEventListener('change', dimensions => {
    dimensions.window.fontScale = currentFontScale;
  });
  return fontScale => {
    currentFontScale = fontScale;
    window.visualViewport?.dispatchEvent(new Event('resize'));
  };
}

/** Lets browser tests arrange a starting state and inspect the stand-in phone. */
export function exposePreviewControls(device: FakeDevice, firebase: FirebaseClients): void {
  window.previewControls = {
    device,
    sessionStore: useSessionStore,
    updateSettings,
    setFontScale: createFontScaleControl(),
    async signInWithToken(token) {
      await signInWithCustomToken(firebase.auth, token);
    },
  };
}
