import {createFollowUpFixture} from '../../../test/support/followUpFixtures';
import {DAY_MS, MINUTE_MS} from '../time/durations';
import {findConflictingItem} from './conflicts';

const VISIT = createFollowUpFixture();

it.each([
  ['Confirmed', 0, true],
  ['Confirmed', -59, true],
  ['Confirmed', 59, true],
  ['Confirmed', 60, false],
  ['Pending', 0, false],
  ['Cancelled', 0, false],
])('a %s follow-up %i minutes away conflicts: %s', (state, minuteOffset, isExpected) => {
  const item = createFollowUpFixture({
    state,
    scheduledAt: VISIT.scheduledAt + minuteOffset * MINUTE_MS,
  });

  expect(findConflictingItem(VISIT, [item]) === item).toBe(isExpected);
});

it('returns the nearest agenda entry', () => {
  const entries = [45, -15].map(offset => ({
    id: `entry${offset}`,
    scheduledAt: VISIT.scheduledAt + offset * MINUTE_MS,
  }));

  expect(findConflictingItem(VISIT, entries).id).toBe('entry-15');
});

it('ignores the visit itself', () => {
  expect(findConflictingItem(VISIT, [{...VISIT, state: 'Confirmed'}])).toBeUndefined();
});

it('counts a time that was proposed to another customer', () => {
  const request = createFollowUpFixture({
    scheduledAt: VISIT.scheduledAt + DAY_MS,
    proposedTime: VISIT.scheduledAt,
  });

  expect(findConflictingItem(VISIT, [request]).id).toBe(request.id);
});
