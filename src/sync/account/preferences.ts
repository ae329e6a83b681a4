import {AppError, getErrorCode, type User, type UserPreferences} from '@havali/domain';
import {callFunction} from '../../services/api/callFunction';
import {resetUnreadSupportCount, updatePreferences} from '../../services/api/sessionApi';
import {applyUserChange, getUserId, useSessionStore} from '../../store/sessionStore';
import type {OutboxItem} from '../outbox/outboxItems';
import {listQueuedItems, type OutboxState} from '../outbox/outboxState';
import type {SyncContext} from '../syncContext';

/**
 * Queues a preference that the user has chosen; a guest's stays on the phone. Signing in writes
 * none, so a second phone's defaults cannot overwrite the account's values.
 */
export async function enqueuePreference<Name extends keyof UserPreferences>(
  {outbox}: SyncContext,
  name: Name,
  value: UserPreferences[Name],
): Promise<void> {
  if (getUserId() !== null) {
    await outbox.enqueueItem({kind: 'preference', id: name, payload: {[name]: value}});
  }
}

/** A refusal means that the count has changed, and an open thread then queues a new reset. */
async function sendUnreadCountReset({services}: SyncContext, userId: string): Promise<void> {
  const readCount = useSessionStore.getState().user?.unreadSupportCount ?? 0;
  try {
    await resetUnreadSupportCount(services.firebase, userId, readCount);
  } catch (error) {
    if (getErrorCode(error) !== 'forbidden') {
      throw error;
    }
  }
}

export async function sendPreference(
  sync: SyncContext,
  {id, authorId, payload}: OutboxItem<'preference'>,
): Promise<void> {
  if (authorId === null) {
    throw new AppError('signInRequired', `Preference ${id} has authorId null`);
  }
  if (id === 'unreadSupportCount') {
    return sendUnreadCountReset(sync, authorId);
  }
  const {firebase} = sync.services;
  try {
    await updatePreferences(firebase, authorId, payload);
  } catch (error) {
    if (getErrorCode(error) === 'forbidden') {
      // The rules give no reason for a denial, whereas a callable rejects with `sessionRevoked`.
      await callFunction(firebase, 'getServerStatus', {});
    }
    throw error;
  }
  applyUserChange(authorId, payload);
}

/** The app's own toggle, including a queued change; false for a guest. */
export function areNotificationsEnabled(user: User | null, outboxState: OutboxState): boolean {
  const queuedItem = listQueuedItems(outboxState, 'preference').find(
    ({id}) => id === 'areNotificationsEnabled',
  );
  return queuedItem?.payload.areNotificationsEnabled ?? user?.areNotificationsEnabled ?? false;
}
