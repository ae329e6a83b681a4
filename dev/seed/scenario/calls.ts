import {HOUR_MS, getTehranDayStart, type EpochMs} from '@havali/domain';

/** Index 0 is today, and each following entry is one day earlier. */
const DAILY_CALL_COUNTS = [
  4, 1, 2, 3, 1, 2, 1, 2, 0, 1, 3, 1, 0, 2, 1, 1, 2, 0, 3, 1, 1, 2, 0, 1, 2, 1, 0, 2, 1, 1,
];
const FIRST_CALL_HOUR = 9;

/** Returns the times of the calls to the provider test login, none of them after `now`. */
export function listScenarioCallTimes(now: EpochMs): EpochMs[] {
  return DAILY_CALL_COUNTS.flatMap((callCount, dayIndex) =>
    Array.from({length: callCount}, (_, callIndex) =>
      Math.min(
        now,
        getTehranDayStart(now, -dayIndex) + (FIRST_CALL_HOUR + 2 * callIndex) * HOUR_MS,
      ),
    ),
  );
}
