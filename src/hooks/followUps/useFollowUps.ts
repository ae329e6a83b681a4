import {
  isFollowUpUpcoming,
  listLatestVersions,
  type FollowUp,
  type FollowUpRole,
  type FollowUpTab,
} from '@havali/domain';
import type {UseQueryResult} from '@tanstack/react-query';
import {
  FIRST_PAGE_SIZES,
  watchFollowUp,
  watchFollowUps,
  type FollowUpFilter,
} from '../../services/api/followUpsApi';
import {useNow} from '../../store/clockStore';
import {useOwnProviderId, useUserId} from '../../store/sessionStore';
import {useLivePages, type PageSource} from '../useLivePages';
import {useLiveQuery} from '../useLiveQuery';
import type {Pages} from '../usePagination';
import {useServices} from '../useServices';

export type FollowUpQuery<Data> = Pick<
  UseQueryResult<Data>,
  'data' | 'error' | 'isFetching' | 'refetch'
>;

/** Returns null when the user cannot have follow-ups in `role`. */
export function useFollowUpFilter(role: FollowUpRole, tab: FollowUpTab): FollowUpFilter | null {
  const userId = useUserId();
  const isProvider = useOwnProviderId() !== null;
  return userId !== null && (role === 'customer' || isProvider) ? {userId, role, tab} : null;
}

function useFollowUpSource(role: FollowUpRole, tab: FollowUpTab): PageSource<FollowUp> {
  const {firebase} = useServices();
  const filter = useFollowUpFilter(role, tab);
  return maxCount => [
    ['followUps', filter, maxCount],
    filter && watchFollowUps(firebase, filter, maxCount),
  ];
}

/** The first page of upcoming items, earliest first; empty until it has loaded. */
export function useUpcomingFollowUps(role: FollowUpRole): FollowUp[] {
  const now = useNow();
  const getPageSource = useFollowUpSource(role, 'upcoming');
  const {data = []} = useLiveQuery(...getPageSource(FIRST_PAGE_SIZES.upcoming));
  return data.filter(followUp => isFollowUpUpcoming(followUp, now));
}

export function useFollowUpPages(role: FollowUpRole, tab: FollowUpTab): Pages<FollowUp> {
  return useLivePages(FIRST_PAGE_SIZES[tab], useFollowUpSource(role, tab));
}

/**
 * `data` is null for a missing follow-up. An upcoming one is available at once and offline, and so
 * is `listedFollowUp`, the copy on the card that the user tapped.
 */
export function useFollowUp(
  followUpId: string,
  listedFollowUp?: FollowUp,
): FollowUpQuery<FollowUp | null> {
  const {firebase} = useServices();
  const userId = useUserId();
  const {data, error, isFetching, refetch} = useLiveQuery(
    ['followUp', userId, followUpId],
    userId === null ? null : watchFollowUp(firebase, followUpId),
  );
  const copies = [
    ...useUpcomingFollowUps('customer'),
    ...useUpcomingFollowUps('provider'),
    listedFollowUp,
    data,
  ];
  const [latestVersion] = listLatestVersions(
    copies.filter((copy): copy is FollowUp => copy?.id === followUpId),
  );
  return {data: data === null ? null : latestVersion, error, isFetching, refetch};
}
