import {useIsFocused, useNavigation} from '@react-navigation/native';
import {useEffect, useEffectEvent, useRef} from 'react';
import {getUserId} from '../../store/sessionStore';
import {setDraftText, useSupportStore} from '../../store/supportStore';
import {useSync} from '../useSync';
import {useToast} from '../useToast';

/**
 * Returns a function that queues the draft. A guest signs in first; if they close Sign-in, the text
 * stays a draft, so that it is never sent as someone else.
 */
export function useSendDraft(): () => void {
  const {services, outbox} = useSync();
  const {showError} = useToast();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const isAwaitingSignInRef = useRef(false);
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

  const resumeAfterSignIn = useEffectEvent(() => {
    if (isAwaitingSignInRef.current && getUserId() !== null) {
      enqueueDraft();
    }
    isAwaitingSignInRef.current = false;
  });
  useEffect(() => {
    if (isFocused) {
      resumeAfterSignIn();
    }
  }, [isFocused]);

  return () => {
    if (getUserId() === null) {
      isAwaitingSignInRef.current = true;
      navigation.navigate('SignIn');
    } else {
      enqueueDraft();
    }
  };
}
