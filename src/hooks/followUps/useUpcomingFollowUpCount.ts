import {isFollowUpUpcoming} from '@havali/domain';
import {useNow} from '../../store/clockStore';
import {useFollowUps} from './useFollowUps';

/** The number of items on the first page of the provider's Upcoming tab; undefined until it has loaded. */
export function useUpcomingFollowUpCount(): number | undefined {
  const now = useNow();
  return useFollowUps('provider', 'upcoming').data?.filter(followUp =>
    isFollowUpUpcoming(followUp, now),
  ).length;
}
