import Fuse from 'fuse.js';
import {PERSIAN_CONJUNCTION} from './lexicon/persian';
import type {Vocabulary} from './vocabulary';

// One edit turns a shorter word into too many other words.
const MIN_CORRECTABLE_LENGTH = 4;
// The threshold is edits per letter: one edit from 4 letters, and two from 8.
const FUSE_OPTIONS = {threshold: 0.25, ignoreLocation: true, isCaseSensitive: true};

// A shorter word is often a person's name that happens to be one edit from a known word.
const MIN_FREELY_CORRECTABLE_LENGTH = 7;
/** Keyboard rows, then letters that look or sound similar. */
const ADJACENT_LETTERS =
  'ضصثقفغعهخحجچ شسیبلاتنمکگ ظطژزرذدپو qwertyuiop asdfghjkl zxcvbnm بپ تد قغ حچ aeiy ao sck';

/** Accepts any edit in a long `word`. In a short one, a wrong or extra letter must be in ADJACENT_LETTERS. */
function isPlausibleTypo(word: string, candidate: string): boolean {
  if (word.length >= MIN_FREELY_CORRECTABLE_LENGTH) {
    return true;
  }
  const index = Array.from(word).findIndex(
    (letter, letterIndex) => letter !== candidate[letterIndex],
  );
  if (candidate.length > word.length) {
    return candidate.endsWith(word.slice(index));
  }
  const intendedLetters =
    candidate.length === word.length ? [candidate[index]] : [word[index - 1], word[index + 1]];
  const hasJoinedConjunction = word === PERSIAN_CONJUNCTION + candidate;
  const isDoubledLetter = word[index] === word[index - 1];
  return (
    hasJoinedConjunction ||
    isDoubledLetter ||
    intendedLetters.some(letter => areAdjacent(letter, word[index]))
  );
}

function areAdjacent(first: string, second: string): boolean {
  return ADJACENT_LETTERS.includes(first + second) || ADJACENT_LETTERS.includes(second + first);
}

/** Returns the known words of which `word` is a probable misspelling. */
export function findCorrections(vocabulary: Vocabulary, word: string): string[] {
  if (word.length < MIN_CORRECTABLE_LENGTH) {
    return [];
  }
  const fuse = new Fuse(selectCandidates(vocabulary, word), FUSE_OPTIONS);
  return [
    ...fuse
      .search(word)
      .map(result => result.item)
      .filter(candidate => isPlausibleTypo(word, candidate)),
    // Fuse counts a transposition as two edits.
    ...listTranspositions(word).filter(variant => vocabulary.words.has(variant)),
  ];
}

/**
 * Narrows the vocabulary to words of similar length whose ends agree with those of `word`. Fuse
 * takes linear time, and it matches substrings, so it would not count a different ending as edits.
 */
function selectCandidates(vocabulary: Vocabulary, word: string): string[] {
  const {words, wordsByFirstLetter, wordsByTail} = vocabulary;
  const allButLastLetter = word.slice(0, -1);
  const lastLetter = word.slice(-1);
  const sameInitialWords = (wordsByFirstLetter.get(word[0]) ?? []).filter(
    candidate =>
      Math.abs(candidate.length - word.length) <= 1 &&
      (candidate.endsWith(lastLetter) || candidate.startsWith(allButLastLetter)),
  );
  // The first letter may be wrong, missing or extra.
  const tail = word.slice(1);
  const otherInitialWords = [
    ...(wordsByTail.get(tail) ?? []),
    ...(wordsByTail.get(word) ?? []),
    ...(words.has(tail) ? [tail] : []),
  ];
  return [...sameInitialWords, ...otherInitialWords];
}

function listTranspositions(word: string): string[] {
  return Array.from(
    {length: word.length - 1},
    (_value, index) => word.slice(0, index) + word[index + 1] + word[index] + word.slice(index + 2),
  );
}
