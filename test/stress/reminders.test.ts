import {MINUTE_MS} from '@havali/domain';
import {dispatchReminders} from '../../functions/src/followUps/dispatchReminders';
import {getNotifications} from '../../functions/src/notifications/collection';
import {REMINDER_TIME} from '../support/followUpContext';
import {createFollowUpFixture} from '../support/followUpFixtures';
import {createTestContext, readDocuments} from '../support/testContext';

jest.setTimeout(10 * MINUTE_MS);

describe('dispatchReminders under load', () => {
  it('reminds each party once when 5,000 follow-ups are due in one minute', async () => {
    const context = createTestContext();
    const writer = context.firestore.bulkWriter();
    for (let index = 0; index < 5000; index++) {
      const followUp = createFollowUpFixture({state: 'Confirmed'});
      writer.create(context.collections.followUps.doc(followUp.id), followUp);
    }
    await writer.close();
    context.clock.setTime(REMINDER_TIME);

    await dispatchReminders(context);

    const notifications = await readDocuments(getNotifications(context.firestore));
    expect(notifications).toHaveLength(10_000);
    expect(new Set(notifications.map(({recipientId}) => recipientId)).size).toBe(10_000);
  });
});
