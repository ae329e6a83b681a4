import {
  MINUTE_MS,
  convertToTehranTime,
  formatDate,
  formatTime,
  getCalendarDate,
  getDayOffset,
  getMonthName,
  getWeekdayName,
  localizeDigits,
  type AgendaItem,
  type EpochMs,
  type FollowUpSeries,
  type Language,
} from '@havali/domain';
import type {TFunction} from 'i18next';
import {describeDay} from './describeTime';
import {joinTexts} from './joinTexts';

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

/** Returns "Sunday 10 Jan at 10:00", which does not depend on the current time. */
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

/** Returns "Tomorrow at 10:00" or "18 Jan at 10:00". */
export function describeDayAndTime(
  t: TFunction,
  language: Language,
  instant: EpochMs,
  now: EpochMs,
): string {
  return t('followUps.dayAndTime', {
    day: describeDay(t, language, instant, now),
    time: formatTime(instant, language),
  });
}

/** Returns whether the phone's own clock shows `instant` as another time of day than Tehran's. */
export function isPhoneInOtherZone(instant: EpochMs): boolean {
  const date = new Date(instant);
  return date.getHours() * 60 + date.getMinutes() !== convertToTehranTime(instant).minuteOfDay;
}

/** Returns "Tomorrow, Sunday 10 Jan", or "Tuesday 12 Jan" for a day that has no such name. */
export function describeAgendaDay(
  t: TFunction,
  language: Language,
  instant: EpochMs,
  now: EpochMs,
): string {
  const day = describeDay(t, language, instant, now);
  return Math.abs(getDayOffset(instant, now)) <= 1
    ? joinTexts(t, [day, describeFullDate(language, instant)])
    : `${describeWeekday(language, instant)} ${day}`;
}

/** Returns "in 45 minutes" for a time today, and otherwise its day. */
export function describeTimeUntil(
  t: TFunction,
  language: Language,
  instant: EpochMs,
  now: EpochMs,
): string {
  const minuteCount = Math.ceil((instant - now) / MINUTE_MS);
  if (minuteCount <= 0) {
    return t('agenda.now');
  }
  if (minuteCount < 60) {
    return t('agenda.timeUntil', {duration: t('common.minuteCount', {count: minuteCount})});
  }
  return getDayOffset(instant, now) === 0
    ? t('agenda.timeUntil', {
        duration: t('common.hourCount', {count: Math.floor(minuteCount / 60)}),
      })
    : describeAgendaDay(t, language, instant, now);
}

export function describeConflict(
  t: TFunction,
  scheduledAt: EpochMs,
  conflictingItem: AgendaItem,
): string {
  const gapMinutes = Math.round((conflictingItem.scheduledAt - scheduledAt) / MINUTE_MS);
  if (gapMinutes === 0) {
    return t('agenda.conflicts.sameTime');
  }
  const duration = t('common.minuteCount', {count: Math.abs(gapMinutes)});
  return t(gapMinutes < 0 ? 'agenda.conflicts.before' : 'agenda.conflicts.after', {duration});
}

/** Returns "Every week, visit 2 of 12". */
export function describeSeries(
  t: TFunction,
  {intervalDayCount, visitNumber, visitCount}: FollowUpSeries,
): string {
  return joinTexts(t, [
    t(`followUps.intervals.days${intervalDayCount}`),
    t('followUps.visitNumber', {visitNumber, visitCount}),
  ]);
}
