import type {ProviderStatus} from '@havali/domain';
import {useEffect} from 'react';
import {clearProviderDraft} from '../../store/providerDraftStore';
import {clearFormImage} from '../../sync/media/formImages';
import {useSync} from '../useSync';

/**
 * Deletes the drafts and identity images that a provider with `status` can no longer submit. The
 * forms cannot do this themselves, because the app may be closed before their response arrives.
 */
export function useDraftCleanup(status: ProviderStatus): void {
  const sync = useSync();
  useEffect(() => {
    clearProviderDraft();
    clearFormImage(sync, 'wizardPhoto');
    clearFormImage(sync, 'wizardIdentity');
    if (status !== 'Rejected') {
      clearFormImage(sync, 'identity');
    }
  }, [status, sync]);
}
