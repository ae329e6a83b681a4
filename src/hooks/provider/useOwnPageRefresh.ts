import {useQueryClient} from '@tanstack/react-query';
import {useEffect} from 'react';
import {useOwnProviderId} from '../../store/sessionStore';
import {invalidateProviderPage} from '../directory/useProviderPage';

/**
 * Refetches the provider's own page when a listener's `snapshot` is replaced or the listener ends.
 * Doing so right after a save is too early: Firestore answers a read from an active listener's
 * last snapshot, which may predate the save.
 */
export function useOwnPageRefresh(snapshot: unknown): void {
  const queryClient = useQueryClient();
  const providerId = useOwnProviderId();
  useEffect(() => {
    if (snapshot === undefined || providerId === null) {
      return undefined;
    }
    return () => {
      invalidateProviderPage(queryClient, providerId);
    };
  }, [snapshot, providerId, queryClient]);
}
