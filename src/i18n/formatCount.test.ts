import {formatCount} from './formatCount';

it.each([
  [0, 'fa', '–'],
  [10, 'fa', '۱۰'],
  [0, 'en', '0'],
] as const)('formats %d in %s as %s', (count, language, expected) => {
  expect(formatCount(count, language)).toBe(expected);
});
