import {
  OPTIONAL_PROFILE_DEFAULTS,
  type LicenseSummary,
  type LicenseType,
  type ProviderProfile,
} from '../providers/models';

export type Format1Provider = Omit<
  ProviderProfile,
  | 'doneFollowUpCount'
  | 'licenses'
  | 'portfolioCount'
  | 'version'
  | keyof typeof OPTIONAL_PROFILE_DEFAULTS
> & {
  doneJobCount?: number;
  licenses: Omit<LicenseSummary, 'type'>[];
};

/** Converts a license or its summary. A converted one is unchanged. */
export function convertFormat1License<Stored>(license: Stored): Stored & {type: LicenseType} {
  return {type: 'other', ...license};
}

/** Converts a provider document in Firestore or in a phone's cache. A converted one is unchanged. */
export function convertFormat1Provider({
  doneJobCount = 0,
  ...provider
}: Format1Provider): ProviderProfile {
  return {
    ...OPTIONAL_PROFILE_DEFAULTS,
    doneFollowUpCount: doneJobCount,
    portfolioCount: 0,
    version: 1,
    ...provider,
    licenses: provider.licenses.map(convertFormat1License),
  };
}
