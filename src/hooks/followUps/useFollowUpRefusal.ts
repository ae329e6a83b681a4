import {getErrorCode, isUnansweredRequest} from '@havali/domain';
import {onlineManager, useQuery} from '@tanstack/react-query';
import {callFunction} from '../../services/api/callFunction';
import type {FirebaseClients} from '../../services/firebaseClients';
import {MEMORY_ONLY} from '../../services/queryCache';
import {useRefetchOnFocus} from '../useRefetchOnFocus';
import {useServices} from '../useServices';
import {useUpcomingFollowUps} from './useFollowUps';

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

/**
 * The reason why the server would refuse the new request `followUpId`; null if there is none, or
 * until it answers. The server is asked again when the number of the user's other requests changes.
 */
export function useFollowUpRefusal(providerId: string, followUpId: string): RefusalCode | null {
  const {firebase} = useServices();
  const requestCount = useUpcomingFollowUps('customer').filter(
    followUp => isUnansweredRequest(followUp) && followUp.id !== followUpId,
  ).length;
  const {data = null, refetch} = useQuery({
    ...MEMORY_ONLY,
    queryKey: ['followUpRefusal', providerId, requestCount],
    queryFn: () => (onlineManager.isOnline() ? fetchRefusal(firebase, providerId) : null),
    gcTime: 0,
  });
  useRefetchOnFocus(refetch);
  return data;
}
