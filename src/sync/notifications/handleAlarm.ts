import {
  MAX_LINKED_FOLLOW_UP_COUNT,
  SECOND_MS,
  getErrorCode,
  type NotificationCheck,
} from '@havali/domain';
import pTimeout from 'p-timeout';
import {describeCheck} from '../../i18n/describeNotification';
import type {Unsubscribe} from '../../services/deviceTypes';
import type {Alarm} from '../../services/notifier';
import {useFollowUpStore} from '../../store/followUpStore';
import {applyUserChange, getUserId} from '../../store/sessionStore';
import {useSettingsStore} from '../../store/settingsStore';
import {syncCalendarEvent} from '../calendar/calendarEvents';
import {recordServerTime} from '../clockSync';
import {listQueuedItems} from '../outbox/outboxState';
import {watchSelection} from '../subscriptions';
import type {SyncContext} from '../syncContext';
import {FAILED_CHECK_NOTIFICATION_ID, deliverNotifications} from './deliverNotifications';
import {canNotifyUser} from './notificationAccess';
import {reconcileAlarms} from './reconcileAlarms';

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

/** Returns null when the server gives no answer. */
async function requestCheck(
  {services, reportError}: SyncContext,
  linkedFollowUpIds: string[],
): Promise<NotificationCheck | null> {
  const requestedAt = Date.now();
  try {
    const check = await services.pushService.checkNotifications(linkedFollowUpIds);
    recordServerTime(check.serverTime, requestedAt);
    return check;
  } catch (error) {
    if (getErrorCode(error) !== 'unreachable') {
      reportError(error);
    }
    return null;
  }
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
  const {calendarLinks} = useFollowUpStore.getState();
  const linkedIds = Object.keys(calendarLinks).slice(0, MAX_LINKED_FOLLOW_UP_COUNT);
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
    ...linkedIds.map(id => {
      const followUp = check.linkedFollowUps.find(linkedFollowUp => linkedFollowUp.id === id);
      return syncCalendarEvent(sync.services.calendar, id, followUp ?? null);
    }),
  ];
  await Promise.all(tasks.map(task => task.catch(sync.reportError)));
}
