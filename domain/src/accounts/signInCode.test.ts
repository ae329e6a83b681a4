import {normalizeSignInCode} from './signInCode';

describe('normalizeSignInCode', () => {
  it.each(['012345', '۰۱۲۳۴۵', '٠١٢٣٤٥', ' 012 345\n', '012-345', '\u200e012345\u200f'])(
    'normalizes %j',
    input => {
      expect(normalizeSignInCode(input)).toBe('012345');
    },
  );

  it.each(['', '12345', '1234567', '12345a', '+12345'])('rejects %j', input => {
    expect(normalizeSignInCode(input)).toBeNull();
  });
});
