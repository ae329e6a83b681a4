import {CITIES} from '../catalog/cities';
import type {Category} from '../catalog/models';
import {getTerm, getTermWeight, isStopWord, listLexiconWords} from './lexicon';
import {createMultimap} from './multimap';
import {normalizeCompound, splitWords} from './normalization';
import {createVocabulary, type Vocabulary} from './vocabulary';

const HALF_SPACES = /\u200c/g;

/** One name or synonym of a category. */
export interface Phrase {
  categoryPosition: number;
  isName: boolean;
  terms: string[];
  totalTermWeight: number;
}

export interface CategoryIndex {
  categories: Category[];
  phrasesByTerm: Map<string, Phrase[]>;
  vocabulary: Vocabulary;
  /** City and district names, each as one normalized word. */
  locationNames: Set<string>;
}

function createPhrase(text: string, categoryPosition: number, isName: boolean): Phrase {
  // A half-space in the catalogue marks a compound, which is indexed as one term.
  const words = splitWords(text.replace(HALF_SPACES, ''));
  const terms = [...new Set(words.filter(word => !isStopWord(word)).map(getTerm))];
  const totalTermWeight = terms.reduce((sum, term) => sum + getTermWeight(term), 0);
  return {categoryPosition, isName, terms, totalTermWeight};
}

function listLocationNames(): string[] {
  return CITIES.flatMap(city => [city, ...city.districts])
    .flatMap(location => Object.values(location.name))
    .map(normalizeCompound);
}

export function createCategoryIndex(categories: Category[]): CategoryIndex {
  const phrases = categories.flatMap(({name, synonyms}, position) => [
    ...Object.values(name).map(text => createPhrase(text, position, true)),
    ...synonyms.map(text => createPhrase(text, position, false)),
  ]);
  const phrasesByTerm = createMultimap(phrases, phrase => phrase.terms);
  return {
    categories,
    phrasesByTerm,
    vocabulary: createVocabulary([...phrasesByTerm.keys(), ...listLexiconWords()]),
    locationNames: new Set(listLocationNames()),
  };
}
