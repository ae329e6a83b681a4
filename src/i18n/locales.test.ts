import {CATEGORIES, createCategoryIndex, searchCategories} from '@havali/domain';
import {en} from './locales/en';
import {fa} from './locales/fa';

function flattenMessages(messages: object, prefix = ''): [string, string][] {
  return Object.entries(messages).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[`${prefix}${key}`, value]]
      : flattenMessages(value, `${prefix}${key}.`),
  );
}

function getPlaceholdersByKey(messages: object) {
  return Object.fromEntries(
    flattenMessages(messages).map(([key, text]) => [key, new Set(text.match(/{{.*?}}/g))]),
  );
}

it('has the same keys and placeholders in both languages', () => {
  expect(getPlaceholdersByKey(fa)).toEqual(getPlaceholdersByKey(en));
});

it.each([
  ['Latin digits', /\d/],
  ['Arabic kaf or yeh', /[كي]/],
  ['«پیگیری», which is not the term for a follow-up', /پیگیری/],
  ['an unformatted count', /{{count}}/],
])('has no Persian message with %s', (_description, pattern) => {
  expect(flattenMessages(fa).filter(([, text]) => pattern.test(text))).toEqual([]);
});

it.each([
  ['en', en],
  ['fa', fa],
])(
  "starts no %s sentence with a name, whose script would set the sentence's direction",
  (_language, messages) => {
    expect(flattenMessages(messages).filter(([, text]) => /^{{name}} /.test(text))).toEqual([]);
  },
);

it('suggests only searches that have results', () => {
  const index = createCategoryIndex(CATEGORIES);
  const queries = [...fa.search.examples, ...en.search.examples];

  expect(queries.filter(query => searchCategories(index, query).length === 0)).toEqual([]);
});
