import type {EpochMs} from '../time/durations';

export interface ContactEvent {
  id: string;
  /** Null for a guest's call, until an account claims it. */
  customerId: string | null;
  providerId: string;
  at: EpochMs;
}

/** Call counts that only the provider can read. The document id is the provider's id. */
export interface CallStatistics {
  /** Distinct callers, keyed by `getTehranDayKey`. */
  callerCountsByDay: Record<string, number>;
}
