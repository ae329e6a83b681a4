import {getStems, listSpellings} from './lexicon';
import {createMultimap} from './multimap';

export const MIN_WORD_LENGTH = 2;
// Two-letter stems relate words that have nothing in common.
const MIN_SHARED_STEM_LENGTH = 3;

/** The normalized words that category search knows. */
export interface Vocabulary {
  words: Set<string>;
  wordsByStem: Map<string, string[]>;
  wordsByFirstLetter: Map<string, string[]>;
  /** Keyed by the letters after the first. */
  wordsByTail: Map<string, string[]>;
}

export function createVocabulary(wordList: string[]): Vocabulary {
  const words = new Set(wordList);
  return {
    words,
    wordsByStem: createMultimap(words, getSharedStems),
    wordsByFirstLetter: createMultimap(words, word => [word[0]]),
    wordsByTail: createMultimap(words, word => [word.slice(1)]),
  };
}

function getSharedStems(word: string): string[] {
  return [word, ...getStems(word, MIN_SHARED_STEM_LENGTH)];
}

/** Returns `word` if it is known, otherwise its longest known stem or its formal spelling. */
export function findBaseWord({words}: Vocabulary, word: string): string | undefined {
  return listSpellings(word)
    .flatMap(spelling => [spelling, ...getStems(spelling, MIN_WORD_LENGTH)])
    .find(candidate => words.has(candidate));
}

/** Returns the known words that share a stem with `word`: "cleaner" finds "cleaning". */
export function findInflections({wordsByStem}: Vocabulary, word: string): string[] {
  return getSharedStems(word).flatMap(stem => wordsByStem.get(stem) ?? []);
}

export function findCompletions({wordsByFirstLetter}: Vocabulary, prefix: string): string[] {
  return (wordsByFirstLetter.get(prefix[0]) ?? []).filter(word => word.startsWith(prefix));
}
