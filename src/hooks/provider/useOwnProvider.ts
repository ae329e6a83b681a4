import type {License, ProfileChange, ProviderProfile} from '@havali/domain';
import type {UseQueryResult} from '@tanstack/react-query';
import {
  watchOwnLicenses,
  watchOwnProvider,
  watchProfileChange,
} from '../../services/api/ownProviderApi';
import {useOwnProviderId, useUserId} from '../../store/sessionStore';
import {useLiveQuery} from '../useLiveQuery';
import {useServices} from '../useServices';
import {useOwnPageRefresh} from './useOwnPageRefresh';

/** The signed-in user's profile in any status. The query is disabled for an account without one. */
export function useOwnProvider(): UseQueryResult<ProviderProfile | null> {
  const {firebase} = useServices();
  const providerId = useOwnProviderId();
  const query = useLiveQuery(
    ['ownProvider', useUserId(), providerId],
    providerId ? watchOwnProvider(firebase, providerId) : null,
  );
  useOwnPageRefresh(query.data);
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
