import {
  groupEntriesByTab,
  groupFollowUpsByTab,
  sortAgendaItems,
  type AgendaEntry,
  type AgendaItem,
  type FollowUpTab,
} from '@havali/domain';
import {watchAgendaEntries} from '../../services/api/agendaApi';
import {FIRST_PAGE_SIZES, watchPrivateDocument} from '../../services/api/followUpsApi';
import {useNow} from '../../store/clockStore';
import {useUserId} from '../../store/sessionStore';
import {useLivePages, type PageSource} from '../useLivePages';
import {useLiveQuery} from '../useLiveQuery';
import type {Pages} from '../usePagination';
import {useServices} from '../useServices';
import {
  useFollowUpFilter,
  useFollowUpPages,
  useUpcomingFollowUps,
  type FollowUpQuery,
} from './useFollowUps';

/** The query is disabled for an account without a provider profile. */
function useEntrySource(tab: FollowUpTab): PageSource<AgendaEntry> {
  const {firebase} = useServices();
  const now = useNow();
  const filter = useFollowUpFilter('provider', tab);
  // The key omits `now`, so that the cache of an earlier day is available offline.
  return maxCount => [
    ['agendaEntries', filter, maxCount],
    filter && watchAgendaEntries(firebase, filter, now, maxCount),
  ];
}

/** The first page; empty until it has loaded. */
function useUpcomingEntries(): AgendaEntry[] {
  const getPageSource = useEntrySource('upcoming');
  return useLiveQuery(...getPageSource(FIRST_PAGE_SIZES.upcoming)).data ?? [];
}

function useAgendaEntryPages(tab: FollowUpTab): Pages<AgendaEntry> {
  return useLivePages(FIRST_PAGE_SIZES[tab], useEntrySource(tab));
}

/** `data` is null for a missing entry. An upcoming one is available at once and offline. */
export function useAgendaEntry(entryId: string): FollowUpQuery<AgendaEntry | null> {
  const {firebase} = useServices();
  const userId = useUserId();
  const {data, error, isFetching, refetch} = useLiveQuery(
    ['agendaEntry', userId, entryId],
    userId === null ? null : watchPrivateDocument<AgendaEntry>(firebase, 'agendaEntries', entryId),
  );
  const listedEntry = useUpcomingEntries().find(({id}) => id === entryId);
  return {data: listedEntry ?? data, error, isFetching, refetch};
}

/** The first pages of the provider's upcoming follow-ups and entries, in no order. */
export function useUpcomingAgendaItems(): AgendaItem[] {
  return [...useUpcomingFollowUps('provider'), ...useUpcomingEntries()];
}

interface AgendaPages {
  items: AgendaItem[];
  /** The follow-ups' pages and the entries' pages. */
  sources: Pages<AgendaItem>[];
}

export function useAgendaPages(tab: FollowUpTab): AgendaPages {
  const now = useNow();
  const followUpPages = {
    upcoming: useFollowUpPages('provider', 'upcoming'),
    past: useFollowUpPages('provider', 'past'),
  };
  const entryPages = {upcoming: useAgendaEntryPages('upcoming'), past: useAgendaEntryPages('past')};
  const followUps = groupFollowUpsByTab(
    [...followUpPages.upcoming.loadedItems, ...followUpPages.past.loadedItems],
    now,
  );
  const entries = groupEntriesByTab(
    [...entryPages.past.loadedItems, ...entryPages.upcoming.loadedItems],
    now,
  );
  const sources = [followUpPages[tab], entryPages[tab]];
  return {items: sortAgendaItems([...followUps[tab], ...entries[tab]], tab, sources), sources};
}
