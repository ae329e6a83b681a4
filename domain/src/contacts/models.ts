import type {EpochMs} from '../time/durations';

export const CLAIMED_CONTACT_EVENT_COUNT = {min: 1, max: 100};

export interface ContactEvent {
  id: string;
  /** Null for a guest's call, until an account claims it. */
  customerId: string | null;
  providerId: string;
  at: EpochMs;
  /** Present on a guest's call until it is claimed; distinguishes it from a deleted account's call. */
  isClaimable?: true;
}

/** Call counts that only the provider can read. The document id is the provider's id. */
export interface CallStatistics {
  /** Distinct callers, keyed by `getTehranDayKey`. */
  callerCountsByDay: Record<string, number>;
  /** A Firestore TTL policy deletes the document after this time, when its last day has expired. */
  expiresAt?: Date;
}
