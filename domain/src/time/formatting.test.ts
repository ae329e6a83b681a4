import {formatDateWithYear, formatTime} from './formatting';

const INSTANT = Date.parse('2027-01-10T05:35Z');

describe('formatDateWithYear', () => {
  it.each([
    ['fa', '۲۰ دی ۱۴۰۵'],
    ['en', '10 Jan 2027'],
  ] as const)('uses the calendar of language %s', (language, expectedText) => {
    expect(formatDateWithYear(INSTANT, language)).toBe(expectedText);
  });
});

describe('formatTime', () => {
  it.each([
    ['fa', '۹:۰۵'],
    ['en', '9:05'],
  ] as const)('shows the time in Tehran in language %s', (language, expectedText) => {
    expect(formatTime(INSTANT, language)).toBe(expectedText);
  });
});
