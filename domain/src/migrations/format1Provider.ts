import type {ProviderProfile} from '../providers/models';

export type Format1Provider = Omit<
  ProviderProfile,
  'doneFollowUpCount' | 'portfolioCount' | 'version'
> & {
  doneJobCount?: number;
};

/** Converts a provider document in Firestore or in a phone's cache. A converted one is unchanged. */
export function convertFormat1Provider({
  doneJobCount = 0,
  ...provider
}: Format1Provider): ProviderProfile {
  return {doneFollowUpCount: doneJobCount, portfolioCount: 0, version: 1, ...provider};
}
