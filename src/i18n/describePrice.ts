import {
  formatAmount,
  getCalendarDate,
  getMonthName,
  localizeDigits,
  type Language,
  type StartingPrice,
} from '@havali/domain';
import type {TFunction} from 'i18next';

/** Formats as "300,000 toman" or «۳۰۰ هزار تومان». */
export function describeAmount(t: TFunction, amountToman: number, language: Language): string {
  return t('prices.toman', {amount: formatAmount(amountToman, language)});
}

/** Formats as "Dec 2026" or «آذر ۱۴۰۵». */
export function describePriceMonth({statedAt}: StartingPrice, language: Language): string {
  const {year, month} = getCalendarDate(statedAt, language);
  return localizeDigits(`${getMonthName(month, language)} ${year}`, language);
}
