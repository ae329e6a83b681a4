import {z} from 'zod';
import {normalizeContactNumber, normalizePhoneNumber} from './text/phoneNumber';
import {
  countLetters,
  countVisibleCharacters,
  normalizeDisplayName,
  normalizeTitle,
  normalizeUserText,
} from './text/userText';

/** Identifies a failed custom check in `issue.params.rule`; the app translates it. */
export type ValidationRule =
  | 'mobileNumber'
  | 'contactNumber'
  | 'signInCode'
  | 'uniqueItems'
  | 'distinctTimes'
  | 'nameLetters'
  | 'tomanAmount'
  | 'minTomanAmount'
  | 'maxTomanAmount'
  | 'yearCount';

export interface LengthRange {
  min: number;
  max: number;
}

const MAX_RAW_NUMBER_LENGTH = 64;
const MIN_NAME_LETTER_COUNT = 2;

/** A longer text is refused as too long without the cost of normalizing it. */
const MAX_RAW_TEXT_LENGTH = 50_000;

export function createRuleOptions(rule: ValidationRule): {params: {rule: ValidationRule}} {
  return {params: {rule}};
}

/** Both limits apply to the result of `normalizeText`. Only visible characters count towards `min`. */
export function createTextSchema(
  {min, max}: LengthRange,
  normalizeText = normalizeUserText,
): z.ZodString {
  return z
    .string()
    .overwrite(text => (text.length > MAX_RAW_TEXT_LENGTH ? text : normalizeText(text)))
    .max(max, {abort: true})
    .check(({value, issues}) => {
      if (countVisibleCharacters(value) < min) {
        issues.push({
          code: 'too_small',
          origin: 'string',
          minimum: min,
          inclusive: true,
          input: value,
        });
      }
    });
}

/** A text of one line. */
export function createTitleSchema(length: LengthRange): z.ZodString {
  return createTextSchema(length, normalizeTitle);
}

export function createNameSchema(length: LengthRange): z.ZodString {
  return createTextSchema(length, normalizeDisplayName).refine(
    name => countLetters(name) >= MIN_NAME_LETTER_COUNT,
    createRuleOptions('nameLetters'),
  );
}

/** Accepts any input that `normalizeInput` recognizes, and outputs the normalized form. */
export function createNormalizedSchema(
  normalizeInput: (input: string) => string | null,
  rule: ValidationRule,
): z.ZodString {
  return z
    .string()
    .max(MAX_RAW_NUMBER_LENGTH, {abort: true})
    .refine(input => normalizeInput(input) !== null, createRuleOptions(rule))
    .overwrite(input => normalizeInput(input) ?? input);
}

export const idSchema = z.string().regex(/^[A-Za-z0-9-]{1,64}$/);

export function createIdListSchema({min, max}: LengthRange): z.ZodArray<z.ZodString> {
  return z
    .array(idSchema)
    .min(min)
    .max(max)
    .refine(ids => new Set(ids).size === ids.length, createRuleOptions('uniqueItems'));
}

export const mobileNumberSchema = createNormalizedSchema(normalizePhoneNumber, 'mobileNumber');
export const contactNumberSchema = createNormalizedSchema(normalizeContactNumber, 'contactNumber');
export const epochMsSchema = z.int().positive();
export const emptyInputSchema = z.object({});

export const coordinatesSchema = z.object({
  lat: z.number().min(-90).max(90),
  lng: z.number().min(-180).max(180),
});
