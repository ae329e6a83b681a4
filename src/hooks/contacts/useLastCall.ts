import {HOUR_MS, type ListingEntry} from '@havali/domain';
import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useEffect} from 'react';
import {setOpenList, type CallCandidate} from '../../store/candidateListStore';
import {useNow} from '../../store/clockStore';
import {recordForegroundChange, useLastCallStore} from '../../store/lastCallStore';
import {useProviderRecordStore} from '../../store/providerRecordStore';
import {useProviderRevalidation} from '../directory/useProviderEntry';
import {useServices} from '../useServices';

const MAX_CALL_AGE_MS = 12 * HOUR_MS;

export interface EndedCall {
  provider: ListingEntry;
  categoryId?: string;
  nextCandidate: CallCandidate | null;
}

/**
 * Publishes the order of the most recently focused list, so that an unanswered call can offer its
 * next provider. It stays published while a provider's page covers the list.
 */
export function useCallCandidates(categoryId: string, candidates: CallCandidate[]): void {
  useFocusEffect(
    useCallback(() => setOpenList({categoryId, candidates}), [categoryId, candidates]),
  );
  useEffect(() => () => setOpenList(null), []);
}

/** The recent call from which the user has returned to the app, without providers who are no longer listed. */
export function useEndedCall(): EndedCall | null {
  const {foreground} = useServices();
  useEffect(() => foreground.subscribe(recordForegroundChange), [foreground]);

  const now = useNow();
  const call = useLastCallStore(({lastCall, phase}) =>
    phase === 'returned' && lastCall && now < lastCall.calledAt + MAX_CALL_AGE_MS ? lastCall : null,
  );
  const next = call?.nextCandidate;
  useProviderRevalidation([call?.providerId, next?.providerId].filter(id => id !== undefined));

  const provider = useProviderRecordStore(
    state => call && state.recordsByProviderId[call.providerId]?.entry,
  );
  const nextEntry = useProviderRecordStore(
    state => next && state.recordsByProviderId[next.providerId]?.entry,
  );
  if (!call || !provider) {
    return null;
  }
  const nextCandidate = next && nextEntry ? {entry: nextEntry, distanceKm: next.distanceKm} : null;
  return {provider, categoryId: call.categoryId, nextCandidate};
}
