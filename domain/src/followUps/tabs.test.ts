import {createFollowUpFixture} from '../../../test/support/followUpFixtures';
import {HOUR_MS} from '../time/durations';
import {groupFollowUpsByTab} from './tabs';

const NOW = Date.parse('2027-01-09T08:30Z');

it('sorts upcoming items earliest first and past items latest first', () => {
  const [first, second, third, fourth] = [-2, -1, 1, 2].map(hourOffset =>
    createFollowUpFixture({scheduledAt: NOW + hourOffset * HOUR_MS}),
  );

  expect(groupFollowUpsByTab([fourth, first, third, second], NOW)).toEqual({
    upcoming: [third, fourth],
    past: [second, first],
  });
});

it('lists a missed item under past before the sweep has stored it', () => {
  const followUp = createFollowUpFixture({
    state: 'Confirmed',
    scheduledAt: NOW - 25 * HOUR_MS,
    isUpcoming: true,
  });

  expect(groupFollowUpsByTab([followUp], NOW)).toEqual({upcoming: [], past: [followUp]});
});

it('keeps only the latest version of an item', () => {
  const pendingVersion = createFollowUpFixture({id: 'follow-up-1'});
  const cancelledVersion = createFollowUpFixture({
    id: 'follow-up-1',
    state: 'Cancelled',
    updatedAt: NOW + 1,
  });

  expect(groupFollowUpsByTab([cancelledVersion, pendingVersion], NOW)).toEqual({
    upcoming: [],
    past: [cancelledVersion],
  });
});
