import {createAreaKey} from './areaNames';
import type {CategoryIndex} from './categoryIndex';
import {isStopWord} from './lexicon';
import {PERSIAN_OBJECT_MARKER} from './lexicon/persian';
import {CONFUSABLE_NAMES, GIVEN_NAMES, precedesSurname} from './lexicon/personNames';
import {splitQueryWords} from './normalization';
import {findCorrections} from './spelling';
import {findHomophones, transliterateWords} from './transliteration';
import {
  findBaseWord,
  findCompletions,
  findInflections,
  MIN_WORD_LENGTH,
  type Vocabulary,
} from './vocabulary';

export const SEARCH_QUERY_LENGTH = {min: 2, max: 60};

const MAX_COMPOUND_PART_COUNT = 4;
const MIN_PART_LENGTH = 3;
const MIN_MISSPELLED_COMPOUND_LENGTH = 6;

/** Returns the words of `query` that describe the service, spaced as the catalogue spaces them. */
export function parseQuery(index: CategoryIndex, query: string): string[] {
  const {vocabulary, phoneticIndex} = index;
  const typedWords = splitQueryWords(query.slice(0, SEARCH_QUERY_LENGTH.max));
  const persianWords = transliterateWords(vocabulary, phoneticIndex, typedWords);
  const words = joinCompounds(index, persianWords)
    .filter(
      (word, wordIndex, allWords) =>
        vocabulary.words.has(word) || !isProperName(index, word, allWords[wordIndex - 1]),
    )
    .filter(word => word.length >= MIN_WORD_LENGTH)
    .map(word => correctHomophone(index, word))
    .flatMap(word => splitUnknownWord(vocabulary, word));
  // A single stop word may be the start of another word: "to", "toilet".
  return words.length === 1 ? words : words.filter(word => !isStopWord(word));
}

/** True when the catalogue contains a word of `query`, or that word's stem. */
export function hasCatalogWord(index: CategoryIndex, query: string): boolean {
  return parseQuery(index, query).some(word => findBaseWord(index.vocabulary, word) !== undefined);
}

function isProperName(
  {locationNames}: CategoryIndex,
  word: string,
  previousWord?: string,
): boolean {
  return (
    locationNames.has(createAreaKey(word)) ||
    CONFUSABLE_NAMES.has(word) ||
    precedesSurname(word) ||
    precedesSurname(previousWord)
  );
}

function correctHomophone({vocabulary, phoneticIndex}: CategoryIndex, word: string): string {
  const hasReading = isKnownWord(vocabulary, word) || findCompletions(vocabulary, word).length > 0;
  return hasReading ? word : (findHomophones(phoneticIndex, word)[0] ?? word);
}

function joinCompounds(index: CategoryIndex, words: string[]): string[] {
  if (words.length === 0) {
    return [];
  }
  const partCount = countCompoundParts(index, words);
  return [words.slice(0, partCount).join(''), ...joinCompounds(index, words.slice(partCount))];
}

/** Returns the number of leading `words` that form the longest known compound, or 1. */
function countCompoundParts({vocabulary, locationNames}: CategoryIndex, words: string[]): number {
  // Joining the object marker can spell another word: "ab ro" (the water), "abru" (eyebrow).
  if (words[1] === PERSIAN_OBJECT_MARKER && vocabulary.words.has(words[0])) {
    return 1;
  }
  for (let count = Math.min(words.length, MAX_COMPOUND_PART_COUNT); count > 1; count--) {
    const compound = words.slice(0, count).join('');
    // A correct word is not a suffix: "rang mu" (hair dye) is not "rangamo" (my paint).
    const endsWithWord = vocabulary.words.has(words[count - 1]);
    const isKnown =
      (endsWithWord
        ? vocabulary.wordsByStem.has(compound)
        : findInflections(vocabulary, compound).length > 0) ||
      locationNames.has(createAreaKey(compound)) ||
      isStopWord(compound);
    const isUnfinished = count === words.length && !endsWithWord;
    if (isKnown || (isUnfinished && findCompletions(vocabulary, compound).length > 0)) {
      return count;
    }
  }
  return isMisspelledCompound(vocabulary, words.slice(0, 2)) ? 2 : 1;
}

function isMisspelledCompound(vocabulary: Vocabulary, parts: string[]): boolean {
  const compound = parts.join('');
  return (
    parts.length > 1 &&
    compound.length >= MIN_MISSPELLED_COMPOUND_LENGTH &&
    !parts.some(part => isStopWord(part) || GIVEN_NAMES.has(part)) &&
    !parts.every(part => isKnownWord(vocabulary, part)) &&
    findCorrections(vocabulary, compound).length > 0
  );
}

/** Restores a missing space between two known words, if `word` has no other reading. */
function splitUnknownWord(vocabulary: Vocabulary, word: string): string[] {
  if (isKnownWord(vocabulary, word) || findCompletions(vocabulary, word).length > 0) {
    return [word];
  }
  for (let length = word.length - MIN_PART_LENGTH; length >= MIN_PART_LENGTH; length--) {
    const head = word.slice(0, length);
    const tail = word.slice(length);
    if (vocabulary.words.has(head) && isKnownWord(vocabulary, tail)) {
      return findCorrections(vocabulary, word).length > 0 ? [word] : [head, tail];
    }
  }
  return [word];
}

function isKnownWord(vocabulary: Vocabulary, word: string): boolean {
  return (
    findBaseWord(vocabulary, word) !== undefined ||
    findInflections(vocabulary, word).length > 0 ||
    isStopWord(word)
  );
}
