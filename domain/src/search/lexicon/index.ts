import {normalizeCompound} from '../normalization';
import {ENGLISH} from './english';
import {PERSIAN, PERSIAN_COLLOQUIAL_RULES, PERSIAN_LIGHT_VERB} from './persian';

const LEXICONS = [PERSIAN, ENGLISH];
export const GENERIC_TERM_WEIGHT = 0.4;

function parseWordList(wordList: string): string[] {
  return wordList.trim().split(/\s+/).map(normalizeCompound);
}

const STOP_WORDS = new Set(LEXICONS.flatMap(lexicon => parseWordList(lexicon.stopWords)));
const SUFFIXES = new Set(LEXICONS.flatMap(lexicon => parseWordList(lexicon.suffixes)));

const GENERIC_TERMS = new Set(
  LEXICONS.flatMap(lexicon => [
    lexicon.genericWords,
    ...Object.values(lexicon.symptomsByAction),
  ]).flatMap(parseWordList),
);

const IMPLIED_TERMS = new Map(
  LEXICONS.flatMap(lexicon =>
    Object.entries({...lexicon.symptomsByAction, ...lexicon.detailsBySubject}),
  ).flatMap(([impliedTerm, wordList]) => parseWordList(wordList).map(term => [term, impliedTerm])),
);

const TERM_BY_EQUIVALENT_WORD = new Map(
  LEXICONS.flatMap(lexicon => lexicon.equivalentWords.map(parseWordList)).flatMap(words =>
    words.map(word => [word, words[0]]),
  ),
);

/** Returns the index term of a normalized word. */
export function getTerm(word: string): string {
  return TERM_BY_EQUIVALENT_WORD.get(word) ?? word;
}

/** Returns the action or subject that `term` implies: "repair" for "broken". */
export function getImpliedTerm(term: string): string | undefined {
  return IMPLIED_TERMS.get(term);
}

export function getTermWeight(term: string): number {
  return GENERIC_TERMS.has(term) ? GENERIC_TERM_WEIGHT : 1;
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
  return [...GENERIC_TERMS, ...IMPLIED_TERMS.keys(), ...TERM_BY_EQUIVALENT_WORD.keys()];
}
