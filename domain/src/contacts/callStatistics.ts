import type {EpochMs} from '../time/durations';
import {getTehranDayKey, getTehranDayStart} from '../time/tehranTime';
import type {CallStatistics} from './models';

export const CALL_STATISTICS_DAY_COUNT = 30;
const CALL_CHART_DAY_COUNT = 7;

export interface DailyCallerCount {
  /** Midnight in Tehran. */
  dayStart: EpochMs;
  callerCount: number;
}

export interface CallSummary {
  /** The sum over the last CALL_STATISTICS_DAY_COUNT days, today included. */
  totalCount: number;
  /** The last CALL_CHART_DAY_COUNT days, ending with today. */
  recentDays: DailyCallerCount[];
}

/** Returns the key of the oldest day that the statistics include at `now`. */
export function getFirstStatisticsDayKey(now: EpochMs): string {
  return getTehranDayKey(getTehranDayStart(now, 1 - CALL_STATISTICS_DAY_COUNT));
}

/** Returns when the day that contains `instant` leaves the statistics. */
export function getStatisticsExpiryTime(instant: EpochMs): EpochMs {
  return getTehranDayStart(instant, CALL_STATISTICS_DAY_COUNT);
}

/** `statistics` is null for a provider without a recent call. */
export function summarizeCallStatistics(
  statistics: CallStatistics | null,
  now: EpochMs,
): CallSummary {
  const days = Array.from({length: CALL_STATISTICS_DAY_COUNT}, (_, index) => {
    const dayStart = getTehranDayStart(now, index + 1 - CALL_STATISTICS_DAY_COUNT);
    return {dayStart, callerCount: statistics?.callerCountsByDay[getTehranDayKey(dayStart)] ?? 0};
  });
  return {
    totalCount: days.reduce((sum, day) => sum + day.callerCount, 0),
    recentDays: days.slice(-CALL_CHART_DAY_COUNT),
  };
}
