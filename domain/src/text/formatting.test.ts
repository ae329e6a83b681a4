import {formatNumber, formatPhoneNumber} from './formatting';

describe('formatNumber', () => {
  it.each([
    [128, 'fa', 0, '۱۲۸'],
    [4.5, 'fa', 1, '۴٫۵'],
    [2, 'en', 1, '2.0'],
  ] as const)(
    'formats %d in %s with %i fraction digits',
    (value, language, digitCount, expectedText) => {
      expect(formatNumber(value, language, digitCount)).toBe(expectedText);
    },
  );
});

describe('formatPhoneNumber', () => {
  it('isolates the Persian digit groups as left-to-right text', () => {
    expect(formatPhoneNumber('09123456789', 'fa')).toBe('\u2066۰۹۱۲\u00a0۳۴۵\u00a0۶۷۸۹\u2069');
  });
});
