// Values that pass a schema and so reach the handler and Firestore.
import {AppError, CALLABLE_SCHEMAS} from '@havali/domain';
import {serializeDatabase} from '../support/serializeDatabase';
import {callAsAuthorizedUser, createInputContext} from './inputContext';
import {INPUT_FIELDS, createInput, isValueAccepted} from './inputFields';

// A text field's maxLength can cut an emoji between its two surrogates.
const TRUNCATED_TEXT = 'Thirty characters, then a cut \ud83d';

const EXTREME_NUMBERS = [
  -Infinity,
  -Number.MAX_VALUE,
  Number.MIN_SAFE_INTEGER,
  -0,
  Number.MIN_VALUE,
  1,
  Number.MAX_SAFE_INTEGER,
  Number.MAX_VALUE,
  Infinity,
  NaN,
];

const OPTIONAL_FIELDS = INPUT_FIELDS.filter(field => isValueAccepted(field, undefined));
// A search query is never stored.
const TEXT_FIELDS = INPUT_FIELDS.filter(
  field => isValueAccepted(field, TRUNCATED_TEXT) && field.name !== 'findProviders',
);
const NUMBER_CASES = INPUT_FIELDS.flatMap(field =>
  EXTREME_NUMBERS.filter(value => isValueAccepted(field, value)).map(value => ({field, value})),
);

// The callable SDK sends undefined as null.
it.each(OPTIONAL_FIELDS)('accepts null as the optional $label', field => {
  const result = CALLABLE_SCHEMAS[field.name].safeParse(createInput(field, null));

  expect(result.error).toBeUndefined();
});

it.each(TEXT_FIELDS)('stores a lone surrogate in $label as one U+FFFD', async field => {
  const context = await createInputContext();

  await callAsAuthorizedUser(context, field.name, createInput(field, TRUNCATED_TEXT));

  expect(await serializeDatabase(context)).toContain('"Thirty characters, then a cut \ufffd"');
});

it.each(NUMBER_CASES)(
  'has no internal error for $value as $field.label',
  async ({field, value}) => {
    const context = await createInputContext();

    const [{reason}] = await Promise.allSettled([
      callAsAuthorizedUser(context, field.name, createInput(field, value)),
    ]);

    expect([undefined, expect.any(AppError)]).toContainEqual(reason);
  },
);
