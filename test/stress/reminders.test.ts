import {MINUTE_MS} from '@havali/domain';
import {dispatchReminders} from '../../functions/src/followUps/dispatchReminders';
import {getNotifications} from '../../functions/src/notifications/collection';
import {sendFallbackSms} from '../../functions/src/notifications/sendFallbackSms';
import {createUserFixture} from '../support/fixtures';
import {REMINDER_TIME} from '../support/followUpContext';
import {createFollowUpFixture} from '../support/followUpFixtures';
import {createTestContext, readDocuments} from '../support/testContext';

jest.setTimeout(20 * MINUTE_MS);

/** Every follow-up has its own customer and provider. */
async function createContextWithDueFollowUps(followUpCount: number) {
  const context = createTestContext();
  const {followUps, users} = context.collections;
  const writer = context.firestore.bulkWriter({throttling: false});
  for (let index = 0; index < followUpCount; index++) {
    const customer = createUserFixture({phone: `0935${1_000_000 + index}`});
    const owner = createUserFixture({phone: `0912${1_000_000 + index}`});
    const followUp = createFollowUpFixture({
      state: 'Confirmed',
      customerId: customer.id,
      providerUserId: owner.id,
    });
    writer.create(users.doc(customer.id), customer);
    writer.create(users.doc(owner.id), owner);
    writer.create(followUps.doc(followUp.id), followUp);
  }
  await writer.close();
  context.clock.setTime(REMINDER_TIME);
  return context;
}

it('reminds each party once, in the app and then by SMS, when 5,000 follow-ups are due together', async () => {
  const context = await createContextWithDueFollowUps(5000);

  await dispatchReminders(context);
  context.clock.advanceBy(5 * MINUTE_MS);
  await sendFallbackSms(context);

  const notifications = await readDocuments(getNotifications(context.firestore));
  expect(notifications).toHaveLength(10_000);
  expect(context.smsSender.messages).toHaveLength(10_000);
  expect(new Set(context.smsSender.messages.map(({phone}) => phone)).size).toBe(10_000);
});
