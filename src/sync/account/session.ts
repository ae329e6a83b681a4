import {getErrorCode, type User} from '@havali/domain';
import {callFunction} from '../../services/api/callFunction';
import {signOutUser, watchUser, watchUserId} from '../../services/api/sessionApi';
import {subscribeWithRetry} from '../../services/api/subscriptions';
import type {Unsubscribe} from '../../services/deviceTypes';
import {accountCache, clearQueryCache} from '../../services/queryCache';
import {stateStorage} from '../../services/storage';
import {eraseUserStores} from '../../store/persistedStores';
import {getUserId, updateSession, useSessionStore} from '../../store/sessionStore';
import {updateSettings, useSettingsStore, type SignOutReason} from '../../store/settingsStore';
import {clearNotifier} from '../notifications/notifierQueue';
import {combineSubscriptions, watchSelection} from '../subscriptions';
import type {SyncContext} from '../syncContext';
import {enqueuePreference} from './preferences';

/**
 * Ends the session of `userId`, if it is the current one, and discards its unsent writes. A session
 * that Firebase Auth ends by itself keeps them until their author signs in again.
 */
export async function endSession(
  {services, outbox, reportError}: SyncContext,
  userId: string | null,
  signOutReason: SignOutReason = 'requested',
): Promise<void> {
  if (userId !== null && userId === getUserId()) {
    updateSettings({signOutReason});
    await outbox.removeAccountItems(userId).catch(reportError);
    await signOutUser(services.firebase);
  }
}

/** Confirms with a callable, because faulty rules also deny reads. Keeps the outbox items. */
async function signOutIfRevoked({services}: SyncContext, userId: string): Promise<void> {
  const outcome = await callFunction(services.firebase, 'getServerStatus', {}).catch(getErrorCode);
  if (outcome === 'sessionRevoked' && userId === getUserId()) {
    updateSettings({signOutReason: 'phoneChanged'});
    await signOutUser(services.firebase);
  }
}

function applyAuthState(sync: SyncContext, userId: string | null): void {
  const {queryClient, reportError} = sync;
  const previousUserId = getUserId();
  const hasSessionEnded = previousUserId !== null && previousUserId !== userId;
  if (hasSessionEnded) {
    Promise.all([eraseUserStores(), clearQueryCache(queryClient)]).catch(reportError);
  }
  // Alarms and cached documents can outlive their session if the app is killed during sign-out.
  if (hasSessionEnded || userId === null) {
    Promise.all([clearNotifier(sync), accountCache.clearEntries()]).catch(reportError);
  }
  if (userId !== previousUserId) {
    const reason = useSettingsStore.getState().signOutReason ?? 'credentialRejected';
    updateSettings({signOutReason: userId === null ? reason : null});
  }
  updateSession({userId});
}

function storeUser(sync: SyncContext, user: User): void {
  const {userId, user: previousUser} = useSessionStore.getState();
  // A snapshot can arrive between a sign-out and the removal of its listener.
  if (user.id !== userId) {
    return;
  }
  const isSignIn = previousUser === null;
  updateSession({user, ...(isSignIn && {isProviderMode: user.isProviderMode})});
  if (isSignIn && user.cityId === null) {
    enqueuePreference(sync, 'cityId', useSettingsStore.getState().cityId).catch(sync.reportError);
  }
}

async function applyUserDocument(
  sync: SyncContext,
  userId: string,
  user: User | null,
): Promise<void> {
  if (user) {
    storeUser(sync, user);
  } else {
    // A missing user document means that the account was deleted, possibly on another phone.
    await endSession(sync, userId, 'accountDeleted');
  }
}

function watchAccount(sync: SyncContext, userId: string | null): Unsubscribe | undefined {
  sync.outbox.store.setState({accountId: userId});
  if (userId === null) {
    return undefined;
  }
  // The user document completes a sign-in, so it waits until `userId` is stored. A launch without
  // the stored `userId` could neither explain the end of the session nor erase its data.
  // A restored session must not wait, or its notifications would be shown with the cached toggle.
  const isRestored = useSessionStore.getState().user?.id === userId;
  const sessionWrite = isRestored ? Promise.resolve() : stateStorage.waitForWrites();
  return subscribeWithRetry(
    watchUser(sync.services.firebase, userId),
    user => sessionWrite.then(() => applyUserDocument(sync, userId, user)).catch(sync.reportError),
    ({code}) => code === 'forbidden' && signOutIfRevoked(sync, userId).catch(sync.reportError),
  );
}

/** Mirrors the Firebase session into the session store, and erases a user's data when it ends. */
export function startSessionSync(sync: SyncContext): Unsubscribe {
  return combineSubscriptions([
    watchUserId(sync.services.firebase, userId => applyAuthState(sync, userId)),
    watchSelection(
      useSessionStore,
      session => session.userId,
      userId => watchAccount(sync, userId),
    ),
  ]);
}
