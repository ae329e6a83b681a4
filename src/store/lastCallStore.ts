import type {ListingEntry} from '@havali/domain';
import {create} from 'zustand';

export interface CallCandidate {
  entry: ListingEntry;
  distanceKm: number | null;
}

export interface CandidateList {
  categoryId: string;
  /** In the order that the list shows. */
  candidates: CallCandidate[];
}

export interface LastCall {
  provider: ListingEntry;
  /** The list in which the user found `provider`. */
  list: CandidateList | null;
}

interface LastCallState {
  openList: CandidateList | null;
  /** Null once the user has said how the call went. */
  lastCall: LastCall | null;
  /** What the app has done since the dialer was requested. */
  phase: 'dialing' | 'inBackground' | 'returned';
}

export const useLastCallStore = create<LastCallState>(() => ({
  openList: null,
  lastCall: null,
  phase: 'dialing',
}));

export function startDialing(): void {
  useLastCallStore.setState(({phase, lastCall}) => ({
    phase: 'dialing',
    // The second tap of a double tap keeps the call of the first.
    lastCall: phase === 'dialing' ? lastCall : null,
  }));
}

export function recordForegroundChange(isInForeground: boolean): void {
  if (!isInForeground) {
    useLastCallStore.setState({phase: 'inBackground'});
  } else if (useLastCallStore.getState().phase === 'inBackground') {
    useLastCallStore.setState({phase: 'returned'});
  }
}

export function setLastCall(provider: ListingEntry): void {
  const {openList} = useLastCallStore.getState();
  const isListed = openList?.candidates.some(({entry}) => entry.id === provider.id);
  useLastCallStore.setState({lastCall: {provider, list: isListed ? openList : null}});
}

export function clearLastCall(): void {
  useLastCallStore.setState({lastCall: null});
}
