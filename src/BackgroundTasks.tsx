import {useContactSync} from './hooks/contacts/useContactSync';
import {useCatalogSync} from './hooks/directory/useCatalogSync';
import {useFollowUpSync} from './hooks/followUps/useFollowUpSync';
import {useNotificationSync} from './hooks/notifications/useNotificationSync';
import {useSavedProviderSync} from './hooks/saved/useSavedProviderSync';
import {usePreferenceSync} from './hooks/session/usePreferenceSync';
import {useSessionSync} from './hooks/session/useSessionSync';
import {useSupportOutboxSync} from './hooks/support/useSupportOutboxSync';
import {useDeviceSync} from './hooks/useDeviceSync';

/** Listeners and queues that run on every screen. A leaf, so that their state re-renders nothing else. */
export function BackgroundTasks(): null {
  useDeviceSync();
  useSessionSync();
  usePreferenceSync();
  useCatalogSync();
  useContactSync();
  useSavedProviderSync();
  useSupportOutboxSync();
  useFollowUpSync();
  useNotificationSync();
  return null;
}
