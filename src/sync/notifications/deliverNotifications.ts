import {
  createNotificationLink,
  listCurrentNotifications,
  type StoredNotification,
} from '@havali/domain';
import {describeNotification} from '../../i18n/describeNotification';
import {addShownNotificationId, useFollowUpStore} from '../../store/followUpStore';
import {getUserId} from '../../store/sessionStore';
import {useSettingsStore} from '../../store/settingsStore';
import type {SyncContext} from '../syncContext';
import {canNotifyUser} from './notificationAccess';
import {runInNotifierQueue} from './notifierQueue';

export const FAILED_CHECK_NOTIFICATION_ID = 'check/failed';

/** The server lists a notification until its acknowledgement arrives, so the phone skips repeats. */
async function showNotificationOnce(
  {services}: SyncContext,
  notification: StoredNotification,
): Promise<void> {
  const {id} = notification;
  if (!useFollowUpStore.getState().shownNotificationIds.includes(id)) {
    await services.notifier.showNotification({
      ...describeNotification(notification, useSettingsStore.getState().language),
      id,
      url: createNotificationLink(notification),
    });
    addShownNotificationId(id);
  }
}

/**
 * Shows `backlog`, which the server has just sent, and then queues its acknowledgement. Returns false
 * when the phone cannot show it; it then stays unacknowledged, so that its SMS is sent.
 */
export function deliverNotifications(
  sync: SyncContext,
  userId: string,
  backlog: StoredNotification[],
): Promise<boolean> {
  return runInNotifierQueue(async () => {
    if (!(await canNotifyUser(sync, userId))) {
      return false;
    }
    await sync.services.notifier.removeNotification(FAILED_CHECK_NOTIFICATION_ID);
    for (const notification of listCurrentNotifications(backlog)) {
      await showNotificationOnce(sync, notification);
    }
    const ids = backlog.map(({id}) => id);
    // The outbox takes the account that is signed in now as the item's author.
    if (ids.length > 0 && getUserId() === userId) {
      await sync.outbox.enqueueItem({
        kind: 'notificationAcknowledgement',
        id: ids[0],
        payload: {ids},
      });
    }
    return true;
  });
}
