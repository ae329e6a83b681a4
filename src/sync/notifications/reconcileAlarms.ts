import {
  listExpectedAlarms,
  type EpochMs,
  type FollowUp,
  type ReportedAlarm,
  type User,
} from '@havali/domain';
import {describeNotification} from '../../i18n/describeNotification';
import type {PushService} from '../../services/pushService';
import {
  addScheduledAlarmId,
  removeScheduledAlarmId,
  useFollowUpStore,
} from '../../store/followUpStore';

/** Makes the phone hold the alarms that `followUps` require, and returns them as a report. */
export async function reconcileAlarms(
  pushService: PushService,
  followUps: FollowUp[],
  user: Pick<User, 'id' | 'areNotificationsEnabled' | 'language'>,
  now: EpochMs,
): Promise<ReportedAlarm[]> {
  for (const {id, at} of await pushService.listAlarms()) {
    // Android can delay an alarm. One that is overdue but still valid must be left to fire.
    const validAlarms = listExpectedAlarms(followUps, user, Math.min(now, at - 1));
    if (!validAlarms.some(alarm => alarm.id === id)) {
      removeScheduledAlarmId(id);
      await pushService.cancelAlarm(id);
    }
  }

  // On a phone whose clock is behind, the server's reminder is shown before the alarm is due.
  const {shownNotificationIds} = useFollowUpStore.getState();
  const alarms = listExpectedAlarms(followUps, user, now).filter(
    ({id}) => !shownNotificationIds.includes(id),
  );
  // Pending alarms are set again, which applies a new text, language or exact-alarm permission.
  for (const {id, at, content} of alarms) {
    await pushService.schedule(
      content.followUp.id,
      at,
      describeNotification(content, user.language),
    );
    addScheduledAlarmId(id);
  }
  return alarms.map(({content: {followUp}}) => ({
    followUpId: followUp.id,
    revision: followUp.revision,
  }));
}
