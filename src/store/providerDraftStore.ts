import {REGISTRATION_STEPS, type ProviderRegistration, type RegistrationStep} from '@havali/domain';
import {z} from 'zod';
import {createPersistedStore} from './createPersistedStore';

export type WizardStep = RegistrationStep | 'summary';

interface ProviderDraft {
  step: WizardStep;
  /** The form's values as entered, valid or not; null until the first change. */
  values: ProviderRegistration | null;
}

export const useProviderDraftStore = createPersistedStore<ProviderDraft>(
  'providerDraft',
  {
    step: 'skills',
    values: null,
  },
  {
    step: z.enum([...REGISTRATION_STEPS, 'summary']),
    values: z.object({categoryIds: z.array(z.string()), districts: z.array(z.string())}).nullable(),
  },
);

export function updateProviderDraft(draft: Partial<ProviderDraft>): void {
  useProviderDraftStore.setState(draft);
}

export function clearProviderDraft(): void {
  updateProviderDraft(useProviderDraftStore.getInitialState());
}
