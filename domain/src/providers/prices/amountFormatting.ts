import type {Language} from '../../language';
import {convertToPersianDigits} from '../../text/digits';
import {NUMBER_WORDS, listGroupWords} from './numberWords';

function splitDigitGroups(amount: number): string[] {
  return String(amount).split(/(?=(?:\d{3})+$)/);
}

/** Spells a positive integer below 10^12, as «یک میلیون و پانصد هزار». */
export function spellAmount(amount: number, language: Language): string {
  const words = NUMBER_WORDS[language];
  const groups = splitDigitGroups(amount).map(Number);
  return groups
    .map((value, index) => ({value, scale: words.scales[groups.length - 1 - index]}))
    .filter(({value}) => value > 0)
    .map(({value, scale}) =>
      `${listGroupWords(value, words).join(words.separator)} ${scale}`.trim(),
    )
    .join(words.separator);
}

function formatWithAsciiDigits(amount: number, language: Language): string {
  const groups = splitDigitGroups(amount);
  const scaleIndex = groups.length - 1;
  const multiplier = 1000 ** scaleIndex;
  // English writes thousands in digits. Millions and billions take up to two decimals.
  const hasScaleWord =
    scaleIndex === 1
      ? language === 'fa' && amount % multiplier === 0
      : scaleIndex > 1 && amount % (multiplier / 100) === 0;
  return hasScaleWord
    ? `${amount / multiplier} ${NUMBER_WORDS[language].scales[scaleIndex]}`
    : groups.join(',');
}

/** Formats without rounding or currency, as «۳۰۰ هزار» or "1.5 million". `parseTomanAmount` reads it. */
export function formatAmount(amount: number, language: Language): string {
  const text = formatWithAsciiDigits(amount, language);
  return language === 'fa'
    ? convertToPersianDigits(text).replace('.', '٫').replace(/,/g, '٬')
    : text;
}
