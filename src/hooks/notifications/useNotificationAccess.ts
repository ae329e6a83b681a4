import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import {useUser} from '../../store/sessionStore';
import {areNotificationsEnabled} from '../../sync/account/preferences';
import {
  getNotificationAccessQuery,
  type NotificationAccess,
} from '../../sync/notifications/notificationAccess';
import {useOutboxState} from '../useOutbox';
import {useServices} from '../useServices';

/** What the system allows. It is read again whenever the app returns to the foreground. */
export function useNotificationAccess(): UseQueryResult<NotificationAccess> {
  return useQuery(getNotificationAccessQuery(useServices().notifier));
}

/** The app's own toggle; false for a guest. */
export function useAreNotificationsEnabled(): boolean {
  const user = useUser();
  return useOutboxState(outboxState => areNotificationsEnabled(user, outboxState));
}
