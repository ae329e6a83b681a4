import {
  HOUR_MS,
  MINUTE_MS,
  getObsoleteTime,
  getTehranDayStart,
  isReminderKind,
  type EpochMs,
  type StoredNotification,
} from '@havali/domain';

const REMINDER_DELAY_MS = 2 * MINUTE_MS;
const DEFAULT_DELAY_MS = 5 * MINUTE_MS;

/** Two runs of the scheduled task. */
const MIN_SEND_WINDOW_MS = 2 * MINUTE_MS;

const DAYTIME_START_MS = 8 * HOUR_MS;
const DAYTIME_END_MS = 21 * HOUR_MS;

const BACKOFF_RATIO = 0.1;
// Below the interval of the scheduled task, so that its next run retries.
const MIN_BACKOFF_MS = MINUTE_MS / 2;
const MAX_BACKOFF_MS = HOUR_MS;

/** Each repeat may be a duplicate. The last one is late, so that it follows an outage. */
const TIMEOUT_REPEAT_DELAYS_MS = [2 * MINUTE_MS, 90 * MINUTE_MS];

/** Returns `time` if it is daytime in Tehran, otherwise the start of the next daytime. */
export function postponeToDaytime(time: EpochMs): EpochMs {
  const dayStart = getTehranDayStart(time);
  return time < dayStart + DAYTIME_END_MS
    ? Math.max(time, dayStart + DAYTIME_START_MS)
    : getTehranDayStart(time, 1) + DAYTIME_START_MS;
}

/** Returns null for a notification that has no SMS. */
export function findFirstSmsTime(notification: StoredNotification): EpochMs | null {
  const {kind, createdAt} = notification;
  if (kind === 'reviewReceived' || kind === 'reviewEdited') {
    return null;
  }
  if (isReminderKind(kind)) {
    return createdAt + REMINDER_DELAY_MS;
  }
  // A request or proposal for the next few minutes would be obsolete after DEFAULT_DELAY_MS.
  const latestTime = Math.max(getObsoleteTime(notification) - MIN_SEND_WINDOW_MS, createdAt);
  return Math.min(createdAt + DEFAULT_DELAY_MS, latestTime);
}

/** The delay is a fraction of the notification's age, so it grows exponentially. */
export function getRetryTime(createdAt: EpochMs, now: EpochMs): EpochMs {
  const backoffMs = Math.round((now - createdAt) * BACKOFF_RATIO);
  return now + Math.min(Math.max(backoffMs, MIN_BACKOFF_MS), MAX_BACKOFF_MS);
}

/** Returns when to repeat an attempt whose outcome is unknown; Infinity after the last repeat. */
export function getRepeatTime(attemptIndex: number, now: EpochMs): EpochMs {
  return now + (TIMEOUT_REPEAT_DELAYS_MS[attemptIndex] ?? Infinity);
}
