import {HOUR_MS} from '../time/durations';
import {isAgendaEntry, type AgendaItem} from './models';

/** Returns one copy of `item` per committed time. `proposedTime` counts, because accepting it confirms it. */
function listCommitments(item: AgendaItem): AgendaItem[] {
  if (isAgendaEntry(item)) {
    return [item];
  }
  const proposals = item.proposedTime ? [{...item, scheduledAt: item.proposedTime}] : [];
  return item.state === 'Confirmed' ? [item, ...proposals] : proposals;
}

/** Returns the nearest commitment among `items` that starts less than an hour from `visit`. */
export function findConflictingItem(
  visit: Pick<AgendaItem, 'id' | 'scheduledAt'>,
  items: AgendaItem[],
): AgendaItem | undefined {
  function getGapMs({scheduledAt}: AgendaItem): number {
    return Math.abs(scheduledAt - visit.scheduledAt);
  }

  return items
    .flatMap(listCommitments)
    .filter(item => item.id !== visit.id && getGapMs(item) < HOUR_MS)
    .sort((first, second) => getGapMs(first) - getGapMs(second))[0];
}
