import type {Language} from '../language';
import {localizeDigits} from '../text/formatting';
import type {EpochMs} from './durations';
import {convertToJalaliDate, convertToTehranTime, type CalendarDate} from './tehranTime';

// Intl is not used, because its calendars and digits differ between Android and iOS.
const MONTH_NAMES: Record<Language, string[]> = {
  fa: 'فروردین اردیبهشت خرداد تیر مرداد شهریور مهر آبان آذر دی بهمن اسفند'.split(' '),
  en: 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(' '),
};

const WEEKDAY_NAMES: Record<Language, string[]> = {
  fa: 'شنبه یکشنبه دوشنبه سه‌شنبه چهارشنبه پنجشنبه جمعه'.split(' '),
  en: 'Saturday Sunday Monday Tuesday Wednesday Thursday Friday'.split(' '),
};

/** Returns the date in Tehran: Jalali for Persian, Gregorian for English. */
export function getCalendarDate(instant: EpochMs, language: Language): CalendarDate {
  return language === 'fa' ? convertToJalaliDate(new Date(instant)) : convertToTehranTime(instant);
}

export function getMonthName(month: number, language: Language): string {
  return MONTH_NAMES[language][month - 1];
}

export function getWeekdayName(weekdayIndex: number, language: Language): string {
  return WEEKDAY_NAMES[language][weekdayIndex];
}

/** Formats as "10 Jan" or «۲۰ دی». */
export function formatDate(instant: EpochMs, language: Language): string {
  const {month, day} = getCalendarDate(instant, language);
  return localizeDigits(`${day} ${getMonthName(month, language)}`, language);
}

/** Formats as "10 Jan 2027" or «۲۰ دی ۱۴۰۵». */
export function formatDateWithYear(instant: EpochMs, language: Language): string {
  const {year} = getCalendarDate(instant, language);
  return localizeDigits(`${formatDate(instant, language)} ${year}`, language);
}

/** Formats on the 24-hour clock, as "9:05". */
export function formatMinuteOfDay(minuteOfDay: number, language: Language): string {
  const minutes = String(minuteOfDay % 60).padStart(2, '0');
  return localizeDigits(`${Math.floor(minuteOfDay / 60)}:${minutes}`, language);
}

export function formatTime(instant: EpochMs, language: Language): string {
  return formatMinuteOfDay(convertToTehranTime(instant).minuteOfDay, language);
}
