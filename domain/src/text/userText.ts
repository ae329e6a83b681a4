const LINE_BREAK = /\r\n|[\n\v\f\r\u0085\u2028\u2029]/;

/** Embeddings, overrides and isolates, which reorder the text after them. */
const DIRECTION_CONTROLS = /[\u202a-\u202e\u2066-\u2069]/g;

/** Control characters, and those that render as a blank: the Hangul fillers and U+2800. */
const BLANK_CHARACTERS = /[\p{Cc}\u115f\u1160\u2800\u3164\uffa0]/gu;

/** Format characters, such as the Persian half-space U+200C, and combining marks. */
const ZERO_WIDTH_CHARACTERS = /[\p{Cf}\p{M}\p{Default_Ignorable_Code_Point}]/gu;

const NAME_FORMAT_CHARACTERS = /(?!\u200c)[\p{Cf}\p{Me}\p{Default_Ignorable_Code_Point}]/gu;

/** Symbols, emoji and icon font glyphs can imitate the verified badge; ASCII and U+FFFD cannot. */
const NAME_SYMBOLS = /(?![ -~\ufffd])[\p{S}\p{Co}\p{Extended_Pictographic}]/gu;

const STRAY_HALF_SPACES = /^[ \u200c]+|[ \u200c]+$/g;

/** Without modifier letters, such as the Arabic tatweel U+0640. */
const LETTERS = /[\p{Lu}\p{Ll}\p{Lo}]/gu;

/** Counts code points that have a width. Whitespace between two of them counts as one. */
export function countVisibleCharacters(text: string): number {
  return [...text.replace(ZERO_WIDTH_CHARACTERS, '').trim().replace(/\s+/g, ' ')].length;
}

export function countLetters(text: string): number {
  return text.match(LETTERS)?.length ?? 0;
}

/** Removes direction controls and surrounding whitespace, and leaves at most one blank line in a row. */
export function normalizeUserText(text: string): string {
  return text
    .replace(DIRECTION_CONTROLS, '')
    .split(LINE_BREAK)
    .map(line => line.replace(BLANK_CHARACTERS, ' ').trimEnd())
    .map(line => (countVisibleCharacters(line) > 0 ? line : ''))
    .join('\n')
    .replace(/\n{3,}/g, '\n\n')
    .trim();
}

export function normalizeTitle(text: string): string {
  return normalizeUserText(text).replace(/\s+/g, ' ');
}

/** Returns one line without symbols or format characters, apart from a half-space inside a word. */
export function normalizeDisplayName(text: string): string {
  return normalizeTitle(text.replace(NAME_FORMAT_CHARACTERS, '').replace(NAME_SYMBOLS, ' '))
    .replace(/[ \u200c]+/g, separator => (separator.includes(' ') ? ' ' : '\u200c'))
    .replace(STRAY_HALF_SPACES, '');
}
