import {createFollowUpNotification, type NotificationContent} from '@havali/domain';
import {Timestamp} from 'firebase-admin/firestore';
import {createFollowUpFixture} from '../../../test/support/followUpFixtures';
import {createTestContext, readDocuments} from '../../../test/support/testContext';
import {getNotifications} from './collection';

async function sendAndReadNotification(content: NotificationContent) {
  const {firestore, pushSender} = createTestContext();
  await firestore.runTransaction(async transaction =>
    pushSender.send(transaction, 'user-1', content),
  );
  const [notification] = await readDocuments(getNotifications(firestore));
  return notification;
}

describe('createFirestorePushSender', () => {
  it('stores an unacknowledged follow-up notification without names or phone numbers', async () => {
    const followUp = createFollowUpFixture({id: 'follow-up-1'});

    const notification = await sendAndReadNotification(
      createFollowUpNotification('followUpRequested', 'provider', followUp),
    );

    expect(notification).toEqual({
      id: expect.any(String),
      recipientId: 'user-1',
      recipientRole: 'provider',
      kind: 'followUpRequested',
      followUp: {
        id: 'follow-up-1',
        title: 'Fix the kitchen faucet',
        scheduledAt: Date.parse('2027-01-10T06:30Z'),
        state: 'Pending',
      },
      previous: null,
      actor: 'system',
      isAcknowledged: false,
      createdAt: Date.parse('2027-01-09T08:30Z'),
      smsDueAt: Date.parse('2027-01-09T08:35Z'),
      smsAttemptCount: 0,
      isSmsCounted: false,
      expiresAt: Timestamp.fromDate(new Date('2027-02-08T08:30Z')),
    });
  });

  it.each([
    ['2027-01-09T08:34Z', '2027-01-09T08:32Z'],
    ['2027-01-09T08:31Z', '2027-01-09T08:30Z'],
  ])(
    'schedules the SMS of a request for %s at %s, before it is obsolete',
    async (time, expectedTime) => {
      const followUp = createFollowUpFixture({scheduledAt: Date.parse(time)});

      const notification = await sendAndReadNotification(
        createFollowUpNotification('followUpRequested', 'provider', followUp),
      );

      expect(notification.smsDueAt).toBe(Date.parse(expectedTime));
    },
  );

  it('schedules no SMS for a new review', async () => {
    const notification = await sendAndReadNotification({kind: 'reviewReceived'});

    expect(notification.smsDueAt).toBeNull();
  });
});
