import type {Language} from '../language';
import type {LicenseType, RatingCounts, ReviewedFields} from '../providers/models';
import type {EpochMs} from '../time/durations';

export const DECISION_REASON_LENGTH = {min: 3, max: 300};
export const CATALOG_NAME_LENGTH = {min: 1, max: 60};
export const CITY_DISTRICT_COUNT = {min: 1, max: 1000};
export const PROVIDER_QUERY_LENGTH = {min: 2, max: 60};

export const DOCUMENT_KINDS = ['identity', 'license'] as const;

/**
 * A `fingerprint` identifies the reviewed fields as listed. A decision must repeat it, and is
 * refused with `staleRevision` if the provider has edited them since.
 */
export type ApprovalDetails =
  | {kind: 'identity'; fingerprint: string}
  | {kind: 'license'; fingerprint: string; type: LicenseType; title: string}
  | {
      kind: 'profileChange';
      fingerprint: string;
      fields: Partial<ReviewedFields>;
      /** The approved document, against which the admin checks the new values. */
      identityDocumentId: string | null;
    };

/** What remains of the deleted provider profiles of one sign-in number. */
export interface ProviderHistory {
  /** The admin's reason, if a profile was Suspended when it was deleted. */
  suspensionReason: string | null;
  reportCount: number;
  ratingCounts: RatingCounts;
  deletedAt: EpochMs;
}

export type PendingApproval = ApprovalDetails & {
  /** The `id` parameter of the matching decision. */
  id: string;
  providerId: string;
  /** The provider's live values. */
  provider: ReviewedFields;
  /** The language in which the provider reads a rejection. */
  language: Language;
  history: ProviderHistory | null;
  createdAt: EpochMs;
};

export interface Demand {
  /** Most requested first. */
  cities: {name: string; userCount: number}[];
  /** The skills that were called, fewest providers per call first. */
  skills: {cityId: string; categoryId: string; providerCount: number; callCount: number}[];
}
