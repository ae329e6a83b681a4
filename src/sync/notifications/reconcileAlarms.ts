import {
  SECOND_MS,
  createAgendaEntryLink,
  isAgendaEntry,
  listExpectedAlarms,
  type AgendaItem,
  type EpochMs,
} from '@havali/domain';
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
  itemId: string,
  serverTime: EpochMs,
  url?: string,
): Promise<void> {
  return services.pushService.schedule(
    itemId,
    Math.max(convertToDeviceTime(serverTime), Date.now() + MIN_ALARM_DELAY_MS),
    describeCheck('running', useSettingsStore.getState().language),
    url,
  );
}

/** Makes the phone hold exactly the alarms that `items` require at the server time `now`. */
export function reconcileAlarms(
  sync: SyncContext,
  userId: string,
  items: AgendaItem[],
  now: EpochMs,
): Promise<void> {
  const {pushService} = sync.services;
  return runInNotifierQueue(async () => {
    const alarms = (await canNotifyUser(sync, userId)) ? listExpectedAlarms(items, now) : [];
    for (const alarmId of await pushService.listAlarmIds()) {
      if (!alarms.some(({itemId}) => itemId === alarmId)) {
        await pushService.cancelAlarm(alarmId);
      }
    }
    // An overdue alarm is left to fire. The others are set again, which applies a new clock offset,
    // language or exact-alarm permission, and restores one that the system dropped.
    for (const {itemId, at} of alarms.filter(alarm => alarm.at > now)) {
      const isEntry = items.some(item => item.id === itemId && isAgendaEntry(item));
      await scheduleAlarm(sync, itemId, at, isEntry ? createAgendaEntryLink(itemId) : undefined);
    }
  });
}
