import {HOUR_MS} from '../time/durations';
import {isAgendaEntry, type AgendaItem} from './models';

/** Returns the nearest agenda entry or Confirmed follow-up that starts less than an hour from `visit`. */
export function findConflictingItem(
  visit: Pick<AgendaItem, 'id' | 'scheduledAt'>,
  items: AgendaItem[],
): AgendaItem | undefined {
  function getGapMs({scheduledAt}: AgendaItem): number {
    return Math.abs(scheduledAt - visit.scheduledAt);
  }

  return items
    .filter(item => isAgendaEntry(item) || item.state === 'Confirmed')
    .filter(item => item.id !== visit.id && getGapMs(item) < HOUR_MS)
    .sort((first, second) => getGapMs(first) - getGapMs(second))[0];
}
