import {useState} from 'react';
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
  // One id per form, so that a double tap sends one message.
  const [id] = useState(() => services.system.createId());

  return requestedCity =>
    runSignedIn(() => {
      const payload = {text: t('cityRequest.supportText', {city: requestedCity}), requestedCity};
      outbox.enqueueItem({kind: 'supportMessage', id, payload}).then(onQueued, showError);
    });
}
