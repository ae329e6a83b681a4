import type {Language, UserPreferences} from '@havali/domain';
import {useMemo} from 'react';
import {updateSession} from '../../store/sessionStore';
import {updateSettings} from '../../store/settingsStore';
import {enqueuePreference} from '../../sync/account/preferences';
import {useSync} from '../useSync';
import {useToast} from '../useToast';

interface PreferenceActions {
  setCity(cityId: string): void;
  setLanguage(language: Language): void;
  setProviderMode(isProviderMode: boolean): void;
  setNotificationsEnabled(isEnabled: boolean): void;
}

/** Each action applies the user's choice to this phone and queues it for the account. */
export function usePreferenceActions(): PreferenceActions {
  const sync = useSync();
  const {showError} = useToast();
  return useMemo(() => {
    function savePreference<Name extends keyof UserPreferences>(
      name: Name,
      value: UserPreferences[Name],
    ): void {
      enqueuePreference(sync, name, value).catch(showError);
    }
    return {
      setCity(cityId) {
        updateSettings({cityId});
        savePreference('cityId', cityId);
      },
      setLanguage(language) {
        updateSettings({language});
        savePreference('language', language);
      },
      setProviderMode(isProviderMode) {
        updateSession({isProviderMode});
        savePreference('isProviderMode', isProviderMode);
      },
      setNotificationsEnabled: isEnabled => savePreference('areNotificationsEnabled', isEnabled),
    };
  }, [sync, showError]);
}
