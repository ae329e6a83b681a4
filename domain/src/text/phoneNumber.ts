import {normalizeDigitSequence} from './digits';

const IRANIAN_NUMBER_PATTERN = /^(?:\+98|0098|98)?0?([1-9]\d{9})$/;

/** Returns an Iranian mobile or landline number as 0XXXXXXXXXX, or null. */
export function normalizeContactNumber(input: string): string | null {
  const match = IRANIAN_NUMBER_PATTERN.exec(normalizeDigitSequence(input));
  return match ? `0${match[1]}` : null;
}

/** Returns an Iranian mobile number as 09XXXXXXXXX, or null. */
export function normalizePhoneNumber(input: string): string | null {
  const phone = normalizeContactNumber(input);
  return phone?.startsWith('09') ? phone : null;
}

/** Groups a normalized number as it is read aloud: 0912 345 6789 or 021 2345 6789. */
export function groupPhoneDigits(phone: string): string {
  const prefixLength = phone.startsWith('09') ? 4 : 3;
  return [phone.slice(0, prefixLength), phone.slice(prefixLength, 7), phone.slice(7)].join(' ');
}
