import {createFollowUpFixture} from '../../../test/support/followUpFixtures';
import {HOUR_MS} from '../time/durations';
import {deriveFollowUpFields} from './derivedFields';

function getTimeBefore(hourCount: number) {
  return Date.parse('2027-01-10T10:00+03:30') - hourCount * HOUR_MS;
}

describe('deriveFollowUpFields', () => {
  it.each([
    [25, getTimeBefore(24)],
    [24, getTimeBefore(3)],
    [2, getTimeBefore(1)],
    [1, null],
  ])(
    'gives a new item with a 1-day lead, %i hours ahead, the reminder time %s',
    (hourCount, expectedTime) => {
      const source = createFollowUpFixture({leadMinutes: 1440});

      expect(deriveFollowUpFields(source, getTimeBefore(hourCount)).reminderDueAt).toBe(
        expectedTime,
      );
    },
  );

  it.each([
    ['Pending', {state: 'Confirmed'}, getTimeBefore(3)],
    ['Pending', {note: 'Third bell'}, null],
    ['Confirmed', {note: 'Third bell'}, null],
    ['Confirmed', {leadMinutes: 60}, getTimeBefore(1)],
    ['Confirmed', {scheduledAt: getTimeBefore(1)}, getTimeBefore(4)],
  ])(
    'gives a %s item whose 1-day lead was dispatched, after %j, the reminder time %s',
    (state, changes, expectedTime) => {
      const previous = createFollowUpFixture({state, leadMinutes: 1440, reminderDueAt: null});

      const followUp = deriveFollowUpFields({...previous, ...changes}, getTimeBefore(20), previous);

      expect(followUp.reminderDueAt).toBe(expectedTime);
    },
  );

  it('keeps a reminder that is due but not yet dispatched', () => {
    const previous = createFollowUpFixture({state: 'Confirmed'});

    expect(deriveFollowUpFields(previous, getTimeBefore(1) + 1, previous).reminderDueAt).toBe(
      getTimeBefore(1),
    );
  });

  it('moves a cancelled future item to Past without a reminder', () => {
    const previous = createFollowUpFixture();

    expect(
      deriveFollowUpFields({...previous, state: 'Cancelled'}, getTimeBefore(2), previous),
    ).toMatchObject({isUpcoming: false, reminderDueAt: null});
  });
});
