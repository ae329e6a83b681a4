import {SECOND_MS} from '@havali/domain';
import pTimeout from 'p-timeout';
import {describeCheck} from '../../i18n/describeNotification';
import type {Unsubscribe} from '../../services/deviceTypes';
import type {Alarm} from '../../services/notifier';
import {applyUserChange, getUserId} from '../../store/sessionStore';
import {useSettingsStore} from '../../store/settingsStore';
import {listLinkedFollowUpIds, syncLinkedEvents} from '../calendar/linkedEvents';
import {listQueuedItems} from '../outbox/outboxState';
import {watchSelection} from '../subscriptions';
import type {SyncContext} from '../syncContext';
import {FAILED_CHECK_NOTIFICATION_ID, deliverNotifications} from './deliverNotifications';
import {canNotifyUser} from './notificationAccess';
import {reconcileAlarms} from './reconcileAlarms';
import {requestCheck} from './requestCheck';

/** With the 20 s of the check's request, this stays below the 60 s that Notifee allows the handler. */
const ACKNOWLEDGEMENT_TIMEOUT_MS = 25 * SECOND_MS;

/** Android can end a headless process as soon as the handler returns. */
async function waitForAcknowledgements({outbox}: SyncContext): Promise<void> {
  let unsubscribe: Unsubscribe | undefined;
  const delivery = new Promise<void>(resolve => {
    unsubscribe = watchSelection(
      outbox.store,
      state => state.isOnline && listQueuedItems(state, 'notificationAcknowledgement').length > 0,
      isSending => (isSending ? undefined : resolve()),
    );
  });
  await pTimeout(delivery, {milliseconds: ACKNOWLEDGEMENT_TIMEOUT_MS, message: false});
  unsubscribe?.();
}

/** The follow-up may have been moved or cancelled, so this names no time and makes no sound. */
async function showFailedCheck(sync: SyncContext, userId: string, {url}: Alarm): Promise<void> {
  if (await canNotifyUser(sync, userId)) {
    await sync.services.notifier.showNotification({
      ...describeCheck('failed', useSettingsStore.getState().language),
      id: FAILED_CHECK_NOTIFICATION_ID,
      url,
      isSilent: true,
    });
  }
}

/**
 * Asks the server what is due, shows and acknowledges it, and reconciles alarms and calendar events.
 * It runs without a screen when the app is closed. The stored state must be loaded first.
 */
export async function handleAlarm(sync: SyncContext, alarm: Alarm): Promise<void> {
  const userId = getUserId();
  if (userId === null) {
    return;
  }
  const linkedIds = listLinkedFollowUpIds();
  const check = await requestCheck(sync, linkedIds);
  if (check === null) {
    return showFailedCheck(sync, userId, alarm);
  }
  if (getUserId() !== userId) {
    return;
  }
  applyUserChange(userId, {areNotificationsEnabled: check.areNotificationsEnabled});
  await deliverNotifications(sync, userId, check.notifications);
  const tasks = [
    waitForAcknowledgements(sync),
    reconcileAlarms(
      sync,
      userId,
      [...check.upcomingFollowUps, ...check.upcomingAgendaEntries],
      check.serverTime,
    ),
    syncLinkedEvents(sync, linkedIds, check.linkedFollowUps),
  ];
  await Promise.all(tasks.map(task => task.catch(sync.reportError)));
}
