import type {Language} from '../language';
import type {EpochMs} from '../time/durations';
import {getCalendarDate} from '../time/formatting';
import {convertToTehranTime, getTehranDayStart} from '../time/tehranTime';

const WEEK_LENGTH = 7;
const MAX_MONTH_LENGTH = 31;
// The most that a month can span, so that the grid has one height.
const WEEK_COUNT = 6;

export interface MonthGrid {
  monthStart: EpochMs;
  nextMonthStart: EpochMs;
  /** Rows from Saturday to Friday. A cell is Tehran's midnight, or null outside the month. */
  weeks: (EpochMs | null)[][];
}

function getMonthStart(instant: EpochMs, language: Language): EpochMs {
  return getTehranDayStart(instant, 1 - getCalendarDate(instant, language).day);
}

/** Returns the month that contains `instant`: Jalali for Persian, Gregorian for English. */
export function createMonthGrid(instant: EpochMs, language: Language): MonthGrid {
  const monthStart = getMonthStart(instant, language);
  const nextMonthStart = getMonthStart(getTehranDayStart(monthStart, MAX_MONTH_LENGTH), language);
  const leadingCellCount = convertToTehranTime(monthStart).weekdayIndex;
  const weeks = Array.from({length: WEEK_COUNT}, (_week, weekIndex) =>
    Array.from({length: WEEK_LENGTH}, (_day, weekdayIndex) => {
      const dayOffset = weekIndex * WEEK_LENGTH + weekdayIndex - leadingCellCount;
      const dayStart = getTehranDayStart(monthStart, dayOffset);
      return dayStart >= monthStart && dayStart < nextMonthStart ? dayStart : null;
    }),
  );
  return {monthStart, nextMonthStart, weeks};
}
