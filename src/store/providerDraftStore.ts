import type {ProviderRegistration, RegistrationStep} from '@havali/domain';
import {createPersistedStore} from './createPersistedStore';

export type WizardStep = RegistrationStep | 'summary';

interface ProviderDraft {
  step: WizardStep;
  /** The form's values as entered, valid or not; null until the first change. */
  values: ProviderRegistration | null;
}

export const useProviderDraftStore = createPersistedStore<ProviderDraft>('providerDraft', {
  step: 'skills',
  values: null,
});

export function updateProviderDraft(draft: Partial<ProviderDraft>): void {
  useProviderDraftStore.setState(draft);
}

export function clearProviderDraft(): void {
  updateProviderDraft(useProviderDraftStore.getInitialState());
}
