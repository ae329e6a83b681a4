import {findScheduleError, getReminderTime, isDaySchedulable} from './schedule';

describe('findScheduleError', () => {
  it.each([
    ['2027-01-09T08:29Z', 'timeInPast'],
    ['2027-01-09T08:30Z', 'timeInPast'],
    ['2027-01-09T08:31Z', null],
    ['2027-04-09T08:30Z', null],
    ['2027-04-09T08:31Z', 'timeTooFarAhead'],
  ])('for scheduledAt %s returns %s', (scheduledAt, expectedCode) => {
    const now = Date.parse('2027-01-09T08:30Z');

    expect(findScheduleError(Date.parse(scheduledAt), now)).toBe(expectedCode);
  });
});

describe('getReminderTime', () => {
  it.each([
    ['within a day', '2027-01-10T10:00+03:30', 60, '2027-01-10T09:00+03:30'],
    ["across Tehran's midnight", '2027-01-10T01:00+03:30', 180, '2027-01-09T22:00+03:30'],
    ['across Nowruz', '2027-03-21T10:00+03:30', 1440, '2027-03-20T10:00+03:30'],
    ['across the abolished clock change', '2027-03-22T10:00+03:30', 1440, '2027-03-21T10:00+03:30'],
  ] as const)('subtracts leadMinutes %s', (_title, scheduledAt, leadMinutes, expectedTime) => {
    const reminderTime = getReminderTime({scheduledAt: Date.parse(scheduledAt), leadMinutes});

    expect(reminderTime).toBe(Date.parse(expectedTime));
  });
});

it.each([
  ['2027-01-08T20:29Z', false],
  ['2027-01-08T20:30Z', true],
  ['2027-04-09T20:29Z', true],
  ['2027-04-09T20:30Z', false],
])('on 9 January, isDaySchedulable for %s is %s', (instant, expectedResult) => {
  expect(isDaySchedulable(Date.parse(instant), Date.parse('2027-01-09T08:30Z'))).toBe(
    expectedResult,
  );
});
