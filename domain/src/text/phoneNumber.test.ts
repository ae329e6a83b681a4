import fc from 'fast-check';
import {convertToPersianDigits} from './digits';
import {groupPhoneDigits, normalizeContactNumber, normalizePhoneNumber} from './phoneNumber';

describe('normalizePhoneNumber', () => {
  it.each([
    '09123456789',
    '۰۹۱۲۳۴۵۶۷۸۹',
    '٠٩١٢٣٤٥٦٧٨٩',
    '0912 345 6789',
    '0912-345-6789',
    '+98 912 345 6789',
    '+98 (0)912 345 6789',
    '00989123456789',
    '989123456789',
    '9123456789',
    '\u061c۰۹۱۲۳۴۵۶۷۸۹',
    '\u202a+98 912 345 6789\u202c',
  ])('normalizes %j', input => {
    expect(normalizePhoneNumber(input)).toBe('09123456789');
  });

  it.each(['', '0912345678', '091234567890', '02123456789', '+1 912 345 6789', '0912345678x'])(
    'rejects %j',
    input => {
      expect(normalizePhoneNumber(input)).toBeNull();
    },
  );

  it('restores any mobile number from its grouped Persian form', () => {
    fc.assert(
      fc.property(fc.stringMatching(/^09\d{9}$/), phone => {
        expect(normalizePhoneNumber(convertToPersianDigits(groupPhoneDigits(phone)))).toBe(phone);
      }),
      {seed: 1},
    );
  });
});

describe('normalizeContactNumber', () => {
  it('accepts a landline with its area code', () => {
    expect(normalizeContactNumber('(۰۲۱) ۲۳۴۵-۶۷۸۹')).toBe('02123456789');
  });

  it('rejects a landline without an area code', () => {
    expect(normalizeContactNumber('23456789')).toBeNull();
  });
});

describe('groupPhoneDigits', () => {
  it.each([
    ['09123456789', '0912 345 6789'],
    ['02123456789', '021 2345 6789'],
  ])('groups %s as %s', (phone, expectedText) => {
    expect(groupPhoneDigits(phone)).toBe(expectedText);
  });
});
