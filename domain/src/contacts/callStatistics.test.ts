import {summarizeCallStatistics} from './callStatistics';

const NOW = Date.parse('2027-01-09T12:00+03:30');

describe('summarizeCallStatistics', () => {
  it('totals today and the 29 days before it', () => {
    const callerCountsByDay = {'2026-12-10': 100, '2026-12-11': 3, '2027-01-09': 2};

    expect(summarizeCallStatistics({callerCountsByDay}, NOW).totalCount).toBe(5);
  });

  it('lists the last 7 days oldest first, with 0 for a day without calls', () => {
    const callerCountsByDay = {'2027-01-02': 9, '2027-01-03': 1, '2027-01-08': 4};

    const {recentDays} = summarizeCallStatistics({callerCountsByDay}, NOW);

    expect(recentDays.map(day => day.callerCount)).toEqual([1, 0, 0, 0, 0, 4, 0]);
  });

  it('starts a new day at midnight in Tehran', () => {
    const midnight = Date.parse('2027-01-09T20:30Z');

    const {recentDays} = summarizeCallStatistics({callerCountsByDay: {'2027-01-10': 2}}, midnight);

    expect(recentDays.at(-1)).toEqual({dayStart: midnight, callerCount: 2});
  });

  it('totals 0 without a statistics document', () => {
    expect(summarizeCallStatistics(null, NOW).totalCount).toBe(0);
  });
});
