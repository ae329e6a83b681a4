import {DAY_MS} from '@havali/domain';
import {useEffect} from 'react';
import {useNow} from '../../store/clockStore';
import {useContactStore} from '../../store/contactStore';
import {
  recordForegroundChange,
  useLastCallStore,
  type CallCandidate,
  type LastCall,
} from '../../store/lastCallStore';
import {useOwnProviderId} from '../../store/sessionStore';
import {useServices} from '../useServices';

/** Publishes a list's order while it is open, so that an unanswered call can offer its next provider. */
export function useCallCandidates(categoryId: string, candidates: CallCandidate[]): void {
  useEffect(() => {
    useLastCallStore.setState({openList: {categoryId, candidates}});
    return () => useLastCallStore.setState({openList: null});
  }, [categoryId, candidates]);
}

/** The call from which the user has returned to the app. */
export function useEndedCall(): LastCall | null {
  const {foreground} = useServices();
  useEffect(() => foreground.subscribe(recordForegroundChange), [foreground]);
  return useLastCallStore(({lastCall, phase}) => (phase === 'returned' ? lastCall : null));
}

/** The next provider of the call's list who is not away and was not called in the last day. */
export function useNextCandidate({provider, list}: LastCall): CallCandidate | undefined {
  const now = useNow();
  const recentCalls = useContactStore(state => state.recentCalls);
  const excludedIds = [
    provider.id,
    useOwnProviderId(),
    ...recentCalls
      .filter(({calledAt}) => calledAt !== null && calledAt > now - DAY_MS)
      .map(call => call.providerId),
  ];
  const candidates = list?.candidates ?? [];
  const index = candidates.findIndex(({entry}) => entry.id === provider.id);
  return [...candidates.slice(index), ...candidates.slice(0, index)].find(
    ({entry}) => !entry.isAway && !excludedIds.includes(entry.id),
  );
}
