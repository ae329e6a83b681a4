import {useRef} from 'react';
import {useSignedInAction} from '../session/useSignedInAction';
import {useLocale} from '../useLocale';
import {useSync} from '../useSync';
import {useToast} from '../useToast';

/** Returns a function that queues a city request as a support message. A guest signs in first. */
export function useRequestCity(onQueued: () => void): (requestedCity: string) => void {
  const {t} = useLocale();
  const {services, outbox} = useSync();
  const {showError} = useToast();
  const runSignedIn = useSignedInAction();
  const isEnqueuingRef = useRef(false);

  async function enqueueRequest(requestedCity: string): Promise<void> {
    if (isEnqueuingRef.current) {
      return;
    }
    isEnqueuingRef.current = true;
    try {
      const payload = {text: t('cityRequest.supportText', {city: requestedCity}), requestedCity};
      await outbox.enqueueItem({kind: 'supportMessage', id: services.system.createId(), payload});
      onQueued();
    } catch (error) {
      showError(error);
    }
    isEnqueuingRef.current = false;
  }

  return requestedCity => runSignedIn(() => enqueueRequest(requestedCity));
}
