import {applySavedListChanges, type User} from '@havali/domain';
import {callFunction} from '../../services/api/callFunction';
import {applyUserChange, getUserId} from '../../store/sessionStore';
import type {OutboxItem} from '../outbox/outboxItems';
import {listQueuedItems, type OutboxState} from '../outbox/outboxState';
import type {SyncContext} from '../syncContext';

export function setProviderSaved(
  {outbox}: SyncContext,
  providerId: string,
  isSaved: boolean,
): Promise<void> {
  return outbox.enqueueItem({
    kind: 'savedProvider',
    id: providerId,
    payload: {providerId, isSaved},
  });
}

export async function sendSavedProvider(
  {services}: SyncContext,
  {payload}: OutboxItem<'savedProvider'>,
  signal: AbortSignal,
): Promise<void> {
  const userId = getUserId();
  applyUserChange(
    userId,
    await callFunction(services.firebase, 'setProviderSaved', payload, signal),
  );
}

/** Most recently saved first. A guest's list consists of queued changes only. */
export function listSavedProviderIds(user: User | null, outboxState: OutboxState): string[] {
  const changes = listQueuedItems(outboxState, 'savedProvider').map(item => item.payload);
  return applySavedListChanges(user?.savedProviderIds ?? [], changes);
}
