import {providerRegistrationSchema, type ProviderRegistration} from './schemas';

/** The steps that the wizard and Edit profile share, in order. */
export const PROFILE_STEPS = ['skills', 'city', 'districts', 'about', 'photo', 'contact'] as const;
export const REGISTRATION_STEPS = [...PROFILE_STEPS, 'identity'] as const;

export type ProfileStep = (typeof PROFILE_STEPS)[number];
export type RegistrationStep = (typeof REGISTRATION_STEPS)[number];

export const STEP_FIELD_NAMES = {
  skills: ['categoryIds'],
  city: ['cityId'],
  districts: ['baseDistrictId', 'position', 'districts'],
  about: ['displayName', 'description'],
  photo: ['photoKey'],
  contact: ['contactPhone'],
  identity: ['identityFileKey'],
} as const satisfies Record<RegistrationStep, (keyof ProviderRegistration)[]>;

/** Returns the first of `steps` that has an invalid field in `values`. */
export function findInvalidStep<Step extends RegistrationStep>(
  steps: readonly Step[],
  values: Partial<ProviderRegistration>,
): Step | undefined {
  const {shape} = providerRegistrationSchema;
  return steps.find(step =>
    STEP_FIELD_NAMES[step].some(name => !shape[name].safeParse(values[name]).success),
  );
}
