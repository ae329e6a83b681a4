const PERSIAN_DIGITS = '۰۱۲۳۴۵۶۷۸۹';
const ARABIC_DIGITS = '٠١٢٣٤٥٦٧٨٩';

export function convertToAsciiDigits(text: string): string {
  return text
    .replace(/[۰-۹]/g, digit => String(PERSIAN_DIGITS.indexOf(digit)))
    .replace(/[٠-٩]/g, digit => String(ARABIC_DIGITS.indexOf(digit)));
}

export function convertToPersianDigits(text: string): string {
  return text.replace(/\d/g, digit => PERSIAN_DIGITS.charAt(Number(digit)));
}

/** Converts digits to ASCII and removes the spaces, punctuation and direction marks between them. */
export function normalizeDigitSequence(text: string): string {
  return convertToAsciiDigits(text).replace(
    /[\s().\-\u061c\u200b-\u2015\u202a-\u202e\u2066-\u2069\u2212]/g,
    '',
  );
}
