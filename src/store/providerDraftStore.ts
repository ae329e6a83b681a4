import {REGISTRATION_STEPS, coordinatesSchema} from '@havali/domain';
import {z} from 'zod';
import {createPersistedStore} from './createPersistedStore';

/** The form's values as entered, valid or not. */
const draftValuesSchema = z
  .object({
    categoryIds: z.array(z.string()),
    cityId: z.string(),
    baseDistrictId: z.string(),
    districts: z.array(z.string()),
    position: coordinatesSchema.nullable(),
    displayName: z.string(),
    description: z.string(),
    photoKey: z.string(),
    contactPhone: z.string(),
    identityFileKey: z.string(),
  })
  .partial();

const providerDraftSchema = z.object({
  step: z.enum([...REGISTRATION_STEPS, 'summary']),
  /** Null until the first change. */
  values: draftValuesSchema.nullable(),
});

type ProviderDraft = z.output<typeof providerDraftSchema>;

export type WizardStep = ProviderDraft['step'];

export const useProviderDraftStore = createPersistedStore('providerDraft', providerDraftSchema, {
  step: 'skills',
  values: null,
});

export function updateProviderDraft(draft: Partial<ProviderDraft>): void {
  useProviderDraftStore.setState(draft);
}

export function clearProviderDraft(): void {
  updateProviderDraft(useProviderDraftStore.getInitialState());
}
