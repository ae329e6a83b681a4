import {z} from 'zod';
import {createPersistedStore} from './createPersistedStore';

const MAX_RECENT_CALL_COUNT = 30;

const recentCallSchema = z.object({
  providerId: z.string(),
  /** Null when the time is unknown. */
  calledAt: z.number().nullable(),
});

const contactStateSchema = z.object({
  /** The last call to each provider, newest first. */
  recentCalls: z.array(recentCallSchema),
});

export const useContactStore = createPersistedStore('contacts', contactStateSchema, {
  recentCalls: [],
});

function listOtherCalls(providerId: string): z.output<typeof recentCallSchema>[] {
  return useContactStore.getState().recentCalls.filter(call => call.providerId !== providerId);
}

export function addRecentCall(call: z.output<typeof recentCallSchema>): void {
  useContactStore.setState({
    recentCalls: [call, ...listOtherCalls(call.providerId)].slice(0, MAX_RECENT_CALL_COUNT),
  });
}

export function removeRecentCall(providerId: string): void {
  useContactStore.setState({recentCalls: listOtherCalls(providerId)});
}
