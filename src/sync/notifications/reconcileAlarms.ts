import {SECOND_MS, listExpectedAlarms, type EpochMs, type FollowUp} from '@havali/domain';
import {describeCheck} from '../../i18n/describeNotification';
import {convertToDeviceTime} from '../../store/clockStore';
import {useSettingsStore} from '../../store/settingsStore';
import type {SyncContext} from '../syncContext';
import {canNotifyUser} from './notificationAccess';
import {runInNotifierQueue} from './notifierQueue';

/** Notifee rejects a time that has passed when it validates the trigger. */
const MIN_ALARM_DELAY_MS = 2 * SECOND_MS;

export function scheduleAlarm(
  {services}: SyncContext,
  followUpId: string,
  serverTime: EpochMs,
): Promise<void> {
  return services.pushService.schedule(
    followUpId,
    Math.max(convertToDeviceTime(serverTime), Date.now() + MIN_ALARM_DELAY_MS),
    describeCheck('running', useSettingsStore.getState().language),
  );
}

/** Makes the phone hold exactly the alarms that `followUps` require at the server time `now`. */
export function reconcileAlarms(
  sync: SyncContext,
  userId: string,
  followUps: FollowUp[],
  now: EpochMs,
): Promise<void> {
  const {pushService} = sync.services;
  return runInNotifierQueue(async () => {
    const alarms = (await canNotifyUser(sync, userId)) ? listExpectedAlarms(followUps, now) : [];
    for (const alarmId of await pushService.listAlarmIds()) {
      if (!alarms.some(({followUpId}) => followUpId === alarmId)) {
        await pushService.cancelAlarm(alarmId);
      }
    }
    // An overdue alarm is left to fire. The others are set again, which applies a new clock offset,
    // language or exact-alarm permission, and restores one that the system dropped.
    for (const {followUpId, at} of alarms.filter(alarm => alarm.at > now)) {
      await scheduleAlarm(sync, followUpId, at);
    }
  });
}
