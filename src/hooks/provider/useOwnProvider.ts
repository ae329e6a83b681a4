import type {License, ProfileChange, ProviderProfile} from '@havali/domain';
import {useQueryClient, type UseQueryResult} from '@tanstack/react-query';
import {useEffect} from 'react';
import {
  watchOwnLicenses,
  watchOwnProvider,
  watchProfileChange,
} from '../../services/api/ownProviderApi';
import {useOwnProviderId, useUserId} from '../../store/sessionStore';
import {invalidateProviderPage} from '../directory/useProviderPage';
import {useLiveQuery} from '../useLiveQuery';
import {useServices} from '../useServices';

/** The signed-in user's profile in any status. The query is disabled for an account without one. */
export function useOwnProvider(): UseQueryResult<ProviderProfile | null> {
  const {firebase} = useServices();
  const providerId = useOwnProviderId();
  const queryClient = useQueryClient();
  const query = useLiveQuery(
    ['ownProvider', useUserId(), providerId],
    providerId ? watchOwnProvider(firebase, providerId) : null,
  );

  // The provider's own page may be open below an editor, and it has no listener. While this one is
  // active, Firestore answers that page's read with the listener's last snapshot, so the page
  // refetches when the snapshot is replaced or the listener ends.
  const provider = query.data;
  useEffect(
    () => () => {
      if (provider) {
        invalidateProviderPage(queryClient, provider.id);
      }
    },
    [provider, queryClient],
  );
  return query;
}

/** `data` is null unless an edit is Pending or was Rejected. */
export function useProfileChange(): UseQueryResult<ProfileChange | null> {
  const {firebase} = useServices();
  const providerId = useOwnProviderId();
  return useLiveQuery(
    ['profileChange', useUserId(), providerId],
    providerId ? watchProfileChange(firebase, providerId) : null,
  );
}

/** Includes Rejected licenses, which the profile's own `licenses` field omits. */
export function useOwnLicenses(): UseQueryResult<License[]> {
  const {firebase} = useServices();
  const userId = useUserId();
  return useLiveQuery(['ownLicenses', userId], userId ? watchOwnLicenses(firebase, userId) : null);
}
