import type {UserPreferences} from '@havali/domain';
import {useMemo} from 'react';
import {updatePreferences} from '../../services/api/sessionApi';
import type {Services} from '../../services/createServices';
import {useSessionStore} from '../../store/sessionStore';
import {useSettingsStore} from '../../store/settingsStore';
import {useBackgroundSync} from '../useBackgroundSync';

async function writeChangedPreferences(
  {firebase}: Services,
  preferences: Partial<UserPreferences>,
): Promise<void> {
  const {user} = useSessionStore.getState();
  const changedEntries = Object.entries(preferences).filter(
    ([key, value]) => user?.[key as keyof UserPreferences] !== value,
  );
  if (user && changedEntries.length > 0) {
    await updatePreferences(firebase, user.id, Object.fromEntries(changedEntries));
  }
}

/**
 * Writes this phone's preferences to the user document. A change to that document never triggers a
 * write, so two phones with different preferences cannot overwrite each other in a loop.
 */
export function usePreferenceSync(): void {
  const hasUser = useSessionStore(session => session.user !== null);
  const isProviderMode = useSessionStore(session => session.isProviderMode);
  const areNotificationsEnabled = useSessionStore(session => session.areNotificationsEnabled);
  const cityId = useSettingsStore(settings => settings.cityId);
  const language = useSettingsStore(settings => settings.language);
  const preferences = useMemo(
    () => ({cityId, language, isProviderMode, areNotificationsEnabled}),
    [cityId, language, isProviderMode, areNotificationsEnabled],
  );
  useBackgroundSync(hasUser ? preferences : undefined, writeChangedPreferences);
}
