import type {ListingEntry} from '@havali/domain';
import {enqueueContactEvent} from '../../store/contactStore';
import {updateSettings, useSettingsStore} from '../../store/settingsStore';
import {useServices} from '../useServices';
import {useDialNumber} from './useDialNumber';

/** Returns a function that dials first and then queues the ContactEvent, so it works offline. */
export function useCallProvider(): (provider: ListingEntry) => Promise<void> {
  const {system} = useServices();
  const dialNumber = useDialNumber();
  return async provider => {
    if (await dialNumber(provider.contactPhone)) {
      const installationId = useSettingsStore.getState().installationId ?? system.createId();
      updateSettings({installationId});
      enqueueContactEvent(
        {id: system.createId(), providerId: provider.id, installationId, at: Date.now()},
        provider,
      );
    }
  };
}
