import {
  isFollowUpUpcoming,
  listLatestVersions,
  type FollowUp,
  type FollowUpRole,
  type FollowUpTab,
} from '@havali/domain';
import {useQueryClient, type UseQueryResult} from '@tanstack/react-query';
import {useMemo} from 'react';
import {watchFollowUp, watchFollowUps, type FollowUpFilter} from '../../services/api/followUpsApi';
import {useNow} from '../../store/clockStore';
import {useOwnProviderId, useSessionStore, useUserId} from '../../store/sessionStore';
import {useLiveQuery} from '../useLiveQuery';
import {useServices} from '../useServices';

/** The first upcoming page also supplies the alarms, so it exceeds MAX_ALARM_COUNT. */
export const FIRST_PAGE_SIZES: Record<FollowUpTab, number> = {upcoming: 100, past: 20};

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

export function useFollowUps(
  role: FollowUpRole,
  tab: FollowUpTab,
  maxCount = FIRST_PAGE_SIZES[tab],
): UseQueryResult<FollowUp[]> {
  const {firebase} = useServices();
  const filter = useFollowUpFilter(role, tab);
  return useLiveQuery(
    ['followUps', filter, maxCount],
    filter && watchFollowUps(firebase, filter, maxCount),
  );
}

/** The first page of upcoming items, earliest first; empty until it has loaded. */
export function useUpcomingFollowUps(role: FollowUpRole): FollowUp[] {
  const now = useNow();
  const {data = []} = useFollowUps(role, 'upcoming');
  return data.filter(followUp => isFollowUpUpcoming(followUp, now));
}

/** The upcoming items of both roles; undefined until all of them have loaded. */
export function useAllUpcomingFollowUps(): FollowUp[] | undefined {
  const isCustomerOnly = useSessionStore(({user}) => user?.providerId === null);
  const customerItems = useFollowUps('customer', 'upcoming').data;
  const providerItems = useFollowUps('provider', 'upcoming').data;
  return useMemo(
    () =>
      isCustomerOnly
        ? customerItems
        : customerItems && providerItems && [...customerItems, ...providerItems],
    [isCustomerOnly, customerItems, providerItems],
  );
}

/** `data` is null for a missing follow-up. An item of a cached list is available offline too. */
export function useFollowUp(followUpId: string): FollowUpQuery<FollowUp | null> {
  const {firebase} = useServices();
  const queryClient = useQueryClient();
  const userId = useUserId();
  const {data, error, isFetching, refetch} = useLiveQuery(
    ['followUp', userId, followUpId],
    userId === null ? null : watchFollowUp(firebase, followUpId),
  );
  const upcomingItems = useAllUpcomingFollowUps() ?? [];
  const pastItems = queryClient
    .getQueriesData<FollowUp[]>({queryKey: ['followUps', {userId, tab: 'past'}]})
    .flatMap(([, followUps = []]) => followUps);
  const latestVersion = listLatestVersions([
    ...upcomingItems,
    ...pastItems,
    ...(data ? [data] : []),
  ]).find(({id}) => id === followUpId);
  return {data: data === null ? null : latestVersion, error, isFetching, refetch};
}
