import {applySavedListChanges} from '@havali/domain';
import {useMemo} from 'react';
import {useSavedStore} from '../../store/savedStore';
import {useSessionStore} from '../../store/sessionStore';

/** Most recently saved first. */
export function useSavedProviderIds(): string[] {
  const accountIds = useSessionStore(session => session.user?.savedProviderIds);
  const changes = useSavedStore(state => state.changes);
  return useMemo(() => applySavedListChanges(accountIds ?? [], changes), [accountIds, changes]);
}
