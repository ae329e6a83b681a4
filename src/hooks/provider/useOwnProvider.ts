import {
  EMPTY_REVIEW_FILTER,
  listReviewConditions,
  type License,
  type ProfileChange,
  type ProviderProfile,
  type Review,
} from '@havali/domain';
import type {UseQueryResult} from '@tanstack/react-query';
import {
  watchOwnLicenses,
  watchOwnProvider,
  watchOwnReviews,
  watchProfileChange,
} from '../../services/api/ownProviderApi';
import {REVIEW_PAGE_SIZE} from '../../services/api/providerPageApi';
import {useOwnProviderId, useUserId} from '../../store/sessionStore';
import {useLivePages} from '../useLivePages';
import {useLiveQuery} from '../useLiveQuery';
import type {Pages} from '../usePagination';
import {useServices} from '../useServices';

/** The signed-in user's profile in any status. The query is disabled for an account without one. */
export function useOwnProvider(isEnabled = true): UseQueryResult<ProviderProfile | null> {
  const {firebase} = useServices();
  const providerId = useOwnProviderId();
  return useLiveQuery(
    ['ownProvider', useUserId(), providerId],
    providerId && isEnabled ? watchOwnProvider(firebase, providerId) : null,
  );
}

export function useOwnReviews(filter = EMPTY_REVIEW_FILTER, isEnabled = true): Pages<Review> {
  const {firebase} = useServices();
  const providerId = useOwnProviderId();
  return useLivePages(
    REVIEW_PAGE_SIZE,
    maxCount => [
      ['ownReviews', providerId, maxCount, ...listReviewConditions(filter)],
      providerId && isEnabled ? watchOwnReviews(firebase, providerId, maxCount, filter) : null,
    ],
    filter,
  );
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
