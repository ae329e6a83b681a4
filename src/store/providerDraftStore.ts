import {REGISTRATION_STEPS, coordinatesSchema} from '@havali/domain';
import {z} from 'zod';
import {createPersistedStore} from './createPersistedStore';

/** The values that are valid in one city only. */
const cityValuesSchema = z.object({
  baseDistrictId: z.string(),
  districts: z.array(z.string()),
  position: coordinatesSchema.nullable(),
});

type CityValues = z.output<typeof cityValuesSchema>;

/** The form's values as entered, valid or not. */
const draftValuesSchema = z
  .object({
    categoryIds: z.array(z.string()),
    cityId: z.string(),
    ...cityValuesSchema.shape,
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
  /** The values of each deselected city, which are restored when it is selected again. */
  valuesByCityId: z.record(z.string(), cityValuesSchema),
});

type ProviderDraft = z.output<typeof providerDraftSchema>;

export type WizardStep = ProviderDraft['step'];

export const useProviderDraftStore = createPersistedStore('providerDraft', providerDraftSchema, {
  step: 'skills',
  values: null,
  valuesByCityId: {},
});

export function updateProviderDraft(draft: Partial<ProviderDraft>): void {
  useProviderDraftStore.setState(draft);
}

export function storeCityValues(cityId: string, values: CityValues): void {
  useProviderDraftStore.setState(({valuesByCityId}) => ({
    valuesByCityId: {...valuesByCityId, [cityId]: values},
  }));
}

export function getCityValues(cityId: string): CityValues {
  const {valuesByCityId} = useProviderDraftStore.getState();
  return valuesByCityId[cityId] ?? {baseDistrictId: '', districts: [], position: null};
}

export function clearProviderDraft(): void {
  updateProviderDraft(useProviderDraftStore.getInitialState());
}
