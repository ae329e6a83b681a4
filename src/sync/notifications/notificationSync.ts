import type {FollowUp, FollowUpRole, StoredNotification} from '@havali/domain';
import {QueryObserver, type UseQueryOptions} from '@tanstack/react-query';
import pLimit from 'p-limit';
import {watchFollowUps} from '../../services/api/followUpsApi';
import {subscribeWithRetry} from '../../services/api/subscriptions';
import type {PermissionStatus, Unsubscribe} from '../../services/deviceTypes';
import type {AlarmRestriction, Notifier} from '../../services/notifier';
import {MEMORY_ONLY} from '../../services/queryCache';
import {setReportedAlarms, useFollowUpStore} from '../../store/followUpStore';
import {getUserId, useSessionStore} from '../../store/sessionStore';
import {useSettingsStore} from '../../store/settingsStore';
import {areNotificationsEnabled} from '../account/preferences';
import {combineSubscriptions, watchSelection} from '../subscriptions';
import type {SyncContext} from '../syncContext';
import {reconcileAlarms} from './reconcileAlarms';
import {showMessages} from './showMessages';

export interface NotificationAccess {
  permission: PermissionStatus;
  restrictions: AlarmRestriction[];
}

/** Delivery and reconciliation each read the pending alarms and then change them. */
const runSerially = pLimit(1);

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

function watchNotifications(sync: SyncContext, userId: string, roles: FollowUpRole[]): Unsubscribe {
  const {services, outbox, queryClient, reportError} = sync;
  const {firebase, notifier, pushService} = services;
  const followUpsByRole = new Map<FollowUpRole, FollowUp[]>();
  let notifications: StoredNotification[] = [];
  let isStopped = false;

  function isToggleOn(): boolean {
    return areNotificationsEnabled(useSessionStore.getState().user, outbox.store.getState());
  }

  async function applyChanges(): Promise<void> {
    const {language} = useSettingsStore.getState();
    const canShow = isToggleOn() && (await notifier.getPermissionStatus()) === 'granted';
    if (followUpsByRole.size === roles.length || !canShow) {
      const user = {id: userId, language, areNotificationsEnabled: canShow};
      const alarms = await reconcileAlarms(
        pushService,
        [...followUpsByRole.values()].flat(),
        user,
        Date.now(),
      );
      if (
        !isStopped &&
        JSON.stringify(alarms) !== JSON.stringify(useFollowUpStore.getState().reportedAlarms)
      ) {
        await outbox.enqueueItem({kind: 'alarmReport', id: 'all', payload: {alarms}});
        setReportedAlarms(alarms);
      }
    }
    // A notification that the system would hide stays unacknowledged, so that its SMS is sent.
    if (notifications.length > 0 && (canShow || !isToggleOn())) {
      const batch = notifications;
      notifications = [];
      await showMessages(pushService, canShow ? batch : [], language, Date.now());
      await outbox.enqueueItem({
        kind: 'notificationAcknowledgement',
        id: 'all',
        payload: {ids: batch.map(({id}) => id)},
      });
    }
  }

  function scheduleChanges(): void {
    runSerially(() => isStopped || applyChanges().then(() => true)).catch(reportError);
  }

  const listener = pushService.registerToken().then(token =>
    token === null
      ? undefined
      : pushService.onMessage(unacknowledgedNotifications => {
          notifications = unacknowledgedNotifications;
          scheduleChanges();
        }),
  );
  return combineSubscriptions([
    ...roles.map(role =>
      subscribeWithRetry(watchFollowUps(firebase, {userId, role, tab: 'upcoming'}), followUps => {
        followUpsByRole.set(role, followUps);
        scheduleChanges();
      }),
    ),
    watchSelection(useSettingsStore, settings => settings.language, scheduleChanges),
    watchSelection(useSessionStore, isToggleOn, scheduleChanges),
    watchSelection(outbox.store, isToggleOn, scheduleChanges),
    new QueryObserver(queryClient, getNotificationAccessQuery(notifier)).subscribe(scheduleChanges),
    () => {
      isStopped = true;
      listener.then(unsubscribe => unsubscribe?.());
      if (getUserId() !== userId) {
        runSerially(() => notifier.clearAll()).catch(reportError);
      }
    },
  ]);
}

/** Keeps the signed-in user's alarms current, and shows and acknowledges their notifications. */
export function startNotificationSync(sync: SyncContext): Unsubscribe {
  return watchSelection(
    useSessionStore,
    ({user}) => ({userId: user?.id, providerId: user?.providerId}),
    ({userId, providerId}) =>
      userId === undefined
        ? undefined
        : watchNotifications(sync, userId, providerId ? ['customer', 'provider'] : ['customer']),
  );
}
