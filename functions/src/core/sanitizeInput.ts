import {AppError} from '@havali/domain';

/** Above every schema's limit. Zod reports each invalid item before it checks an array's length. */
const MAX_ARRAY_LENGTH = 2000;

/**
 * Refuses an oversized array, and replaces each lone surrogate with U+FFFD. A text field's length
 * limit can cut an emoji in half, and Firestore stores only valid UTF-8.
 */
export function sanitizeInput(value: unknown): unknown {
  if (typeof value === 'string') {
    return Buffer.from(value, 'utf8').toString();
  }
  if (Array.isArray(value)) {
    if (value.length > MAX_ARRAY_LENGTH) {
      throw new AppError(
        'invalidInput',
        `An array must have at most ${MAX_ARRAY_LENGTH} items; received ${value.length}`,
      );
    }
    return value.map(sanitizeInput);
  }
  if (typeof value === 'object' && value !== null) {
    return Object.fromEntries(
      Object.entries(value).map(([key, child]) => [key, sanitizeInput(child)]),
    );
  }
  return value;
}
