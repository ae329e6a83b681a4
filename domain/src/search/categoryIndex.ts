import {CITIES} from '../catalog/cities';
import type {Category} from '../catalog/models';
import {getAreaIdsByKey} from './areaNames';
import {getTerm, getTermWeight, isStopWord, listLexiconWords} from './lexicon';
import {GIVEN_NAMES} from './lexicon/personNames';
import {createMultimap} from './multimap';
import {normalizeCompound, splitWords} from './normalization';
import {createPhoneticIndex, type PhoneticIndex} from './transliteration';
import {createVocabulary, type Vocabulary} from './vocabulary';

const HALF_SPACES = /\u200c/g;

/** One name or synonym of a category. */
export interface Phrase {
  categoryIndex: number;
  isName: boolean;
  terms: string[];
  totalTermWeight: number;
}

export interface CategoryIndex {
  categories: Category[];
  phrasesByTerm: Map<string, Phrase[]>;
  vocabulary: Vocabulary;
  phoneticIndex: PhoneticIndex;
  /** The `createAreaKey` of each city, zone and district name. */
  locationNames: Set<string>;
}

function createPhrase(text: string, categoryIndex: number, isName: boolean): Phrase {
  // A half-space in the catalogue marks a compound, which is indexed as one term.
  const words = splitWords(text.replace(HALF_SPACES, ''));
  const terms = [...new Set(words.filter(word => !isStopWord(word)).map(getTerm))];
  const totalTermWeight = terms.reduce((sum, term) => sum + getTermWeight(term), 0);
  return {categoryIndex, isName, terms, totalTermWeight};
}

function listLocationNames(): string[] {
  return CITIES.flatMap(city => [
    ...Object.values(city.name).map(normalizeCompound),
    ...getAreaIdsByKey(city).keys(),
  ]);
}

export function createCategoryIndex(categories: Category[]): CategoryIndex {
  const phrases = categories.flatMap(({name, synonyms}, index) => [
    ...Object.values(name).map(text => createPhrase(text, index, true)),
    ...synonyms.map(text => createPhrase(text, index, false)),
  ]);
  const phrasesByTerm = createMultimap(phrases, phrase => phrase.terms);
  const vocabulary = createVocabulary([...phrasesByTerm.keys(), ...listLexiconWords()]);
  return {
    categories,
    phrasesByTerm,
    vocabulary,
    phoneticIndex: createPhoneticIndex([...GIVEN_NAMES, ...vocabulary.words]),
    locationNames: new Set(listLocationNames()),
  };
}
