import {SECOND_MS, getErrorCode} from '@havali/domain';
import {onlineManager, useQuery, type UseQueryResult} from '@tanstack/react-query';
import pTimeout from 'p-timeout';
import {callFunction} from '../../services/api/callFunction';
import type {FirebaseClients} from '../../services/firebaseClients';
import {MEMORY_ONLY} from '../../services/queryCache';
import {useServices} from '../useServices';

const CHECK_TIMEOUT_MS = 5 * SECOND_MS;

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
    const request = callFunction(firebase, 'checkFollowUpEligibility', {providerId});
    await pTimeout(request, {milliseconds: CHECK_TIMEOUT_MS});
    return null;
  } catch (error) {
    // Without an answer the form opens, because saving runs the same checks.
    return REFUSAL_CODES.find(code => code === getErrorCode(error)) ?? null;
  }
}

/** `data` is the reason why the server would refuse any new request, or null. It is read once. */
export function useFollowUpRefusal(providerId: string): UseQueryResult<RefusalCode | null> {
  const {firebase} = useServices();
  return useQuery({
    ...MEMORY_ONLY,
    queryKey: ['followUpRefusal', providerId],
    queryFn: () => (onlineManager.isOnline() ? fetchRefusal(firebase, providerId) : null),
    // A later refusal would replace a form that has text in it.
    staleTime: Infinity,
    gcTime: 0,
  });
}
