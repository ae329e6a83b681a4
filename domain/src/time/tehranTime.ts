import {toJalaali} from 'jalaali-js';
// Bundled zone data is used because outdated phones still apply Iran's abolished daylight saving time.
import moment from 'moment-timezone/builds/moment-timezone-with-data-10-year-range';
import {DAY_MS, type EpochMs} from './durations';

export const TEHRAN_TIME_ZONE = 'Asia/Tehran';

/** `month` is 1–12. */
export interface CalendarDate {
  year: number;
  month: number;
  day: number;
}

/** A Gregorian date and wall-clock time in Tehran. */
export interface TehranTime extends CalendarDate {
  /** 0 is Saturday and 6 is Friday. */
  weekdayIndex: number;
  /** Minutes since midnight, 0–1439. */
  minuteOfDay: number;
}

export function convertToTehranTime(instant: EpochMs): TehranTime {
  const time = moment.tz(instant, TEHRAN_TIME_ZONE);
  return {
    year: time.year(),
    month: time.month() + 1,
    day: time.date(),
    weekdayIndex: (time.day() + 1) % 7,
    minuteOfDay: time.hour() * 60 + time.minute(),
  };
}

export function convertToJalaliDate(instant: Date): CalendarDate {
  const {year, month, day} = convertToTehranTime(instant.getTime());
  const {jy, jm, jd} = toJalaali(year, month, day);
  return {year: jy, month: jm, day: jd};
}

/** Returns Tehran's midnight at the start of the day that is `dayOffset` days after `instant`. */
export function getTehranDayStart(instant: EpochMs, dayOffset = 0): EpochMs {
  return moment.tz(instant, TEHRAN_TIME_ZONE).add(dayOffset, 'days').startOf('day').valueOf();
}

/** Returns the Gregorian date in Tehran as YYYY-MM-DD. */
export function getTehranDayKey(instant: EpochMs): string {
  return moment.tz(instant, TEHRAN_TIME_ZONE).format('YYYY-MM-DD');
}

/** Returns the number of calendar days in Tehran from `now` to `instant`; tomorrow is 1. */
export function getDayOffset(instant: EpochMs, now: EpochMs): number {
  return Math.round((getTehranDayStart(instant) - getTehranDayStart(now)) / DAY_MS);
}
