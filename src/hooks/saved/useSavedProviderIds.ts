import {useUser} from '../../store/sessionStore';
import {listSavedProviderIds, setProviderSaved} from '../../sync/account/savedProviders';
import {useOutboxState} from '../useOutbox';
import {useSync} from '../useSync';
import {useToast} from '../useToast';

/** Most recently saved first. */
export function useSavedProviderIds(): string[] {
  const user = useUser();
  return useOutboxState(outboxState => listSavedProviderIds(user, outboxState));
}

export function useSetProviderSaved(): (providerId: string, isSaved: boolean) => void {
  const sync = useSync();
  const {showError} = useToast();
  return (providerId, isSaved) => setProviderSaved(sync, providerId, isSaved).catch(showError);
}
