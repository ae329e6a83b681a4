import type {FollowUpTab} from '../followUps/tabs';
import {HOUR_MS, type EpochMs} from '../time/durations';
import {getTehranDayStart} from '../time/tehranTime';
import {isAgendaEntry, type AgendaEntry, type AgendaItem} from './models';

interface AgendaPage {
  loadedItems: AgendaItem[];
  hasNextPage: boolean;
}

/**
 * Sorts `items` in the order of `tab`. It omits those beyond the end of an incomplete page, so that
 * loading more only appends.
 */
export function sortAgendaItems(
  items: AgendaItem[],
  tab: FollowUpTab,
  pages: AgendaPage[] = [],
): AgendaItem[] {
  function compareItems(first: AgendaItem, second: AgendaItem): number {
    return (first.scheduledAt - second.scheduledAt) * (tab === 'upcoming' ? 1 : -1);
  }

  const lastItems = pages.flatMap(page => (page.hasNextPage ? page.loadedItems.slice(-1) : []));
  return items
    .filter(item => lastItems.every(lastItem => compareItems(item, lastItem) <= 0))
    .sort(compareItems);
}

/** Two queries that started on different days can both hold an entry. */
export function groupEntriesByTab(
  entries: AgendaEntry[],
  now: EpochMs,
): Record<FollowUpTab, AgendaEntry[]> {
  const today = getTehranDayStart(now);
  const uniqueEntries = [...new Map(entries.map(entry => [entry.id, entry])).values()];
  return {
    upcoming: uniqueEntries.filter(({scheduledAt}) => scheduledAt >= today),
    past: uniqueEntries.filter(({scheduledAt}) => scheduledAt < today),
  };
}

/** Returns the earliest entry or acknowledged Confirmed follow-up that began at most 30 minutes before `now`. */
export function findNextAgendaItem(items: AgendaItem[], now: EpochMs): AgendaItem | undefined {
  return sortAgendaItems(items, 'upcoming')
    .filter(item => isAgendaEntry(item) || (item.state === 'Confirmed' && !item.isTimeChanged))
    .find(({scheduledAt}) => scheduledAt > now - HOUR_MS / 2);
}
