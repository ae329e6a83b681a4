const LEFT_TO_RIGHT_ISOLATE = '\u2066';
const RIGHT_TO_LEFT_ISOLATE = '\u2067';
const POP_DIRECTIONAL_ISOLATE = '\u2069';
const LEFT_TO_RIGHT_MARK = '\u200e';
const NO_BREAK_SPACE = '\u00a0';

const ARABIC_SCRIPT_LETTER = /[\u0620-\u064a\u066e-\u06d3]/;
const LATIN_LETTER = /[A-Za-z]/;
const INNERMOST_ISOLATED_RUN = /[\u2066-\u2068][^\u2066-\u2069]*\u2069/g;

/** Such as "0912 345 6789", "+98 912-345-6789" or "(021) 8877 6655", in any digits. */
const DIGIT_GROUPS = /\+?(?:(?:\([\d۰-۹٠-٩]{1,4}\) ?|[\d۰-۹٠-٩]+(?: - |[ -])))+[\d۰-۹٠-٩]+/g;

/** Shorter groups are usually separate numbers or a range, which follow the text's direction. */
const MIN_GROUPED_DIGIT_COUNT = 7;

export type TextDirection = 'ltr' | 'rtl';

function removeIsolatedRuns(text: string): string {
  const remainder = text.replace(INNERMOST_ISOLATED_RUN, '');
  return remainder === text ? text : removeIsolatedRuns(remainder);
}

/** Returns the direction of the first Latin or Arabic-script letter outside an isolate, or null. */
export function findTextDirection(text: string): TextDirection | null {
  const outerText = removeIsolatedRuns(text);
  const [textBeforeLatin] = outerText.split(LATIN_LETTER, 1);
  if (ARABIC_SCRIPT_LETTER.test(textBeforeLatin)) {
    return 'rtl';
  }
  return textBeforeLatin === outerText ? null : 'ltr';
}

/** Keeps the groups on one line and in left-to-right order inside Persian text. */
export function isolateDigitGroups(groups: string): string {
  const text = groups
    .replace(/ /g, NO_BREAK_SPACE)
    // A separator between Arabic-Indic digits is right-to-left even inside the isolate.
    .replace(/[٠-٩]+/g, `$&${LEFT_TO_RIGHT_MARK}`);
  return `${LEFT_TO_RIGHT_ISOLATE}${text}${POP_DIRECTIONAL_ISOLATE}`;
}

/** Isolates `text` if its direction is the opposite of `outerDirection`. */
export function isolateOppositeText(text: string, outerDirection: TextDirection | null): string {
  const direction = findTextDirection(text);
  if (direction === null || direction === outerDirection) {
    return text;
  }
  const isolate = direction === 'rtl' ? RIGHT_TO_LEFT_ISOLATE : LEFT_TO_RIGHT_ISOLATE;
  return `${isolate}${text}${POP_DIRECTIONAL_ISOLATE}`;
}

/** For display only: each line reads in its own direction, and a grouped number left to right. */
export function formatBidirectionalText(text: string): string {
  if (!ARABIC_SCRIPT_LETTER.test(text)) {
    return text;
  }
  const direction = findTextDirection(text);
  return text
    .replace(DIGIT_GROUPS, groups =>
      groups.replace(/[ +()-]/g, '').length < MIN_GROUPED_DIGIT_COUNT
        ? groups
        : isolateDigitGroups(groups),
    )
    .replace(/.+/g, line => isolateOppositeText(line, direction));
}
