import {isStopWord} from './lexicon';
import {createMultimap} from './multimap';
import {getPhoneticKey, transcribeWord} from './phoneticKey';
import {findBaseWord, findCompletions, type Vocabulary} from './vocabulary';

const MAX_COMPOUND_PART_COUNT = 3;
const LATIN_WORD = /^[a-z]*[aeiouy][a-z]*$/;
const PERSIAN_WORD = /^[ا-ی]/;
const LATIN_SUFFIX = /(am|esh|ha|em[ou]+n)$/;
const SHORT_VOWEL = '[aeo]?';
const LATIN_PATTERNS_BY_SOUND: Record<string, string> = {
  // Tehran speech turns "an" into "un".
  a: '(a|^[eo]?|o(?=n))',
  v: '([vo]|(?<=x))',
  h: '([he]|a$)',
};

/** Persian-script words, by their phonetic key. */
export type PhoneticIndex = Map<string, string[]>;

/** A compound is indexed without its spaces, which hides whether a heh inside it is silent. */
function getIndexKey(words: string[]): string {
  return getPhoneticKey(words).replace(/h/g, '');
}

export function createPhoneticIndex(words: string[]): PhoneticIndex {
  return createMultimap(
    words.filter(word => PERSIAN_WORD.test(word)),
    word => [getIndexKey([word])],
  );
}

/** Returns the Persian-script words that differ from `word` only in letters that sound alike. */
export function findHomophones(phoneticIndex: PhoneticIndex, word: string): string[] {
  const sounds = transcribeWord(word);
  const candidates = PERSIAN_WORD.test(word) ? phoneticIndex.get(getIndexKey([word])) : [];
  return (candidates ?? []).filter(candidate => transcribeWord(candidate) === sounds);
}

/** The key ignores most vowels, so this checks that `latinSounds` has those that the script writes. */
function hasSameVowels(persianWord: string, latinSounds: string): boolean {
  const patterns = Array.from(
    transcribeWord(persianWord),
    sound => LATIN_PATTERNS_BY_SOUND[sound] ?? `${sound}+`,
  );
  return new RegExp(`^${patterns.join(SHORT_VOWEL)}e?$`).test(latinSounds);
}

function findPersianWord(phoneticIndex: PhoneticIndex, latinWords: string[]): string | undefined {
  const latinSounds = latinWords.map(transcribeWord).join('');
  // The longest candidate accounts for the most vowels.
  return (phoneticIndex.get(getIndexKey(latinWords)) ?? [])
    .filter(candidate => hasSameVowels(candidate, latinSounds))
    .sort((first, second) => transcribeWord(second).length - transcribeWord(first).length)[0];
}

/** Replaces each Persian word that `words` spells in Latin letters with its Persian spelling. */
export function transliterateWords(
  vocabulary: Vocabulary,
  phoneticIndex: PhoneticIndex,
  words: string[],
): string[] {
  const isEnglishByIndex = words.map(
    (word, index) =>
      isStopWord(word) ||
      findBaseWord(vocabulary, word) !== undefined ||
      (index === words.length - 1 && findCompletions(vocabulary, word).length > 0),
  );

  function transliterateFrom(startIndex: number): string[] {
    const maxEndIndex = Math.min(words.length, startIndex + MAX_COMPOUND_PART_COUNT);
    for (let endIndex = maxEndIndex; endIndex > startIndex; endIndex--) {
      const parts = words.slice(startIndex, endIndex);
      const persianWord =
        parts.every(part => LATIN_WORD.test(part)) &&
        isEnglishByIndex.slice(startIndex, endIndex).includes(false) &&
        (findPersianWord(phoneticIndex, parts) ??
          findPersianWord(
            phoneticIndex,
            parts.map(part => part.replace(LATIN_SUFFIX, '')),
          ));
      if (persianWord) {
        return [persianWord, ...transliterateFrom(endIndex)];
      }
    }
    return startIndex < words.length
      ? [words[startIndex], ...transliterateFrom(startIndex + 1)]
      : [];
  }

  const isEnglishSentence = isEnglishByIndex.filter(Boolean).length > words.length / 2;
  return isEnglishSentence ? words : transliterateFrom(0);
}
