import {
  convertToJalaliDate,
  convertToTehranTime,
  getTehranDayKey,
  getTehranDayStart,
} from './tehranTime';

describe('convertToJalaliDate', () => {
  it.each([
    ['2025-03-20T08:00Z', {year: 1403, month: 12, day: 30}],
    ['2025-03-20T20:29Z', {year: 1403, month: 12, day: 30}],
    ['2025-03-20T20:30Z', {year: 1404, month: 1, day: 1}],
    ['2027-03-21T08:00Z', {year: 1406, month: 1, day: 1}],
  ])('converts %s', (instant, expectedDate) => {
    expect(convertToJalaliDate(new Date(instant))).toEqual(expectedDate);
  });
});

describe('convertToTehranTime', () => {
  it('applies no daylight saving time in summer', () => {
    expect(convertToTehranTime(Date.parse('2027-06-01T06:30Z')).minuteOfDay).toBe(600);
  });

  it.each([
    ['2027-01-09T08:00Z', 0],
    ['2027-01-15T08:00Z', 6],
  ])('gives %s the weekdayIndex %i', (instant, expectedIndex) => {
    expect(convertToTehranTime(Date.parse(instant)).weekdayIndex).toBe(expectedIndex);
  });
});

describe('getTehranDayStart', () => {
  it('returns the midnight in Tehran that is dayOffset days ahead', () => {
    expect(getTehranDayStart(Date.parse('2027-01-09T21:00Z'), 1)).toBe(
      Date.parse('2027-01-10T20:30Z'),
    );
  });
});

describe('getTehranDayKey', () => {
  it('advances at midnight in Tehran', () => {
    expect(getTehranDayKey(Date.parse('2027-01-09T20:30Z'))).toBe('2027-01-10');
  });
});
