import {DAY_MS, type EpochMs, type ListingEntry} from '@havali/domain';
import {create} from 'zustand';
import {useContactStore} from './contactStore';
import {useSessionStore} from './sessionStore';

export interface CallCandidate {
  entry: ListingEntry;
  distanceKm: number | null;
}

interface CandidateList {
  categoryId: string;
  /** In the order that the list shows. */
  candidates: CallCandidate[];
}

interface ListContext {
  categoryId?: string;
  /** The list's next provider who is not away and was not called in the last day. */
  nextCandidate?: CallCandidate;
}

const useCandidateListStore = create<{openList: CandidateList | null}>(() => ({openList: null}));

export function setOpenList(openList: CandidateList | null): void {
  useCandidateListStore.setState({openList});
}

/** Returns no fields unless the open list contains `providerId`. */
export function getListContext(providerId: string, now: EpochMs): ListContext {
  const {categoryId, candidates = []} = useCandidateListStore.getState().openList ?? {};
  const index = candidates.findIndex(({entry}) => entry.id === providerId);
  if (index === -1) {
    return {};
  }
  const excludedIds = [
    useSessionStore.getState().user?.providerId,
    ...useContactStore
      .getState()
      .recentCalls.filter(({calledAt}) => calledAt !== null && calledAt > now - DAY_MS)
      .map(call => call.providerId),
  ];
  const nextCandidate = [...candidates.slice(index + 1), ...candidates.slice(0, index)].find(
    ({entry}) => !entry.isAway && !excludedIds.includes(entry.id),
  );
  return {categoryId, nextCandidate};
}
