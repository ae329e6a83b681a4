import type {Coordinates} from '../geo/distance';
import type {EpochMs} from '../time/durations';

export const FOLLOW_UP_TITLE_LENGTH = {min: 3, max: 80};
export const FOLLOW_UP_NOTE_LENGTH = {min: 0, max: 500};
export const MAX_SCHEDULE_AHEAD_DAY_COUNT = 90;
/** A customer's unanswered requests whose time is ahead. */
export const MAX_OPEN_REQUEST_COUNT = 10;
export const MAX_OPEN_REQUEST_COUNT_PER_PROVIDER = 3;
export const FIRST_REVISION = 1;
export const LEAD_MINUTES_OPTIONS = [60, 180, 1440] as const;
export const ADDRESS_TEXT_LENGTH = {min: 0, max: 200};
export const SERIES_INTERVAL_DAY_COUNTS = [7, 14] as const;
export const SERIES_VISIT_COUNT = {min: 2, max: 12};

/** The preset reasons for declining and cancelling, by the role that can give them. */
export const CLOSURE_REASONS = {
  customer: ['noLongerNeeded', 'timeUnsuitable', 'foundAnother', 'priceNotAgreed'],
  provider: ['fullyBooked', 'outsideArea', 'outsideSkills', 'priceNotAgreed', 'emergency'],
} as const;

export type LeadMinutes = (typeof LEAD_MINUTES_OPTIONS)[number];
export type FollowUpState = 'Pending' | 'Confirmed' | 'Declined' | 'Cancelled' | 'Done' | 'Missed';
export type FollowUpRole = 'customer' | 'provider';

export const FOLLOW_UP_ROLES: readonly FollowUpRole[] = ['customer', 'provider'];
export const OPEN_FOLLOW_UP_STATES: readonly FollowUpState[] = ['Pending', 'Confirmed'];

export type ClosureReason = (typeof CLOSURE_REASONS)[FollowUpRole][number];

/** `system` is an admin's action or the reminder time. */
export type FollowUpActor = FollowUpRole | 'system';

/** Who declined or cancelled a follow-up, and why. */
export interface FollowUpClosure {
  actor: FollowUpActor;
  reason: ClosureReason | null;
  isSeriesEnd: boolean;
}

export interface FollowUpSeries {
  /** The id of the first visit. */
  id: string;
  intervalDayCount: (typeof SERIES_INTERVAL_DAY_COUNTS)[number];
  visitCount: number;
  /** Starts at 1. */
  visitNumber: number;
  /**
   * When the server creates the next visit: this visit's regular time, which moving the visit does
   * not change. Null before the confirmation, once the next visit exists, and when none follows.
   */
  nextVisitDueAt: EpochMs | null;
}

/** A separate document with the follow-up's id, because rules cannot hide a field. */
export interface FollowUpAddress {
  id: string;
  customerId: string;
  providerId: string;
  /** The provider's user id while the follow-up is Confirmed. */
  readerId: string | null;
  text: string;
  position: Coordinates | null;
}

/** Holds a copy of each party's contact details, because neither can read the other's user document. */
export interface FollowUp {
  id: string;
  customerId: string;
  customerName: string;
  customerPhone: string;
  providerId: string;
  providerUserId: string;
  providerName: string;
  providerPhone: string;
  providerPhotoKey: string;
  title: string;
  note: string;
  scheduledAt: EpochMs;
  leadMinutes: LeadMinutes;
  state: FollowUpState;
  /** Starts at 1 and increases with each edit by the customer. */
  revision: number;
  /** True from the rescheduling of a Confirmed item until the provider acknowledges it. */
  isTimeChanged: boolean;
  /** Derived. Selects the Upcoming or Past tab, so that neither query depends on a phone's clock. */
  isUpcoming: boolean;
  /** Derived. The time of the reminder or nudge that the server has yet to send, if there is one. */
  reminderDueAt: EpochMs | null;
  /** The skill or group that the customer was looking for. */
  categoryId?: string;
  district?: {cityId: string; id: string} | null;
  /** Whether a `FollowUpAddress` exists. */
  hasAddress?: boolean;
  amountToman?: number | null;
  series?: FollowUpSeries;
  /** Read it with `findOpenProposal`. */
  proposedTime?: EpochMs;
  closure?: FollowUpClosure;
  createdAt: EpochMs;
  updatedAt: EpochMs;
}
