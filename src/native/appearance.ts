import {Appearance} from 'react-native';
import type {Unsubscribe} from '../services/deviceTypes';
import {useSettingsStore} from '../store/settingsStore';

/** Applies the appearance setting to system UI: dialogs, refresh spinners and the navigation bar. */
export function syncNativeAppearance(): Unsubscribe {
  return useSettingsStore.subscribe(({appearance}, previousSettings) => {
    if (appearance !== previousSettings.appearance) {
      Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance);
    }
  });
}
