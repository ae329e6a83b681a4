import {getErrorCode, type EpochMs, type ListingEntry} from '@havali/domain';
import {callFunction} from '../../services/api/callFunction';
import {getListContext} from '../../store/candidateListStore';
import {getServerTime} from '../../store/clockStore';
import {addRecentCall} from '../../store/contactStore';
import {setLastCall} from '../../store/lastCallStore';
import {updateSettings, useSettingsStore} from '../../store/settingsStore';
import type {OutboxItem} from '../outbox/outboxItems';
import type {SyncContext} from '../syncContext';
import {ensureProviderRecord} from './providerRecords';

function recordLastCall(sync: SyncContext, providerId: string, calledAt: EpochMs): void {
  const {categoryId, nextCandidate} = getListContext(providerId, calledAt);
  if (nextCandidate) {
    ensureProviderRecord(sync, nextCandidate.entry);
  }
  setLastCall({
    providerId,
    calledAt,
    categoryId,
    nextCandidate: nextCandidate && {
      providerId: nextCandidate.entry.id,
      distanceKm: nextCandidate.distanceKm,
    },
  });
}

export function recordCall(sync: SyncContext, entry: ListingEntry): Promise<void> {
  const {system} = sync.services;
  const at = getServerTime();
  const installationId = useSettingsStore.getState().installationId ?? system.createId();
  updateSettings({installationId});
  ensureProviderRecord(sync, entry);
  addRecentCall({providerId: entry.id, calledAt: at});
  recordLastCall(sync, entry.id, at);
  return sync.outbox.enqueueItem({
    kind: 'contactEvent',
    id: system.createId(),
    payload: {providerId: entry.id, installationId, at},
  });
}

export async function sendContactEvent(
  {services, outbox}: SyncContext,
  {id, authorId, payload}: OutboxItem<'contactEvent'>,
  signal: AbortSignal,
): Promise<void> {
  try {
    await callFunction(services.firebase, 'logContactEvent', {id, ...payload}, signal);
  } catch (error) {
    // The provider was deleted after the call, and so were all calls to it.
    if (getErrorCode(error) === 'notFound') {
      return;
    }
    throw error;
  }
  if (authorId === null) {
    // The claim waits for sign-in. One per provider is enough to allow a review.
    await outbox.enqueueItem({
      kind: 'contactClaim',
      id: payload.providerId,
      payload: {eventId: id},
    });
  }
}
