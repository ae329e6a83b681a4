import type {Language} from '../../language';
import {convertToPersianDigits} from '../../text/digits';

interface NumberWords {
  /** From 1 to 19. */
  units: string[];
  /** From 20 to 90. */
  tens: string[];
  /** From 100 to 900. */
  hundreds: string[];
  /** By the number of three-digit groups that follow. */
  scales: string[];
  separator: string;
}

const ENGLISH_UNITS = [
  ...'one two three four five six seven eight nine ten'.split(' '),
  ...'eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen'.split(' '),
];

const NUMBER_WORDS: Record<Language, NumberWords> = {
  fa: {
    units: [
      ...'یک دو سه چهار پنج شش هفت هشت نه ده'.split(' '),
      ...'یازده دوازده سیزده چهارده پانزده شانزده هفده هجده نوزده'.split(' '),
    ],
    tens: 'بیست سی چهل پنجاه شصت هفتاد هشتاد نود'.split(' '),
    hundreds: 'صد دویست سیصد چهارصد پانصد ششصد هفتصد هشتصد نهصد'.split(' '),
    scales: ['', 'هزار', 'میلیون', 'میلیارد'],
    separator: ' و ',
  },
  en: {
    units: ENGLISH_UNITS,
    tens: 'twenty thirty forty fifty sixty seventy eighty ninety'.split(' '),
    hundreds: ENGLISH_UNITS.slice(0, 9).map(unit => `${unit} hundred`),
    scales: ['', 'thousand', 'million', 'billion'],
    separator: ' ',
  },
};

function splitDigitGroups(amount: number): string[] {
  return String(amount).split(/(?=(?:\d{3})+$)/);
}

/** `value` is from 1 to 999. */
function listGroupWords(value: number, {units, tens, hundreds}: NumberWords): string[] {
  const remainder = value % 100;
  const remainderWords =
    remainder < 20
      ? [units[remainder - 1]]
      : [tens[Math.floor(remainder / 10) - 2], units[(remainder % 10) - 1]];
  return [hundreds[Math.floor(value / 100) - 1], ...remainderWords].filter(Boolean);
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
