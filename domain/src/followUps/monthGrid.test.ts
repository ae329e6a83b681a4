import {getCalendarDate} from '../time/formatting';
import {createMonthGrid} from './monthGrid';

function listDayNumbers(instant, language) {
  return createMonthGrid(Date.parse(instant), language).weeks.map(week =>
    week.map(day => day && getCalendarDate(day, language).day),
  );
}

it('lays out the leap Esfand of 1403 in weeks from Saturday', () => {
  expect(listDayNumbers('2025-03-01T08:00Z', 'fa')).toEqual([
    [null, null, null, null, 1, 2, 3],
    [4, 5, 6, 7, 8, 9, 10],
    [11, 12, 13, 14, 15, 16, 17],
    [18, 19, 20, 21, 22, 23, 24],
    [25, 26, 27, 28, 29, 30, null],
    [null, null, null, null, null, null, null],
  ]);
});

it.each([
  ['a common Esfand', '2027-03-01T08:00Z', 'fa', 29],
  ['a Farvardin that spans six weeks', '2025-04-01T08:00Z', 'fa', 31],
  ['a leap February', '2028-02-10T08:00Z', 'en', 29],
  ['December', '2026-12-31T08:00Z', 'en', 31],
])('includes every day of %s', (_description, instant, language, expectedDayCount) => {
  expect(listDayNumbers(instant, language).flat().filter(Boolean)).toHaveLength(expectedDayCount);
});

it.each([
  ['2027-03-20T20:29Z', '2027-02-19T20:30Z', '2027-03-20T20:30Z'],
  ['2027-03-20T20:30Z', '2027-03-20T20:30Z', '2027-04-20T20:30Z'],
])('changes month at Tehran’s midnight before Nowruz: %s', (instant, start, nextStart) => {
  expect(createMonthGrid(Date.parse(instant), 'fa')).toMatchObject({
    monthStart: Date.parse(start),
    nextMonthStart: Date.parse(nextStart),
  });
});
