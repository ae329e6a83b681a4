import {z} from 'zod';
import {normalizeContactNumber, normalizePhoneNumber} from './text/phoneNumber';

/** Identifies a failed custom check in `issue.params.rule`; the app translates it. */
export type ValidationRule =
  'mobileNumber' | 'contactNumber' | 'signInCode' | 'uniqueItems' | 'distinctTimes';

export interface LengthRange {
  min: number;
  max: number;
}

const MAX_RAW_NUMBER_LENGTH = 64;

export function createRuleOptions(rule: ValidationRule): {params: {rule: ValidationRule}} {
  return {params: {rule}};
}

/** User text is stored as typed, apart from surrounding whitespace. */
export function createTextSchema({min, max}: LengthRange): z.ZodString {
  return z.string().trim().min(min).max(max);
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
