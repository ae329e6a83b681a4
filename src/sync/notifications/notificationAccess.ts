import type {UseQueryOptions} from '@tanstack/react-query';
import type {PermissionStatus} from '../../services/deviceTypes';
import type {AlarmRestriction, Notifier} from '../../services/notifier';
import {MEMORY_ONLY} from '../../services/queryCache';
import {getUserId, useSessionStore} from '../../store/sessionStore';
import {areNotificationsEnabled} from '../account/preferences';
import type {SyncContext} from '../syncContext';

export interface NotificationAccess {
  permission: PermissionStatus;
  restrictions: AlarmRestriction[];
}

export function getNotificationAccessQuery(
  notifier: Notifier,
): UseQueryOptions<NotificationAccess> {
  return {
    ...MEMORY_ONLY,
    queryKey: ['notificationAccess'],
    queryFn: async () => ({
      permission: await notifier.getPermissionStatus(),
      restrictions: await notifier.listAlarmRestrictions(),
    }),
  };
}

export function isNotificationToggleOn({outbox}: SyncContext): boolean {
  return areNotificationsEnabled(useSessionStore.getState().user, outbox.store.getState());
}

/** Returns whether `userId` is signed in, and both the system and the app's toggle allow notifications. */
export async function canNotifyUser(sync: SyncContext, userId: string): Promise<boolean> {
  const permission = await sync.services.notifier.getPermissionStatus();
  return permission === 'granted' && getUserId() === userId && isNotificationToggleOn(sync);
}
