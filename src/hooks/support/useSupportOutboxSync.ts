import {callFunction} from '../../services/api/callFunction';
import type {Services} from '../../services/createServices';
import {useUserId} from '../../store/sessionStore';
import {acknowledgeMessage, useSupportStore, type QueuedMessage} from '../../store/supportStore';
import {useBackgroundSync} from '../useBackgroundSync';

async function sendMessage({firebase}: Services, message: QueuedMessage): Promise<void> {
  acknowledgeMessage(await callFunction(firebase, 'sendSupportMessage', message));
}

/** Sends queued support messages in order. A guest's messages wait for sign-in. */
export function useSupportOutboxSync(): void {
  const isSignedIn = useUserId() !== null;
  const nextMessage = useSupportStore(state => state.outbox.at(0));
  useBackgroundSync(isSignedIn ? nextMessage : undefined, sendMessage);
}
