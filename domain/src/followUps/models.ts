import type {EpochMs} from '../time/durations';

export const FOLLOW_UP_TITLE_LENGTH = {min: 3, max: 80};
export const FOLLOW_UP_NOTE_LENGTH = {min: 0, max: 500};
export const MAX_SCHEDULE_AHEAD_DAY_COUNT = 90;
/** A customer's Pending follow-ups whose time is ahead. */
export const MAX_OPEN_REQUEST_COUNT = 10;
export const MAX_OPEN_REQUEST_COUNT_PER_PROVIDER = 3;
export const LEAD_MINUTES_OPTIONS = [60, 180, 1440] as const;

export type LeadMinutes = (typeof LEAD_MINUTES_OPTIONS)[number];
export type FollowUpState = 'Pending' | 'Confirmed' | 'Declined' | 'Cancelled' | 'Done' | 'Missed';
export type FollowUpRole = 'customer' | 'provider';

export const FOLLOW_UP_ROLES: readonly FollowUpRole[] = ['customer', 'provider'];
export const OPEN_FOLLOW_UP_STATES: readonly FollowUpState[] = ['Pending', 'Confirmed'];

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
  createdAt: EpochMs;
  updatedAt: EpochMs;
}
