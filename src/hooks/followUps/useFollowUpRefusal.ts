import {getErrorCode} from '@havali/domain';
import {onlineManager, useQuery} from '@tanstack/react-query';
import {callFunction} from '../../services/api/callFunction';
import type {FirebaseClients} from '../../services/firebaseClients';
import {MEMORY_ONLY} from '../../services/queryCache';
import {useRefetchOnFocus} from '../useRefetchOnFocus';
import {useServices} from '../useServices';

const REFUSAL_CODES = [
  'blockedByProvider',
  'providerRequestLimitReached',
  'requestLimitReached',
] as const;

type RefusalCode = (typeof REFUSAL_CODES)[number];

async function fetchRefusal(
  firebase: FirebaseClients,
  providerId: string,
): Promise<RefusalCode | null> {
  try {
    await callFunction(firebase, 'checkFollowUpEligibility', {providerId});
    return null;
  } catch (error) {
    // Any other error leaves the form enabled, because `createFollowUp` runs the same checks.
    return REFUSAL_CODES.find(code => code === getErrorCode(error)) ?? null;
  }
}

/** The reason why the server would refuse any new request; null if there is none, or until it answers. */
export function useFollowUpRefusal(providerId: string): RefusalCode | null {
  const {firebase} = useServices();
  const {data = null, refetch} = useQuery({
    ...MEMORY_ONLY,
    queryKey: ['followUpRefusal', providerId],
    queryFn: () => (onlineManager.isOnline() ? fetchRefusal(firebase, providerId) : null),
    gcTime: 0,
  });
  useRefetchOnFocus(refetch);
  return data;
}
