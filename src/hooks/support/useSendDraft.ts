import {useRef} from 'react';
import {setDraftText, useSupportStore} from '../../store/supportStore';
import {useSignedInAction} from '../session/useSignedInAction';
import {useSync} from '../useSync';
import {useToast} from '../useToast';

/** Returns a function that queues the draft. A guest signs in first. */
export function useSendDraft(): () => void {
  const {services, outbox} = useSync();
  const {showError} = useToast();
  const runSignedIn = useSignedInAction();
  const isEnqueuingRef = useRef(false);

  async function enqueueDraft(): Promise<void> {
    const {draftText} = useSupportStore.getState();
    if (isEnqueuingRef.current || draftText === '') {
      return;
    }
    isEnqueuingRef.current = true;
    try {
      const payload = {text: draftText.trim()};
      await outbox.enqueueItem({kind: 'supportMessage', id: services.system.createId(), payload});
      // Keeps whatever was typed while the message was being stored.
      setDraftText(useSupportStore.getState().draftText.replace(draftText, ''));
    } catch (error) {
      showError(error);
    }
    isEnqueuingRef.current = false;
  }

  return () => runSignedIn(enqueueDraft);
}
