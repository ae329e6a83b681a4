import {getServerTime} from '../../store/clockStore';
import {runInNotifierQueue} from '../notifications/notifierQueue';
import {scheduleAlarm} from '../notifications/reconcileAlarms';
import type {SyncContext} from '../syncContext';

const FORMAT_1_ALARM_ID_PATTERN = /^reminder-(.+)-\d{13}$/;

/**
 * Replaces the alarms of format 1, which ring without asking the server. The system stores them, so
 * the storage format does not record whether this has completed, and it runs at every launch.
 */
export function migrateFormat1Alarms(sync: SyncContext): Promise<void> {
  const {notifier} = sync.services;
  return runInNotifierQueue(async () => {
    for (const {id, at} of await notifier.listAlarms()) {
      const followUpId = FORMAT_1_ALARM_ID_PATTERN.exec(id)?.[1];
      if (followUpId) {
        await notifier.cancelAlarm(id);
        if (at > getServerTime()) {
          await scheduleAlarm(sync, followUpId, at);
        }
      }
    }
  });
}
