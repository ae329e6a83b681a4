import type {ErrorCode} from '../errors';
import {DAY_MS, HOUR_MS, MINUTE_MS, type EpochMs} from '../time/durations';
import {getDayOffset, getTehranDayStart} from '../time/tehranTime';
import {MAX_SCHEDULE_AHEAD_DAY_COUNT, type FollowUp} from './models';

/** A Confirmed follow-up becomes Missed this long after `scheduledAt`. */
export const MISSED_DELAY_MS = 24 * HOUR_MS;

export type ScheduleErrorCode = Extract<ErrorCode, 'timeInPast' | 'timeTooFarAhead'>;

export function getLatestScheduleTime(now: EpochMs): EpochMs {
  return now + MAX_SCHEDULE_AHEAD_DAY_COUNT * DAY_MS;
}

/** Returns 10:00 in Tehran on the day that contains `instant`. */
export function getDefaultVisitTime(instant: EpochMs): EpochMs {
  return getTehranDayStart(instant) + 10 * HOUR_MS;
}

export function findScheduleError(scheduledAt: EpochMs, now: EpochMs): ScheduleErrorCode | null {
  if (scheduledAt <= now) {
    return 'timeInPast';
  }
  return scheduledAt > getLatestScheduleTime(now) ? 'timeTooFarAhead' : null;
}

export function getReminderTime(schedule: Pick<FollowUp, 'scheduledAt' | 'leadMinutes'>): EpochMs {
  return schedule.scheduledAt - schedule.leadMinutes * MINUTE_MS;
}

export function isDaySchedulable(instant: EpochMs, now: EpochMs): boolean {
  const dayOffset = getDayOffset(instant, now);
  return dayOffset >= 0 && dayOffset <= MAX_SCHEDULE_AHEAD_DAY_COUNT;
}
