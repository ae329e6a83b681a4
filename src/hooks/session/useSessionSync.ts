import type {User} from '@havali/domain';
import {useQueryClient} from '@tanstack/react-query';
import {useEffect} from 'react';
import {signOutUser, watchUser, watchUserId} from '../../services/api/sessionApi';
import {subscribeWithRetry} from '../../services/api/subscriptions';
import {clearQueryCache} from '../../services/queryCache';
import {resetUserStores} from '../../store/persistedStores';
import {updateSession, useSessionStore, useUserId} from '../../store/sessionStore';
import {useServices} from '../useServices';

/**
 * Adopts the account's mode at sign-in only. It adopts the notification toggle whenever the
 * account's value changes, because the server applies that value to every phone.
 */
function storeUser(user: User): void {
  const {userId, user: previousUser} = useSessionStore.getState();
  // A snapshot can arrive between a sign-out and the removal of its listener.
  if (user.id !== userId) {
    return;
  }
  const {isProviderMode, areNotificationsEnabled} = user;
  const hasToggleChanged = areNotificationsEnabled !== previousUser?.areNotificationsEnabled;
  updateSession({
    user,
    ...(previousUser === null && {isProviderMode}),
    ...(hasToggleChanged && {areNotificationsEnabled}),
  });
}

/** Mirrors the Firebase session into the session store, and erases a user's data when it ends. */
export function useSessionSync(): void {
  const {firebase, notifier, crashReporter} = useServices();
  const queryClient = useQueryClient();
  const userId = useUserId();

  useEffect(
    () =>
      watchUserId(firebase, nextUserId => {
        const previousUserId = useSessionStore.getState().userId;
        if (previousUserId !== null && previousUserId !== nextUserId) {
          resetUserStores();
          Promise.all([clearQueryCache(queryClient), notifier.clearAll()]).catch(error =>
            crashReporter.reportError(error),
          );
        }
        updateSession({userId: nextUserId});
      }),
    [firebase, notifier, crashReporter, queryClient],
  );

  useEffect(() => {
    if (userId === null) {
      return undefined;
    }
    // A missing user document means that the account was deleted, possibly on another phone.
    return subscribeWithRetry(watchUser(firebase, userId), user =>
      user ? storeUser(user) : signOutUser(firebase),
    );
  }, [firebase, userId]);
}
