import {SIGN_IN_CODE_LENGTH, normalizeDigitSequence} from '@havali/domain';

const COMPLETE_CODE_PATTERN = new RegExp(`\\d{${SIGN_IN_CODE_LENGTH}}`);

/**
 * Returns the ASCII digits of the code after the input changes from `previousCode` to `text`. A
 * complete code in pasted or autofilled text replaces the digits that were typed before it.
 */
export function parseCodeInput(previousCode: string, text: string): string {
  const insertedText = text.startsWith(previousCode) ? text.slice(previousCode.length) : text;
  const insertedCode = COMPLETE_CODE_PATTERN.exec(normalizeDigitSequence(insertedText))?.[0];
  const digits = normalizeDigitSequence(text).replace(/\D/g, '');
  return insertedCode ?? digits.slice(0, SIGN_IN_CODE_LENGTH);
}
