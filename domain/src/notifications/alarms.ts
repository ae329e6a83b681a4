import type {User} from '../accounts/models';
import type {FollowUp} from '../followUps/models';
import {getPartyUserId} from '../followUps/parties';
import {getReminderTime} from '../followUps/schedule';
import type {EpochMs} from '../time/durations';
import {listReminderNotifications} from './content';
import type {FollowUpNotificationContent, NotificationContent, StoredNotification} from './models';

/** Notifee holds at most 50 trigger notifications on Android, and 64 on iOS. */
export const MAX_ALARM_COUNT = 50;

export interface ExpectedAlarm {
  id: string;
  at: EpochMs;
  content: FollowUpNotificationContent;
}

/** Returns whether a synced phone also holds a local alarm for notifications of this kind. */
export function isAlarmKind(kind: NotificationContent['kind']): boolean {
  return kind === 'followUpReminder' || kind === 'followUpNudge';
}

/** Omits the revision, so that an alarm set before a title edit still matches the server's reminder. */
export function getAlarmId(followUpId: string, at: EpochMs): string {
  return `reminder-${followUpId}-${at}`;
}

/** Returns the id to display `notification` under. A reminder shares its alarm's id, to alert once. */
export function getLocalNotificationId(notification: StoredNotification): string {
  return 'followUp' in notification && isAlarmKind(notification.kind)
    ? getAlarmId(notification.followUp.id, getReminderTime(notification.followUp))
    : notification.id;
}

/** Returns exactly the alarms that the phone of `user` must hold, in both roles, earliest first. */
export function listExpectedAlarms(
  followUps: FollowUp[],
  user: Pick<User, 'id' | 'areNotificationsEnabled'>,
  now: EpochMs,
): ExpectedAlarm[] {
  if (!user.areNotificationsEnabled) {
    return [];
  }
  return followUps
    .flatMap(followUp => {
      const at = getReminderTime(followUp);
      return listReminderNotifications(followUp)
        .filter(content => getPartyUserId(followUp, content.recipientRole) === user.id)
        .map(content => ({id: getAlarmId(followUp.id, at), at, content}));
    })
    .filter(alarm => alarm.at > now)
    .sort((first, second) => first.at - second.at)
    .slice(0, MAX_ALARM_COUNT);
}
