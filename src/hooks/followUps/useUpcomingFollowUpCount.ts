import {groupFollowUpsByTab} from '@havali/domain';
import {useNow} from '../../store/clockStore';
import {useFollowUpPages} from './useFollowUpPages';

/** The number of items under the provider's Upcoming tab; undefined until it has loaded. */
export function useUpcomingFollowUpCount(): number | undefined {
  const now = useNow();
  const {query, unloadedCount} = useFollowUpPages('provider', 'upcoming');
  return query.data && groupFollowUpsByTab(query.data, now).upcoming.length + unloadedCount;
}
