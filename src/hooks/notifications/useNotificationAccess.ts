import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import type {PermissionStatus} from '../../services/device';
import type {AlarmRestriction} from '../../services/notifier';
import {MEMORY_ONLY} from '../../services/queryCache';
import {useSessionStore} from '../../store/sessionStore';
import {useServices} from '../useServices';

interface NotificationAccess {
  permission: PermissionStatus;
  restrictions: AlarmRestriction[];
}

/** What the system allows. It is read again whenever the app returns to the foreground. */
export function useNotificationAccess(): UseQueryResult<NotificationAccess> {
  const {notifier} = useServices();
  return useQuery({
    ...MEMORY_ONLY,
    queryKey: ['notificationAccess'],
    queryFn: async () => ({
      permission: await notifier.getPermissionStatus(),
      restrictions: await notifier.listAlarmRestrictions(),
    }),
  });
}

/** The app's own toggle; false for a guest. */
export function useAreNotificationsEnabled(): boolean {
  return useSessionStore(session => session.userId !== null && session.areNotificationsEnabled);
}
