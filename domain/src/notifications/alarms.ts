import {isAgendaEntry, type AgendaItem} from '../agenda/models';
import {findNextReminderTime} from '../followUps/reminderTime';
import type {EpochMs} from '../time/durations';

/** Notifee holds at most 50 trigger notifications on Android. */
export const MAX_ALARM_COUNT = 50;

export interface ExpectedAlarm {
  /** The id of a follow-up or an agenda entry. */
  itemId: string;
  /** In server time. It is in the past while the server has yet to dispatch a due reminder. */
  at: EpochMs;
}

/**
 * Returns the times at which a closed app must ask the server what is due, earliest first. A Pending
 * item has one too, because it can be confirmed while the app is closed.
 */
export function listExpectedAlarms(items: AgendaItem[], now: EpochMs): ExpectedAlarm[] {
  return items
    .flatMap(item => {
      const at = isAgendaEntry(item) ? item.reminderDueAt : findNextReminderTime(item, now);
      return at === null ? [] : {itemId: item.id, at};
    })
    .sort((first, second) => first.at - second.at)
    .slice(0, MAX_ALARM_COUNT);
}
