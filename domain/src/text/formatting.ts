import type {Language} from '../language';
import {convertToPersianDigits} from './digits';
import {groupPhoneDigits} from './phoneNumber';

const LEFT_TO_RIGHT_ISOLATE = '\u2066';
const POP_DIRECTIONAL_ISOLATE = '\u2069';
const NO_BREAK_SPACE = '\u00a0';

export function localizeDigits(text: string, language: Language): string {
  return language === 'fa' ? convertToPersianDigits(text) : text;
}

export function formatNumber(value: number, language: Language, fractionDigitCount = 0): string {
  const text = value.toFixed(fractionDigitCount);
  return language === 'fa' ? convertToPersianDigits(text).replace('.', '٫') : text;
}

/** For display only: the isolate keeps the groups in left-to-right order inside Persian text. */
export function formatPhoneNumber(phone: string, language: Language): string {
  const groups = localizeDigits(groupPhoneDigits(phone), language).replace(/ /g, NO_BREAK_SPACE);
  return `${LEFT_TO_RIGHT_ISOLATE}${groups}${POP_DIRECTIONAL_ISOLATE}`;
}
