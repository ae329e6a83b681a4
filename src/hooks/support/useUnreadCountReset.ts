import type {User} from '@havali/domain';
import {useIsFocused} from '@react-navigation/native';
import {focusManager} from '@tanstack/react-query';
import {useSyncExternalStore} from 'react';
import {updatePreferences} from '../../services/api/sessionApi';
import type {Services} from '../../services/createServices';
import {useUser} from '../../store/sessionStore';
import {useBackgroundSync} from '../useBackgroundSync';

function resetUnreadCount({firebase}: Services, user: User): Promise<void> {
  return updatePreferences(firebase, user.id, {unreadSupportCount: 0});
}

/** Keeps the unread count at 0 while the loaded thread is on screen. */
export function useUnreadCountReset(isThreadLoaded: boolean): void {
  const user = useUser();
  const isScreenFocused = useIsFocused();
  const isAppActive = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
  const isThreadVisible = isThreadLoaded && isScreenFocused && isAppActive;
  const hasUnreadMessages = user !== null && user.unreadSupportCount > 0;
  useBackgroundSync(isThreadVisible && hasUnreadMessages ? user : undefined, resetUnreadCount);
}
