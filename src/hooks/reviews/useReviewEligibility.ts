import type {ReviewEligibility} from '@havali/domain';
import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import {useEffect, useEffectEvent} from 'react';
import {callFunction} from '../../services/api/callFunction';
import {MEMORY_ONLY} from '../../services/queryCache';
import {useUserId} from '../../store/sessionStore';
import {listQueuedItems, type OutboxState} from '../../sync/outbox/outboxState';
import {useOutboxState} from '../useOutbox';
import {useSync} from '../useSync';

/** A claim's id is that of the called provider. */
function hasPendingCall(state: OutboxState, providerId: string): boolean {
  return (
    listQueuedItems(state, 'contactClaim').some(item => item.id === providerId) ||
    listQueuedItems(state, 'contactEvent').some(item => item.payload.providerId === providerId)
  );
}

/** Every claim counts, because a migrated one does not name its provider. */
function canEligibilityChange(state: OutboxState, providerId: string): boolean {
  return hasPendingCall(state, providerId) || listQueuedItems(state, 'contactClaim').length > 0;
}

/** True until the server has stored this phone's calls to `providerId` under the user's account. */
export function useHasPendingCall(providerId: string): boolean {
  return useOutboxState(state => hasPendingCall(state, providerId));
}

/** Whether the user may review `providerId`. It is fetched again when a pending call is stored. */
export function useReviewEligibility(providerId: string): UseQueryResult<ReviewEligibility> {
  const {services, outbox, queryClient} = useSync();
  const queryKey = ['reviewEligibility', useUserId(), providerId];

  const refetchEligibility = useEffectEvent(async () => {
    // A request in flight may have been answered before the call was stored.
    await queryClient.cancelQueries({queryKey});
    await queryClient.invalidateQueries({queryKey});
  });
  useEffect(
    () =>
      outbox.store.subscribe((state, previousState) => {
        if (
          canEligibilityChange(previousState, providerId) &&
          !canEligibilityChange(state, providerId)
        ) {
          refetchEligibility();
        }
      }),
    [outbox, providerId],
  );

  return useQuery({
    ...MEMORY_ONLY,
    queryKey,
    queryFn: () => callFunction(services.firebase, 'getReviewEligibility', {providerId}),
    // The form is initialized from `existingReview`, which therefore must not come from a cache.
    gcTime: 0,
  });
}
