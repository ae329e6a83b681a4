import type {UserPreferences} from '@havali/domain';
import {useMemo} from 'react';
import {updatePreferences} from '../../services/api/sessionApi';
import type {Services} from '../../services/createServices';
import {useSessionStore} from '../../store/sessionStore';
import {useSettingsStore} from '../../store/settingsStore';
import {useBackgroundSync} from '../useBackgroundSync';

type PreferenceKey = keyof UserPreferences;

interface Preference {
  key: PreferenceKey;
  value: UserPreferences[PreferenceKey];
}

async function writePreference({firebase}: Services, {key, value}: Preference): Promise<void> {
  const {user} = useSessionStore.getState();
  if (user && user[key] !== value) {
    await updatePreferences(firebase, user.id, {[key]: value});
  }
}

function usePreferenceWrite<Key extends PreferenceKey>(
  key: Key,
  value: UserPreferences[Key],
): void {
  const hasUser = useSessionStore(session => session.user !== null);
  const preference = useMemo(() => ({key, value}), [key, value]);
  useBackgroundSync(hasUser ? preference : undefined, writePreference);
}

/**
 * Writes this phone's preferences to the user document at sign-in, launch and reconnection, and
 * when they change. A change to that document never triggers a write, so two phones with different
 * preferences cannot overwrite each other in a loop.
 */
export function usePreferenceSync(): void {
  const cityId = useSettingsStore(settings => settings.cityId);
  const language = useSettingsStore(settings => settings.language);
  const isProviderMode = useSessionStore(session => session.isProviderMode);
  const areNotificationsEnabled = useSessionStore(session => session.areNotificationsEnabled);
  usePreferenceWrite('cityId', cityId);
  usePreferenceWrite('language', language);
  usePreferenceWrite('isProviderMode', isProviderMode);
  usePreferenceWrite('areNotificationsEnabled', areNotificationsEnabled);
}
