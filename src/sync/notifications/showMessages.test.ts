import {MINUTE_MS} from '@havali/domain';
import {FakePushService} from '../../../dev/FakePushService';
import {createFollowUpFixture} from '../../../test/support/followUpFixtures';
import {
  createAccountNotificationFixture,
  createFollowUpNotificationFixture,
} from '../../../test/support/notificationFixtures';
import {reconcileAlarms} from './reconcileAlarms';
import {showMessages} from './showMessages';

const REMINDER_TIME = Date.parse('2027-01-10T05:30Z');

function createReminderScenario() {
  const pushService = new FakePushService();
  const followUp = createFollowUpFixture({state: 'Confirmed'});
  const user = {id: followUp.customerId, language: 'en', areNotificationsEnabled: true};
  const reminder = createFollowUpNotificationFixture('followUpReminder', followUp);
  return {
    pushService,
    syncAlarms: (followUps = [followUp]) =>
      reconcileAlarms(pushService, followUps, user, REMINDER_TIME - MINUTE_MS),
    receiveReminder: () => showMessages(pushService, [reminder], 'en', REMINDER_TIME),
  };
}

describe('a reminder alerts once', () => {
  it('when the alarm fires before the server’s message arrives', async () => {
    const {pushService, syncAlarms, receiveReminder} = createReminderScenario();
    await syncAlarms();
    pushService.fireDueAlarms(REMINDER_TIME);

    await receiveReminder();

    expect(pushService.alerts).toHaveLength(1);
  });

  it('when the system delays the alarm', async () => {
    const {pushService, syncAlarms, receiveReminder} = createReminderScenario();
    await syncAlarms();
    await receiveReminder();

    pushService.fireDueAlarms(REMINDER_TIME);

    expect(pushService.alerts).toHaveLength(1);
  });

  it('when a phone whose clock is behind syncs after the server’s message', async () => {
    const {pushService, syncAlarms, receiveReminder} = createReminderScenario();
    await receiveReminder();
    await syncAlarms();

    pushService.fireDueAlarms(REMINDER_TIME);

    expect(pushService.alerts).toHaveLength(1);
  });

  it('when its alarm was cancelled', async () => {
    const {pushService, syncAlarms, receiveReminder} = createReminderScenario();
    await syncAlarms();
    await syncAlarms([]);

    await receiveReminder();

    expect(pushService.alerts).toHaveLength(1);
  });

  it('when the message arrives again after a failed acknowledgement', async () => {
    const {pushService, receiveReminder} = createReminderScenario();
    await receiveReminder();

    await receiveReminder();

    expect(pushService.alerts).toHaveLength(1);
  });
});

it.each([
  ['supportReplied', 'Support replied', 'havali://support'],
  ['identityApproved', 'Your identity is verified', 'havali://dashboard'],
  ['reviewReceived', 'You have a new review', 'havali://dashboard'],
])('shows %s as "%s" with the link %s', async (kind, title, url) => {
  const pushService = new FakePushService();

  await showMessages(pushService, [createAccountNotificationFixture(kind)], 'en', REMINDER_TIME);

  expect(pushService.alerts).toMatchObject([{title, url}]);
});
