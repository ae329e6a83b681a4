import {convertToTehranTime} from '../time/tehranTime';
import {getAvailability} from './availability';

const DATES = {
  Saturday: '2027-01-09',
  Sunday: '2027-01-10',
  Thursday: '2027-01-14',
  Friday: '2027-01-15',
};
const DAY_SHIFT = {opensAt: 480, closesAt: 1080};
const NIGHT_SHIFT = {opensAt: 1320, closesAt: 120};
const FULL_DAY = {opensAt: 0, closesAt: 1440};

function createTime(weekday, time) {
  return convertToTehranTime(Date.parse(`${DATES[weekday]}T${time}+03:30`));
}

function getAvailabilityAt(workingHours, weekday, time) {
  return getAvailability({workingHours, isAway: false}, createTime(weekday, time));
}

describe('getAvailability', () => {
  it('is away during working hours when isAway is set', () => {
    const provider = {workingHours: Array(7).fill(FULL_DAY), isAway: true};

    expect(getAvailability(provider, createTime('Saturday', '12:00'))).toEqual({kind: 'away'});
  });

  it.each([[null], [Array(7).fill(null)]])('is unknown when workingHours is %j', workingHours => {
    expect(getAvailabilityAt(workingHours, 'Saturday', '12:00')).toEqual({kind: 'unknown'});
  });

  it.each([
    ['Saturday', '07:59', {kind: 'closed', dayOffset: 0, opensAt: 480}],
    ['Saturday', '08:00', {kind: 'open'}],
    ['Saturday', '17:59', {kind: 'open'}],
    ['Saturday', '18:00', {kind: 'closed', dayOffset: 1, opensAt: 480}],
    ['Thursday', '19:00', {kind: 'closed', dayOffset: 2, opensAt: 480}],
    ['Friday', '12:00', {kind: 'closed', dayOffset: 1, opensAt: 480}],
  ])('evaluates 08:00–18:00 except Fridays on %s at %s', (weekday, time, expected) => {
    const workingHours = [...Array(6).fill(DAY_SHIFT), null];

    expect(getAvailabilityAt(workingHours, weekday, time)).toEqual(expected);
  });

  it.each([
    ['Friday', '01:00', {kind: 'closed', dayOffset: 0, opensAt: 1320}],
    ['Friday', '23:59', {kind: 'open'}],
    ['Saturday', '00:00', {kind: 'open'}],
    ['Saturday', '01:59', {kind: 'open'}],
    ['Saturday', '02:00', {kind: 'closed', dayOffset: 6, opensAt: 1320}],
  ])('evaluates Friday 22:00–02:00 on %s at %s', (weekday, time, expected) => {
    const workingHours = [...Array(6).fill(null), NIGHT_SHIFT];

    expect(getAvailabilityAt(workingHours, weekday, time)).toEqual(expected);
  });

  it.each([
    ['Saturday', '00:00', {kind: 'open'}],
    ['Saturday', '23:59', {kind: 'open'}],
    ['Sunday', '00:00', {kind: 'open'}],
    ['Friday', '00:00', {kind: 'closed', dayOffset: 1, opensAt: 0}],
  ])('evaluates 00:00–24:00 except Fridays on %s at %s', (weekday, time, expected) => {
    const workingHours = [...Array(6).fill(FULL_DAY), null];

    expect(getAvailabilityAt(workingHours, weekday, time)).toEqual(expected);
  });

  it.each([
    ['Saturday', '00:30', {kind: 'open'}],
    ['Saturday', '19:00', {kind: 'closed', dayOffset: 0, opensAt: 1200}],
    ['Saturday', '20:00', {kind: 'open'}],
    ['Friday', '07:59', {kind: 'open'}],
    ['Friday', '08:00', {kind: 'closed', dayOffset: 0, opensAt: 1200}],
  ])('adds night calls to 08:00–18:00 except Fridays on %s at %s', (weekday, time, expected) => {
    const workingHours = [...Array(6).fill(DAY_SHIFT), null];
    const provider = {workingHours, isAway: false, acceptsNightCalls: true};

    expect(getAvailability(provider, createTime(weekday, time))).toEqual(expected);
  });

  it('is away at night when isAway and acceptsNightCalls are set', () => {
    const provider = {workingHours: null, isAway: true, acceptsNightCalls: true};

    expect(getAvailability(provider, createTime('Saturday', '00:30'))).toEqual({kind: 'away'});
  });

  it('returns next week when the only working day has ended', () => {
    const workingHours = [DAY_SHIFT, ...Array(6).fill(null)];

    expect(getAvailabilityAt(workingHours, 'Saturday', '20:00')).toEqual({
      kind: 'closed',
      dayOffset: 7,
      opensAt: 480,
    });
  });
});
