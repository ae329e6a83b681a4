import {splitAtMidnight} from './weeklyHours';

it('keeps a day shift as one range', () => {
  expect(splitAtMidnight({opensAt: 480, closesAt: 1080})).toEqual([{opensAt: 480, closesAt: 1080}]);
});

it('splits a night shift at midnight', () => {
  expect(splitAtMidnight({opensAt: 1200, closesAt: 120})).toEqual([
    {opensAt: 0, closesAt: 120},
    {opensAt: 1200, closesAt: 1440},
  ]);
});
