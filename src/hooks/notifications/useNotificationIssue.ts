import {useMutation} from '@tanstack/react-query';
import type {AlarmRestriction} from '../../services/notifier';
import {useUser} from '../../store/sessionStore';
import {usePreferenceActions} from '../session/usePreferenceActions';
import {useServices} from '../useServices';
import {useAreNotificationsEnabled, useNotificationAccess} from './useNotificationAccess';

interface NotificationIssue {
  kind: 'disabled' | 'denied' | 'blocked' | AlarmRestriction;
  /** Turns the app's toggle on, prompts for permission, or opens the system setting. */
  resolveIssue: () => void;
}

/** Returns the most serious setting that can stop the user's notifications, if any. */
export function useNotificationIssue(): NotificationIssue | null {
  const {notifier, system} = useServices();
  const {setNotificationsEnabled} = usePreferenceActions();
  const isSignedIn = useUser() !== null;
  const isEnabled = useAreNotificationsEnabled();
  const {data: access, refetch} = useNotificationAccess();
  const permissionRequest = useMutation({
    mutationFn: () => notifier.requestPermission(),
    onSuccess: () => refetch(),
  });

  if (!isSignedIn || !access) {
    return null;
  }
  if (!isEnabled) {
    return {kind: 'disabled', resolveIssue: () => setNotificationsEnabled(true)};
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
