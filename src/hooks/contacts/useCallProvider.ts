import type {ListingEntry} from '@havali/domain';
import {startDialing} from '../../store/lastCallStore';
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
    // The app can leave the foreground before dialNumber resolves.
    startDialing();
    if (await dialNumber(provider.contactPhone)) {
      await recordCall(sync, provider).catch(showError);
    }
  };
}
