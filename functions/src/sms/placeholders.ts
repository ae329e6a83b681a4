import type {SmsMessage} from '../core/dependencies';
import {SmsRefusedError} from './SmsRefusedError';

export type PlaceholderValues = Map<string, string>;

const PLACEHOLDER_PATTERN = /\{([\w.]+)\}/g;

export const PARAMETER_PREFIX = 'parameters.';

/** Their values are printable ASCII, which is all that an HTTP header can carry. */
export const ASCII_PLACEHOLDER_NAMES = [
  'apiKey',
  'phone',
  'internationalPhone',
  'templateName',
  'language',
  'idempotencyKey',
];

export function listPlaceholderNames(template: string): string[] {
  return [...template.matchAll(PLACEHOLDER_PATTERN)].map(([, name]) => name);
}

export function createPlaceholderValues(
  {parameters, ...fields}: SmsMessage,
  apiKey: string,
): PlaceholderValues {
  return new Map([
    ...Object.entries({...fields, apiKey, internationalPhone: `98${fields.phone.slice(1)}`}),
    ...Object.entries(parameters).map(([name, value]) => [PARAMETER_PREFIX + name, value] as const),
  ]);
}

/** Substitutes in one pass, so that a placeholder inside a value stays text. */
export function fillPlaceholders(
  template: string,
  values: PlaceholderValues,
  escapeValue: (value: string) => string = String,
): string {
  return template.replace(PLACEHOLDER_PATTERN, (placeholder, name: string) => {
    const value = values.get(name);
    if (value === undefined) {
      throw new SmsRefusedError(`The message has no value for ${placeholder}`);
    }
    return escapeValue(value);
  });
}
