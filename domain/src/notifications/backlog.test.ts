import {createFollowUpFixture} from '../../../test/support/followUpFixtures';
import {
  createAccountNotificationFixture,
  createFollowUpNotificationFixture,
} from '../../../test/support/notificationFixtures';
import {DAY_MS} from '../time/durations';
import {getObsoleteTime, listCurrentNotifications} from './backlog';

const FOLLOW_UP = createFollowUpFixture();

describe('listCurrentNotifications', () => {
  it.each([
    [['supportReplied', 'supportReplied'], ['supportReplied']],
    [['providerSuspended', 'providerReinstated'], ['providerReinstated']],
    [
      ['identityRejected', 'supportReplied', 'identityApproved'],
      ['supportReplied', 'identityApproved'],
    ],
    [
      ['licenseRejected', 'licenseApproved'],
      ['licenseRejected', 'licenseApproved'],
    ],
  ])('reduces %j to %j', (kinds, expectedKinds) => {
    const backlog = kinds.map(kind => createAccountNotificationFixture(kind));

    expect(listCurrentNotifications(backlog).map(({kind}) => kind)).toEqual(expectedKinds);
  });

  it('keeps the reminders of two follow-ups', () => {
    const backlog = [FOLLOW_UP, createFollowUpFixture()].map(followUp =>
      createFollowUpNotificationFixture('followUpReminder', followUp),
    );

    expect(listCurrentNotifications(backlog)).toEqual(backlog);
  });
});

describe('getObsoleteTime', () => {
  it.each([
    ['followUpReminder', 0],
    ['followUpNudge', 0],
    ['followUpRequested', 0],
    ['followUpCancelled', DAY_MS],
  ])('is for %s %i ms after scheduledAt', (kind, expectedDelayMs) => {
    const notification = createFollowUpNotificationFixture(kind, FOLLOW_UP);

    expect(getObsoleteTime(notification)).toBe(FOLLOW_UP.scheduledAt + expectedDelayMs);
  });

  it('follows the previous time of a follow-up that was moved forward', () => {
    const previous = {...FOLLOW_UP, scheduledAt: FOLLOW_UP.scheduledAt + 5 * DAY_MS};
    const notification = {
      ...createFollowUpNotificationFixture('followUpMoved', FOLLOW_UP),
      previous,
    };

    expect(getObsoleteTime(notification)).toBe(previous.scheduledAt + DAY_MS);
  });
});
