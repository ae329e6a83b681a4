import {useIsFocused} from '@react-navigation/native';
import {focusManager} from '@tanstack/react-query';
import {useEffect, useSyncExternalStore} from 'react';
import {useUser} from '../../store/sessionStore';
import {enqueuePreference} from '../../sync/account/preferences';
import {useIsOnline} from '../useIsOnline';
import {useSync} from '../useSync';

/** Keeps the unread count at 0 while the end of the loaded thread is on screen. */
export function useUnreadCountReset(isAtThreadEnd: boolean): void {
  const sync = useSync();
  const unreadCount = useUser()?.unreadSupportCount ?? 0;
  const isScreenFocused = useIsFocused();
  const isAppActive = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
  // Offline, the cached thread may lack the reply that the count refers to.
  const isOnline = useIsOnline();
  const isLastReplyVisible = isAtThreadEnd && isScreenFocused && isAppActive && isOnline;
  useEffect(() => {
    if (!isLastReplyVisible || unreadCount === 0) {
      return undefined;
    }
    enqueuePreference(sync, 'unreadSupportCount', 0).catch(sync.reportError);
    return () => {
      // A reset that is sent later would also clear the replies that have arrived meanwhile.
      sync.outbox.removeItemsById('preference', ['unreadSupportCount']).catch(sync.reportError);
    };
  }, [isLastReplyVisible, unreadCount, sync]);
}
