import {createFollowUpFixture} from '../../../test/support/followUpFixtures';
import {HOUR_MS, MINUTE_MS} from '../time/durations';
import {listExpectedAlarms} from './alarms';

const NOW = Date.parse('2027-01-09T12:00+03:30');
const SCHEDULED_AT = Date.parse('2027-01-10T10:00+03:30');

describe('listExpectedAlarms', () => {
  it.each([
    [{state: 'Confirmed'}, [SCHEDULED_AT - HOUR_MS]],
    [{state: 'Pending'}, [SCHEDULED_AT - HOUR_MS]],
    [{state: 'Pending', leadMinutes: 1440, reminderDueAt: null}, [SCHEDULED_AT - 3 * HOUR_MS]],
    [{state: 'Confirmed', leadMinutes: 1440, reminderDueAt: null}, []],
    [{state: 'Cancelled'}, []],
    [{state: 'Done'}, []],
  ])('gives a follow-up with %j the times %j', (fields, expectedTimes) => {
    const alarms = listExpectedAlarms([createFollowUpFixture(fields)], NOW);

    expect(alarms.map(({at}) => at)).toEqual(expectedTimes);
  });

  it('keeps the earliest 50', () => {
    const followUps = Array.from({length: 51}, (_, index) =>
      createFollowUpFixture({scheduledAt: SCHEDULED_AT + index * MINUTE_MS}),
    );

    const alarms = listExpectedAlarms(followUps.toReversed(), NOW);

    expect(alarms.map(({itemId}) => itemId)).toEqual(followUps.slice(0, 50).map(({id}) => id));
  });
});
