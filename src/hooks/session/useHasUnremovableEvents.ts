import {useQuery} from '@tanstack/react-query';
import {MEMORY_ONLY} from '../../services/queryCache';
import {useFollowUpStore} from '../../store/followUpStore';
import {useServices} from '../useServices';

/** Whether calendar events would outlive the session, because their permission was revoked. */
export function useHasUnremovableEvents(): boolean {
  const {calendar} = useServices();
  const hasEvents = useFollowUpStore(state => Object.keys(state.calendarLinks).length > 0);
  const permissionQuery = useQuery({
    ...MEMORY_ONLY,
    queryKey: ['calendarPermission'],
    queryFn: () => calendar.hasPermission(),
    enabled: hasEvents,
  });
  return hasEvents && permissionQuery.data === false;
}
