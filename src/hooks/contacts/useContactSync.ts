import {getErrorCode, type ErrorCode} from '@havali/domain';
import {callFunction} from '../../services/api/callFunction';
import type {Services} from '../../services/createServices';
import {
  addUnclaimedEvent,
  dequeueContactEvent,
  removeUnclaimedEvents,
  useContactStore,
  type QueuedContactEvent,
} from '../../store/contactStore';
import {useSessionStore, useUserId} from '../../store/sessionStore';
import {useBackgroundSync} from '../useBackgroundSync';

// Retrying these would block the rest of the outbox forever.
const PERMANENT_ERROR_CODES: ErrorCode[] = ['notFound', 'invalidInput'];

async function sendContactEvent({firebase}: Services, event: QueuedContactEvent): Promise<void> {
  const isGuest = useSessionStore.getState().userId === null;
  try {
    await callFunction(firebase, 'logContactEvent', event);
    if (isGuest) {
      addUnclaimedEvent(event.id);
    }
  } catch (error) {
    if (!PERMANENT_ERROR_CODES.includes(getErrorCode(error))) {
      throw error;
    }
  }
  dequeueContactEvent(event.id);
}

async function claimContactEvents({firebase}: Services, ids: string[]): Promise<void> {
  await callFunction(firebase, 'claimContactEvents', {ids});
  removeUnclaimedEvents(ids);
}

/** Sends queued calls, and assigns a guest's calls to the account after sign-in. */
export function useContactSync(): void {
  const isSignedIn = useUserId() !== null;
  const nextEvent = useContactStore(state => state.outbox.at(0));
  const unclaimedEventIds = useContactStore(state => state.unclaimedEventIds);
  useBackgroundSync(nextEvent, sendContactEvent);
  useBackgroundSync(
    isSignedIn && unclaimedEventIds.length > 0 ? unclaimedEventIds : undefined,
    claimContactEvents,
  );
}
