import {
  createNotificationLink,
  getLocalNotificationId,
  listCurrentNotifications,
  type EpochMs,
  type Language,
  type StoredNotification,
} from '@havali/domain';
import {describeNotification} from '../../i18n/describeNotification';
import type {PushService} from '../../services/pushService';
import {
  addShownNotificationId,
  removeScheduledAlarmId,
  useFollowUpStore,
} from '../../store/followUpStore';

/** Does not depend on the displayed notifications, which the user may have dismissed. */
async function hasAlerted(pushService: PushService, id: string): Promise<boolean> {
  const {scheduledAlarmIds, shownNotificationIds} = useFollowUpStore.getState();
  const isPending = (await pushService.listAlarms()).some(alarm => alarm.id === id);
  return shownNotificationIds.includes(id) || (scheduledAlarmIds.includes(id) && !isPending);
}

/** Shows each current message, unless it or its alarm has already alerted on this phone. */
export async function showMessages(
  pushService: PushService,
  messages: StoredNotification[],
  language: Language,
  now: EpochMs,
): Promise<void> {
  for (const message of listCurrentNotifications(messages, now)) {
    const id = getLocalNotificationId(message);
    if (!(await hasAlerted(pushService, id))) {
      removeScheduledAlarmId(id);
      await pushService.cancelAlarm(id);
      await pushService.showMessage(
        id,
        describeNotification(message, language),
        createNotificationLink(message),
      );
      addShownNotificationId(id);
    }
  }
}
