import type {EpochMs} from '@havali/domain';
import {useContactStore} from '../../store/contactStore';

/** Null when the recent calls hold no time for `providerId`. */
export function useLastCallTime(providerId: string): EpochMs | null {
  return useContactStore(
    ({recentCalls}) => recentCalls.find(call => call.providerId === providerId)?.calledAt ?? null,
  );
}
