import {convertToAsciiDigits} from '../../text/digits';
import {NUMBER_WORDS, listGroupWords} from './numberWords';

const MAX_INPUT_LENGTH = 100;

const MULTIPLIERS = new Map([
  ['', 1],
  ['هزار', 1e3],
  ['thousand', 1e3],
  ['k', 1e3],
  ['میلیون', 1e6],
  ['ملیون', 1e6],
  ['million', 1e6],
  ['m', 1e6],
  ['میلیارد', 1e9],
  ['billion', 1e9],
]);

const CURRENCY_SUFFIX = /(تومان|تومن|tomans?)$/;
const TERM_SEPARATOR = / ?(?:و|and) ?(?=\d)/;
const TERM = /^(\d(?:[\d,. ]*\d)?) ?(\D*)$/;

/** Neither matches "1.500", a fraction or a group, nor "300 400", a range or a group. */
const INTEGER = /^(\d+|[1-9]\d{0,2}((,\d{3})+|( \d{3})* 000|(\.\d{3}){2,}))$/;
const DECIMAL = /^\d+\.\d{1,2}$/;

const {units, tens, hundreds, separator} = NUMBER_WORDS.fa;
const VALUES_BY_WORD = new Map([
  ...units.map((word, index) => [word, index + 1] as const),
  ...tens.map((word, index) => [word, (index + 2) * 10] as const),
  ...hundreds.map((word, index) => [word, (index + 1) * 100] as const),
]);
/** Longest first, so that «سیصد» is not read as «سی». */
const NUMBER_WORD = `(?:${[...VALUES_BY_WORD.keys()].sort((first, second) => second.length - first.length).join('|')})`;
const SPELLED_NUMBER = new RegExp(`${NUMBER_WORD}(?:(?:${separator}| ?)${NUMBER_WORD})*`, 'g');

interface Term {
  value: number;
  multiplier: number;
}

/** Converts «سیصد و پنجاه» to "350". Words that spell no single number, as «دو سه», are unchanged. */
function convertSpelledNumber(text: string): string {
  const value = text
    .split(separator)
    .reduce((sum, word) => sum + (VALUES_BY_WORD.get(word) ?? 0), 0);
  return listGroupWords(value, NUMBER_WORDS.fa).join(separator) === text ? ` ${value} ` : text;
}

function normalizeAmountText(input: string): string {
  return convertToAsciiDigits(input)
    .toLowerCase()
    .replace(/[\u061c\u200b-\u200f\u202a-\u202e\u2066-\u2069]/g, '')
    .replace(/[يى]/g, 'ی')
    .replace(/[٬،]/g, ',')
    .replace(/[٫/]/g, '.')
    .replace(SPELLED_NUMBER, convertSpelledNumber)
    .replace(/\s+/g, ' ')
    .trim()
    .replace(CURRENCY_SUFFIX, '')
    .trim();
}

/** Parses a number with an optional scale word, such as "1.5 million". */
function parseTerm(text: string): Term | null {
  const [, digits, scaleWord] = TERM.exec(text) ?? [];
  const multiplier = MULTIPLIERS.get(scaleWord);
  if (multiplier === undefined) {
    return null;
  }
  if (INTEGER.test(digits)) {
    return {value: Number(digits.replace(/\D/g, '')) * multiplier, multiplier};
  }
  return DECIMAL.test(digits) && multiplier > 1
    ? {value: Math.round(Number(digits) * multiplier), multiplier}
    : null;
}

/** In speech «۲ میلیون و ۵۰۰» is 2,500,000, so a term may not skip a scale. */
function continuesTerm(term: Term, previousTerm: Term): boolean {
  return term.multiplier * 1000 === previousTerm.multiplier && term.value < previousTerm.multiplier;
}

/** Returns a positive amount in whole toman, or null if `input` is not exactly one such amount. */
export function parseTomanAmount(input: string): number | null {
  if (input.length > MAX_INPUT_LENGTH) {
    return null;
  }
  let amount = 0;
  let previousTerm: Term | null = null;
  for (const text of normalizeAmountText(input).split(TERM_SEPARATOR)) {
    const term = parseTerm(text);
    if (!term || (previousTerm && !continuesTerm(term, previousTerm))) {
      return null;
    }
    amount += term.value;
    previousTerm = term;
  }
  return amount > 0 && Number.isSafeInteger(amount) ? amount : null;
}
