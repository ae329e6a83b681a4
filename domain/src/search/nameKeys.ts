import {TITLES} from './lexicon/personNames';
import {splitWords} from './normalization';
import {getPhoneticKey} from './phoneticKey';

const NAME_KEY_LENGTH = {min: 2, max: 16};

function createNameKey(words: string[]): string {
  return getPhoneticKey(words).slice(0, NAME_KEY_LENGTH.max);
}

function selectUsableKeys(keys: string[]): string[] {
  return [...new Set(keys)].filter(key => key.length >= NAME_KEY_LENGTH.min);
}

/** Returns the key of `name` from each word onwards, and that of its first and last words. */
export function listNameKeys(name: string): string[] {
  const words = splitWords(name);
  const sequences = words.map((_word, index) => words.slice(index));
  if (words.length > 2) {
    sequences.push([words[0], words[words.length - 1]]);
  }
  return selectUsableKeys(sequences.map(createNameKey));
}

/** Firestore matches an array item only as a whole, so a listing stores every prefix. */
export function listNameKeyPrefixes(name: string): string[] {
  return selectUsableKeys(
    listNameKeys(name).flatMap(key => Array.from(key, (_sound, index) => key.slice(0, index + 1))),
  );
}

/** A name matches `query` when one of its keys starts with one of the returned keys. */
export function listNameQueryKeys(query: string): string[] {
  const words = splitWords(query);
  const nameWords = words.filter(word => !TITLES.has(word));
  const surnameLastWords = [...nameWords.slice(1), ...nameWords.slice(0, 1)];
  return selectUsableKeys([words, nameWords, surnameLastWords].map(createNameKey));
}

export function matchesNameKeys(nameKeys: string[], queryKeys: string[]): boolean {
  return nameKeys.some(nameKey => queryKeys.some(queryKey => nameKey.startsWith(queryKey)));
}
