import {createFollowUpFixture} from '../../../test/support/followUpFixtures';
import {deriveFollowUpFields} from './derivedFields';

const REMINDER_TIME = Date.parse('2027-01-10T09:00+03:30');

describe('deriveFollowUpFields', () => {
  it('schedules a reminder whose time is in the future', () => {
    const followUp = createFollowUpFixture({reminderDueAt: null});

    expect(deriveFollowUpFields(followUp, REMINDER_TIME - 1).reminderDueAt).toBe(REMINDER_TIME);
  });

  it('does not schedule a reminder whose time has passed', () => {
    const followUp = createFollowUpFixture({reminderDueAt: null});

    expect(deriveFollowUpFields(followUp, REMINDER_TIME).reminderDueAt).toBeNull();
  });

  it('keeps a reminder that is due but not yet dispatched', () => {
    const followUp = createFollowUpFixture({reminderDueAt: REMINDER_TIME});

    expect(deriveFollowUpFields(followUp, REMINDER_TIME + 1).reminderDueAt).toBe(REMINDER_TIME);
  });

  it('moves a cancelled future item to Past without a reminder', () => {
    const followUp = {...createFollowUpFixture(), state: 'Cancelled' as const};

    expect(deriveFollowUpFields(followUp, REMINDER_TIME - 1)).toMatchObject({
      isUpcoming: false,
      reminderDueAt: null,
    });
  });
});
