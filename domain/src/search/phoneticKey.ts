const LETTERS_BY_SOUND = {
  a: 'ا ع',
  b: 'ب',
  C: 'چ ch',
  d: 'د',
  f: 'ف ph',
  g: 'گ',
  h: 'ه ح',
  i: 'ی y ee',
  j: 'ج ژ zh',
  k: 'ک c',
  l: 'ل',
  m: 'م',
  n: 'ن',
  o: 'u',
  p: 'پ',
  q: 'ق غ gh',
  r: 'ر',
  s: 'س ص ث',
  S: 'ش sh',
  t: 'ت ط',
  v: 'و w',
  x: 'خ kh',
  z: 'ز ذ ض ظ',
};

const SOUNDS_BY_LETTER = new Map(
  Object.entries(LETTERS_BY_SOUND).flatMap(([sound, letters]) =>
    letters.split(' ').map(letter => [letter, sound]),
  ),
);

const LETTERS = /[cgkpsz]h|ee|./g;
// In these Arabic names a final yeh is pronounced "a".
const FINAL_YEH_AS_ALEF = /^(مصطف|مرتض|مجتب|موس|عیس|یحی|کبر|صغر)ی$/;
const REPEATED_SOUNDS = /(.)\1+/g;
// Persian script omits short vowels, writes "o", "u" and "v" alike, and has a silent final heh.
const AMBIGUOUS_SOUNDS = /[av]|h$/g;
const VOWELS = /[eo]/g;
// At the start of a name both scripts write these, except for the alef that only carries a yeh.
const INITIAL_SOUND = /^(a(?!i)|v)/;

/** Returns one symbol per letter of a normalized word. Letters that sound alike share a symbol. */
export function transcribeWord(word: string): string {
  return word
    .replace(FINAL_YEH_AS_ALEF, '$1ا')
    .replace(LETTERS, letter => SOUNDS_BY_LETTER.get(letter) ?? letter)
    .replace(REPEATED_SOUNDS, '$1');
}

/**
 * Returns the key that the Persian-script and Latin-script spellings of normalized `words` share:
 * "krimi" for Karimi. Name listings store these keys, so a change here needs a migration.
 */
export function getPhoneticKey(words: string[]): string {
  const transcriptions = words.map(word => transcribeWord(word).replace(VOWELS, 'a'));
  const initialSound = INITIAL_SOUND.exec(transcriptions[0] ?? '')?.[0] ?? '';
  return initialSound + transcriptions.map(sounds => sounds.replace(AMBIGUOUS_SOUNDS, '')).join('');
}
