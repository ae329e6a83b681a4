import {useMutation} from '@tanstack/react-query';
import type {AlarmRestriction} from '../../services/notifier';
import {useServices} from '../useServices';
import {useAreNotificationsEnabled, useNotificationAccess} from './useNotificationAccess';

interface NotificationIssue {
  kind: 'denied' | 'blocked' | AlarmRestriction;
  /** Prompts for permission, or opens the system setting. */
  resolveIssue: () => void;
}

/** Returns the most serious system setting that can stop the user's notifications, if any. */
export function useNotificationIssue(): NotificationIssue | null {
  const {notifier, system} = useServices();
  const isEnabled = useAreNotificationsEnabled();
  const {data: access, refetch} = useNotificationAccess();
  const permissionRequest = useMutation({
    mutationFn: () => notifier.requestPermission(),
    onSuccess: () => refetch(),
  });

  if (!isEnabled || !access) {
    return null;
  }
  if (access.permission === 'granted') {
    const kind = access.restrictions.at(0);
    return kind ? {kind, resolveIssue: () => notifier.openRestrictionSettings(kind)} : null;
  }
  // Android reveals a permanent denial only in the result of a request.
  return access.permission === 'blocked' || permissionRequest.data === 'blocked'
    ? {kind: 'blocked', resolveIssue: () => system.openAppSettings()}
    : {kind: 'denied', resolveIssue: () => permissionRequest.mutate()};
}
