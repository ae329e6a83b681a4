import type {Language} from '../../language';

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

export const NUMBER_WORDS: Record<Language, NumberWords> = {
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

/** `value` is from 1 to 999. */
export function listGroupWords(value: number, {units, tens, hundreds}: NumberWords): string[] {
  const remainder = value % 100;
  const remainderWords =
    remainder < 20
      ? [units[remainder - 1]]
      : [tens[Math.floor(remainder / 10) - 2], units[(remainder % 10) - 1]];
  return [hundreds[Math.floor(value / 100) - 1], ...remainderWords].filter(Boolean);
}
