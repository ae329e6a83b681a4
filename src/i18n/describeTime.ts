import {
  DAY_MS,
  END_OF_DAY_MINUTE,
  HOUR_MS,
  MINUTE_MS,
  formatDate,
  formatDateWithYear,
  formatMinuteOfDay,
  getCalendarDate,
  getDayOffset,
  type DailyHours,
  type EpochMs,
  type Language,
} from '@havali/domain';
import type {TFunction} from 'i18next';

/** Describes a past duration, such as "5 minutes ago". */
export function describeAge(t: TFunction, ageMs: number): string {
  if (ageMs < MINUTE_MS) {
    return t('common.justNow');
  }
  if (ageMs < HOUR_MS) {
    return t('common.ago', {
      duration: t('common.minuteCount', {count: Math.floor(ageMs / MINUTE_MS)}),
    });
  }
  if (ageMs < DAY_MS) {
    return t('common.ago', {duration: t('common.hourCount', {count: Math.floor(ageMs / HOUR_MS)})});
  }
  return t('common.ago', {duration: t('common.dayCount', {count: Math.floor(ageMs / DAY_MS)})});
}

/** Returns "Yesterday", "Today", "Tomorrow" or the date, with the year if it is not the current one. */
export function describeDay(
  t: TFunction,
  language: Language,
  instant: EpochMs,
  now: EpochMs,
): string {
  switch (getDayOffset(instant, now)) {
    case -1:
      return t('common.yesterday');
    case 0:
      return t('common.today');
    case 1:
      return t('common.tomorrow');
    default:
      return getCalendarDate(instant, language).year === getCalendarDate(now, language).year
        ? formatDate(instant, language)
        : formatDateWithYear(instant, language);
  }
}

export function describeDailyHours(
  t: TFunction,
  language: Language,
  hours: DailyHours | null,
): string {
  if (!hours) {
    return t('availability.closedAllDay');
  }
  if (hours.closesAt - hours.opensAt === END_OF_DAY_MINUTE) {
    return t('availability.openAllDay');
  }
  return t('availability.timeRange', {
    opensAt: formatMinuteOfDay(hours.opensAt, language),
    closesAt: formatMinuteOfDay(hours.closesAt, language),
  });
}
