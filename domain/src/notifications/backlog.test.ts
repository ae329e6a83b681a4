import {createFollowUpFixture} from '../../../test/support/followUpFixtures';
import {
  createAccountNotificationFixture,
  createFollowUpNotificationFixture,
} from '../../../test/support/notificationFixtures';
import {HOUR_MS} from '../time/durations';
import {listCurrentNotifications} from './backlog';

const NOW = Date.parse('2027-01-09T08:30Z');

it('keeps the latest notification of each follow-up', () => {
  const followUp = createFollowUpFixture();
  const backlog = [
    createFollowUpNotificationFixture('followUpConfirmed', followUp),
    createFollowUpNotificationFixture('followUpCancelled', followUp),
    createFollowUpNotificationFixture('followUpCancelled', createFollowUpFixture()),
  ];

  expect(listCurrentNotifications(backlog, NOW)).toEqual(backlog.slice(1));
});

it('keeps the latest notification of each account kind', () => {
  const backlog = ['supportReplied', 'supportReplied', 'reviewReceived'].map(kind =>
    createAccountNotificationFixture(kind),
  );

  expect(listCurrentNotifications(backlog, NOW)).toEqual(backlog.slice(1));
});

it.each([
  ['followUpReminder', 1, 1],
  ['followUpReminder', 0, 0],
  ['followUpNudge', 0, 0],
  ['followUpRequested', 0, 0],
  ['followUpCancelled', -23, 1],
  ['followUpCancelled', -24, 0],
])('reduces one %s for a follow-up in %i hours to %i', (kind, hourOffset, expectedCount) => {
  const followUp = createFollowUpFixture({scheduledAt: NOW + hourOffset * HOUR_MS});
  const backlog = [createFollowUpNotificationFixture(kind, followUp)];

  expect(listCurrentNotifications(backlog, NOW)).toHaveLength(expectedCount);
});
