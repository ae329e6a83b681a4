import {
  getCalendarDate,
  getMonthName,
  localizeDigits,
  type Language,
  type StartingPrice,
} from '@havali/domain';

/** Formats as "Dec 2026" or «آذر ۱۴۰۵». */
export function describePriceMonth({statedAt}: StartingPrice, language: Language): string {
  const {year, month} = getCalendarDate(statedAt, language);
  return localizeDigits(`${getMonthName(month, language)} ${year}`, language);
}
