import {useEffect} from 'react';
import {clearProviderDraft} from '../../store/providerDraftStore';
import {clearFormImage} from '../../sync/media/formImages';
import {useSync} from '../useSync';

/** Deletes the wizard's draft and its images once the account has a provider profile. */
export function useDraftCleanup(hasProfile: boolean): void {
  const sync = useSync();
  useEffect(() => {
    if (hasProfile) {
      clearProviderDraft();
      clearFormImage(sync, 'wizardPhoto');
      clearFormImage(sync, 'wizardIdentity');
    }
  }, [hasProfile, sync]);
}
