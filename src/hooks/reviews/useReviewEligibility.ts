import type {ReviewEligibility} from '@havali/domain';
import {useQuery, useQueryClient, type UseQueryResult} from '@tanstack/react-query';
import {useEffect, useEffectEvent} from 'react';
import {callFunction} from '../../services/api/callFunction';
import {MEMORY_ONLY} from '../../services/queryCache';
import {useContactStore} from '../../store/contactStore';
import {useUserId} from '../../store/sessionStore';
import {useServices} from '../useServices';

type ContactState = ReturnType<typeof useContactStore.getState>;

/** The store does not record the provider of an unclaimed call, so every such call counts. */
function hasPendingCall({outbox, unclaimedEventIds}: ContactState, providerId: string): boolean {
  return unclaimedEventIds.length > 0 || outbox.some(event => event.providerId === providerId);
}

/** True until the server has stored this phone's calls to `providerId` under the user's account. */
export function useHasPendingCall(providerId: string): boolean {
  return useContactStore(state => hasPendingCall(state, providerId));
}

/** Whether the user may review `providerId`. It is fetched again when a pending call is stored. */
export function useReviewEligibility(providerId: string): UseQueryResult<ReviewEligibility> {
  const {firebase} = useServices();
  const queryClient = useQueryClient();
  const queryKey = ['reviewEligibility', useUserId(), providerId];

  const refetchEligibility = useEffectEvent(async () => {
    // A request in flight may have been answered before the call was stored.
    await queryClient.cancelQueries({queryKey});
    await queryClient.invalidateQueries({queryKey});
  });
  useEffect(
    () =>
      useContactStore.subscribe((state, previousState) => {
        if (hasPendingCall(previousState, providerId) && !hasPendingCall(state, providerId)) {
          refetchEligibility();
        }
      }),
    [providerId],
  );

  return useQuery({
    ...MEMORY_ONLY,
    queryKey,
    queryFn: () => callFunction(firebase, 'getReviewEligibility', {providerId}),
    // The form is initialized from `existingReview`, which therefore must not come from a cache.
    gcTime: 0,
  });
}
