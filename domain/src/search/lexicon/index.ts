import {normalizeCompound} from '../normalization';
import {ENGLISH} from './english';
import {PERSIAN, PERSIAN_COLLOQUIAL_RULES, PERSIAN_LIGHT_VERB} from './persian';

const LEXICONS = [PERSIAN, ENGLISH];
export const GENERIC_TERM_WEIGHT = 0.4;

function parseWordList(wordList: string): string[] {
  return wordList.trim().split(/\s+/).map(normalizeCompound);
}

const STOP_WORDS = new Set(LEXICONS.flatMap(lexicon => parseWordList(lexicon.stopWords)));
const GENERIC_TERMS = new Set(LEXICONS.flatMap(lexicon => parseWordList(lexicon.genericWords)));
const SUFFIXES = new Set(LEXICONS.flatMap(lexicon => parseWordList(lexicon.suffixes)));

export const REPAIR_TERM_BY_SYMPTOM = new Map(
  LEXICONS.flatMap(({symptomWords, repairWord}) =>
    parseWordList(symptomWords).map(symptom => [symptom, repairWord]),
  ),
);

export const TERM_BY_EQUIVALENT_WORD = new Map(
  LEXICONS.flatMap(lexicon => lexicon.equivalentWords.map(parseWordList)).flatMap(words =>
    words.map(word => [word, words[0]]),
  ),
);

/** Returns the index term of a normalized word. */
export function getTerm(word: string): string {
  return TERM_BY_EQUIVALENT_WORD.get(word) ?? word;
}

export function getTermWeight(term: string): number {
  return GENERIC_TERMS.has(term) || REPAIR_TERM_BY_SYMPTOM.has(term) ? GENERIC_TERM_WEIGHT : 1;
}

export function isStopWord(word: string): boolean {
  return STOP_WORDS.has(word) || PERSIAN_LIGHT_VERB.test(word);
}

/** Returns every stem of at least `minLength` letters that removing one suffix leaves. */
export function getStems(word: string, minLength: number): string[] {
  const stems: string[] = [];
  for (let length = word.length - 1; length >= minLength; length--) {
    if (SUFFIXES.has(word.slice(length))) {
      stems.push(word.slice(0, length));
    }
  }
  return stems;
}

/** Returns `word`, followed by each formal spelling that it may be a colloquial form of. */
export function listSpellings(word: string): string[] {
  return [word, ...PERSIAN_COLLOQUIAL_RULES.map(([pattern, text]) => word.replace(pattern, text))];
}

/** The words that the lexicons define, whether or not a category uses them. */
export function listLexiconWords(): string[] {
  return [...GENERIC_TERMS, ...REPAIR_TERM_BY_SYMPTOM.keys(), ...TERM_BY_EQUIVALENT_WORD.keys()];
}
