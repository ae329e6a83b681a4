import type {EpochMs} from '../time/durations';
import type {StartingPrice} from './prices';

export const PROVIDER_SKILL_COUNT = {min: 1, max: 5};
// The maximum allows a whole city except one district, also where districts have no zones.
export const SERVICE_AREA_COUNT = {min: 1, max: 100};
export const PROVIDER_DESCRIPTION_LENGTH = {min: 30, max: 2000};
export const PORTFOLIO_CAPTION_LENGTH = {min: 0, max: 200};
export const LICENSE_TITLE_LENGTH = {min: 3, max: 80};
export const MAX_PORTFOLIO_ITEM_COUNT = 30;
export const MAX_LICENSE_COUNT = 10;
export const EXPERIENCE_YEAR_COUNT = {min: 1, max: 70};
export const WARRANTY_MONTH_COUNTS = [1, 3, 6, 12, 24] as const;

/** Listing rows store the index of a license type or gender: append a new one, and never reorder. */
export const LICENSE_TYPES = ['trade', 'vocational', 'criminalRecord', 'other'] as const;
export const PROVIDER_GENDERS = ['female', 'male'] as const;

export type LicenseType = (typeof LICENSE_TYPES)[number];
export type ProviderGender = (typeof PROVIDER_GENDERS)[number];
export type ProviderStatus = 'PendingVerification' | 'Verified' | 'Rejected' | 'Suspended';
export type ApprovalStatus = 'Pending' | 'Approved' | 'Rejected';

/** Minutes since midnight in Tehran. A `closesAt` below `opensAt` falls on the next day. */
export interface DailyHours {
  opensAt: number;
  closesAt: number;
}

/** Seven entries, from Saturday to Friday; null is a closed day. */
export type WorkingHours = (DailyHours | null)[];

/** Counts of non-hidden reviews; index 0 is one star. */
export type RatingCounts = [number, number, number, number, number];

/** The public part of a license that is not Rejected. */
export interface LicenseSummary {
  id: string;
  type: LicenseType;
  title: string;
  status: Exclude<ApprovalStatus, 'Rejected'>;
}

/** Optional statements by the provider, which nobody verifies. */
export interface StatedDetails {
  /** At most one per skill in `categoryIds`. */
  prices: StartingPrice[];
  experienceYearCount: number | null;
  warrantyMonthCount: number | null;
  gender: ProviderGender | null;
}

/** Public while `status` is Verified; otherwise only its owner can read it. */
export interface ProviderProfile extends StatedDetails {
  id: string;
  userId: string;
  cityId: string;
  /** Skill ids; the first is the primary skill. */
  categoryIds: string[];
  /** The distinct `parentId` values of `categoryIds`. */
  groupIds: string[];
  baseDistrictId: string;
  /** Service area ids: districts, zones or the whole city. */
  districts: string[];
  displayName: string;
  description: string;
  photoKey: string;
  contactPhone: string;
  lat: number | null;
  lng: number | null;
  status: ProviderStatus;
  /** The admin's reason while Rejected or Suspended. */
  statusReason: string | null;
  licenses: LicenseSummary[];
  workingHours: WorkingHours | null;
  isAway: boolean;
  /** Counts as open during NIGHT_CALL_HOURS. */
  acceptsNightCalls: boolean;
  ratingAvg: number;
  reviewCount: number;
  ratingCounts: RatingCounts;
  doneFollowUpCount: number;
  portfolioCount: number;
  /** The image keys of the first PREVIEW_PHOTO_COUNT portfolio items. */
  previewImageKeys: string[];
  /** Starts at 1 and increases with every change to the provider's reviews or portfolio. */
  version: number;
  createdAt: EpochMs;
}

/** The values of the optional fields that registration does not ask for. */
export const OPTIONAL_PROFILE_DEFAULTS = {
  prices: [],
  experienceYearCount: null,
  warrantyMonthCount: null,
  gender: null,
  acceptsNightCalls: false,
  previewImageKeys: [],
} satisfies Partial<ProviderProfile>;

export interface IdentityDocument {
  id: string;
  providerId: string;
  userId: string;
  fileKey: string;
  status: ApprovalStatus;
  rejectReason: string | null;
  createdAt: EpochMs;
}

export interface License extends IdentityDocument {
  type: LicenseType;
  title: string;
}

export interface PortfolioItem {
  id: string;
  providerId: string;
  imageKey: string;
  caption: string;
  order: number;
}

/** The fields that an admin compares with the identity document. */
export const REVIEWED_FIELD_NAMES = ['displayName', 'photoKey', 'contactPhone'] as const;

export type ReviewedFields = Pick<ProviderProfile, (typeof REVIEWED_FIELD_NAMES)[number]>;

/** An edit of reviewed fields that awaits approval. The document id is the provider's id. */
export interface ProfileChange {
  providerId: string;
  userId: string;
  fields: Partial<ReviewedFields>;
  status: Exclude<ApprovalStatus, 'Approved'>;
  rejectReason: string | null;
  createdAt: EpochMs;
}

/** Suspended counts, because reinstatement restores the badge without a new identity check. */
export function requiresChangeApproval(status: ProviderStatus): boolean {
  return status === 'Verified' || status === 'Suspended';
}

export function pickReviewedFields({
  displayName,
  photoKey,
  contactPhone,
}: ReviewedFields): ReviewedFields {
  return {displayName, photoKey, contactPhone};
}
