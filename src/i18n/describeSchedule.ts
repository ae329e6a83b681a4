import {
  convertToTehranTime,
  formatDate,
  formatTime,
  getCalendarDate,
  getDayOffset,
  getMonthName,
  getWeekdayName,
  localizeDigits,
  type EpochMs,
  type Language,
} from '@havali/domain';
import type {TFunction} from 'i18next';
import {describeDay} from './describeTime';

export function describeWeekday(language: Language, instant: EpochMs): string {
  return getWeekdayName(convertToTehranTime(instant).weekdayIndex, language);
}

/** Returns "Jan 2027" or «دی ۱۴۰۵». */
export function describeMonth(language: Language, instant: EpochMs): string {
  const {year, month} = getCalendarDate(instant, language);
  return localizeDigits(`${getMonthName(month, language)} ${year}`, language);
}

/** Returns "Sunday 10 Jan". */
export function describeFullDate(language: Language, instant: EpochMs): string {
  return `${describeWeekday(language, instant)} ${formatDate(instant, language)}`;
}

/** Returns "Sunday 10 Jan at 10:00", which stays true whenever it is read. */
export function describeFullTime(t: TFunction, language: Language, instant: EpochMs): string {
  return t('followUps.dayAndTime', {
    day: describeFullDate(language, instant),
    time: formatTime(instant, language),
  });
}

/** Returns "Tomorrow at 10:00" or "Sunday at 10:00", for use beside the date. A past year is named. */
export function describeShortTime(
  t: TFunction,
  language: Language,
  instant: EpochMs,
  now: EpochMs,
): string {
  const isAdjacentDay = Math.abs(getDayOffset(instant, now)) <= 1;
  const isPastYear = getCalendarDate(instant, language).year < getCalendarDate(now, language).year;
  return t('followUps.dayAndTime', {
    day:
      isAdjacentDay || isPastYear
        ? describeDay(t, language, instant, now)
        : describeWeekday(language, instant),
    time: formatTime(instant, language),
  });
}
