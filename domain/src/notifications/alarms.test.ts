import {createFollowUpFixture} from '../../../test/support/followUpFixtures';
import {HOUR_MS} from '../time/durations';
import {getLocalNotificationId, listExpectedAlarms} from './alarms';
import {createFollowUpNotification} from './content';

const NOW = Date.parse('2027-01-09T08:30Z');
const REMINDER_TIME = Date.parse('2027-01-10T09:00+03:30');
const USER = {id: 'user-1', areNotificationsEnabled: true};

describe('listExpectedAlarms', () => {
  it('sets the alarm at the reminder time', () => {
    const followUp = createFollowUpFixture({
      id: 'follow-up-1',
      customerId: USER.id,
      state: 'Confirmed',
    });

    expect(listExpectedAlarms([followUp], USER, NOW)).toMatchObject([
      {id: 'reminder-follow-up-1-1799559000000', at: REMINDER_TIME},
    ]);
  });

  it.each([
    ['Confirmed', 'customerId', ['followUpReminder']],
    ['Confirmed', 'providerUserId', ['followUpReminder']],
    ['Pending', 'customerId', []],
    ['Pending', 'providerUserId', ['followUpNudge']],
    ['Cancelled', 'providerUserId', []],
    ['Declined', 'providerUserId', []],
    ['Done', 'customerId', []],
  ] as const)('for a %s item with the user as %s lists %j', (state, field, expectedKinds) => {
    const followUp = createFollowUpFixture({state, [field]: USER.id});

    const alarms = listExpectedAlarms([followUp], USER, NOW);

    expect(alarms.map(alarm => alarm.content.kind)).toEqual(expectedKinds);
  });

  it('omits an alarm whose time has passed', () => {
    const followUp = createFollowUpFixture({customerId: USER.id, state: 'Confirmed'});

    expect(listExpectedAlarms([followUp], USER, REMINDER_TIME)).toEqual([]);
  });

  it('lists nothing when notifications are disabled', () => {
    const followUp = createFollowUpFixture({customerId: USER.id, state: 'Confirmed'});
    const user = {...USER, areNotificationsEnabled: false};

    expect(listExpectedAlarms([followUp], user, NOW)).toEqual([]);
  });

  it('orders by reminder time instead of scheduledAt', () => {
    const followUps = [
      createFollowUpFixture({
        id: 'short-lead',
        providerUserId: USER.id,
        scheduledAt: NOW + 10 * HOUR_MS,
        leadMinutes: 60,
      }),
      createFollowUpFixture({
        id: 'long-lead',
        providerUserId: USER.id,
        scheduledAt: NOW + 25 * HOUR_MS,
        leadMinutes: 1440,
      }),
    ];

    const alarms = listExpectedAlarms(followUps, USER, NOW);

    expect(alarms.map(alarm => alarm.content.followUp.id)).toEqual(['long-lead', 'short-lead']);
  });

  it('keeps the earliest 50 of 60 alarms', () => {
    const followUps = Array.from({length: 60}, (_, index) =>
      createFollowUpFixture({providerUserId: USER.id, scheduledAt: NOW + (61 - index) * HOUR_MS}),
    );

    const alarms = listExpectedAlarms(followUps, USER, NOW);

    expect(alarms).toHaveLength(50);
    expect(alarms[49].at).toBe(NOW + 50 * HOUR_MS);
  });
});

describe('getLocalNotificationId', () => {
  it.each([
    ['followUpReminder', 'reminder-follow-up-1-1799559000000'],
    ['followUpNudge', 'reminder-follow-up-1-1799559000000'],
    ['followUpEdited', 'notification-1'],
  ] as const)('for kind %s returns %s', (kind, expectedId) => {
    const notification = {
      ...createFollowUpNotification(kind, 'provider', createFollowUpFixture({id: 'follow-up-1'})),
      id: 'notification-1',
      recipientId: USER.id,
      isAcknowledged: false,
      createdAt: NOW,
    };

    expect(getLocalNotificationId(notification)).toBe(expectedId);
  });
});
