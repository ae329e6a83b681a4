import type {ListingEntry} from '@havali/domain';
import {recordCall} from '../../sync/providers/contactEvents';
import {useSync} from '../useSync';
import {useToast} from '../useToast';
import {useDialNumber} from './useDialNumber';

/** Returns a function that dials first and then queues the ContactEvent, so it works offline. */
export function useCallProvider(): (provider: ListingEntry) => Promise<void> {
  const sync = useSync();
  const {showError} = useToast();
  const dialNumber = useDialNumber();
  return async provider => {
    if (await dialNumber(provider.contactPhone)) {
      await recordCall(sync, provider).catch(showError);
    }
  };
}
