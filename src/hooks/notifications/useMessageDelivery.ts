import type {StoredNotification} from '@havali/domain';
import {useEffect, useState} from 'react';
import type {Services} from '../../services/createServices';
import type {Unsubscribe} from '../../services/device';
import {useSessionStore, useUserId} from '../../store/sessionStore';
import {useSettingsStore} from '../../store/settingsStore';
import {useBackgroundSync} from '../useBackgroundSync';
import {useServices} from '../useServices';
import {runSerially} from './notificationQueue';
import {showMessages} from './showMessages';
import {useAreNotificationsEnabled, useNotificationAccess} from './useNotificationAccess';

function useUnacknowledgedMessages(): StoredNotification[] {
  const {pushService} = useServices();
  const userId = useUserId();
  const [messages, setMessages] = useState<StoredNotification[]>([]);

  useEffect(() => {
    if (userId === null) {
      return undefined;
    }
    let isCurrent = true;
    let unsubscribe: Unsubscribe | undefined;
    pushService.registerToken().then(token => {
      if (isCurrent && token !== null) {
        unsubscribe = pushService.onMessage(setMessages);
      }
    });
    return () => {
      isCurrent = false;
      unsubscribe?.();
      setMessages([]);
    };
  }, [pushService, userId]);

  return messages;
}

async function deliverMessages(
  {pushService}: Services,
  messages: StoredNotification[],
): Promise<void> {
  if (useSessionStore.getState().areNotificationsEnabled) {
    const {language} = useSettingsStore.getState();
    await runSerially(() => showMessages(pushService, messages, language, Date.now()));
  }
  await pushService.acknowledgeMessages(messages.map(({id}) => id));
}

/** Shows and then acknowledges the server's messages. With the toggle off it only acknowledges. */
export function useMessageDelivery(): void {
  const messages = useUnacknowledgedMessages();
  const isEnabled = useAreNotificationsEnabled();
  const isPermitted = useNotificationAccess().data?.permission === 'granted';
  // A message that the system would hide stays unacknowledged, so that its SMS is sent.
  const canDeliver = isPermitted || !isEnabled;
  useBackgroundSync(canDeliver && messages.length > 0 ? messages : undefined, deliverMessages);
}
