import type {Language} from '../language';
import {convertToPersianDigits} from './digits';
import {isolateDigitGroups} from './direction';
import {groupPhoneDigits} from './phoneNumber';

export function localizeDigits(text: string, language: Language): string {
  return language === 'fa' ? convertToPersianDigits(text) : text;
}

export function formatNumber(value: number, language: Language, fractionDigitCount = 0): string {
  const text = value.toFixed(fractionDigitCount);
  return language === 'fa' ? convertToPersianDigits(text).replace('.', '٫') : text;
}

/** For display only: the isolate keeps the groups in left-to-right order inside Persian text. */
export function formatPhoneNumber(phone: string, language: Language): string {
  return isolateDigitGroups(localizeDigits(groupPhoneDigits(phone), language));
}
