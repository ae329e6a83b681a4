import {convertToAsciiDigits} from '../text/digits';

// NFKD also separates the madda and the hamza from their base letters.
const COMBINING_MARKS = /[\u0300-\u036f\u064b-\u065f\u0670]/g;
// Apostrophes, the standalone hamza, the tatweel and direction marks do not end a word.
const IGNORED_CHARACTERS = /['\u2019\u0621\u0640\u200e\u200f\u202a-\u202e\u2066-\u2069]/g;
const YEH_VARIANTS = /[\u0649\u064a\u06d2]/g;
const KAF_VARIANTS = /[\u0643\u06aa]/g;
const HEH_VARIANTS = /[\u0629\u06be\u06c1\u06d5]/g;
const ELONGATED_LETTERS = /(.)\1{2,}/g;
const SEPARATORS = /[^a-z0-9\u0627-\u064a\u0671-\u06d3]+/g;

/**
 * Returns lower-case words with Persian letter forms and ASCII digits, without diacritics,
 * separated by single spaces. A half-space counts as a space.
 */
export function normalizeSearchText(text: string): string {
  return convertToAsciiDigits(text)
    .normalize('NFKD')
    .toLowerCase()
    .replace(COMBINING_MARKS, '')
    .replace(IGNORED_CHARACTERS, '')
    .replace(YEH_VARIANTS, 'ی')
    .replace(KAF_VARIANTS, 'ک')
    .replace(HEH_VARIANTS, 'ه')
    .replace(SEPARATORS, ' ')
    .trim();
}

export function splitWords(text: string): string[] {
  const normalizedText = normalizeSearchText(text);
  return normalizedText === '' ? [] : normalizedText.split(' ');
}

/** Like `splitWords`, and also shortens a letter that is repeated for emphasis. */
export function splitQueryWords(query: string): string[] {
  return splitWords(query.replace(ELONGATED_LETTERS, '$1'));
}

/** Normalizes `text` to a single word, so that every spacing of a compound has one spelling. */
export function normalizeCompound(text: string): string {
  return splitWords(text).join('');
}
