import {MINUTE_MS} from '@havali/domain';
import {
  CUSTOMER,
  FOLLOW_UP_ID,
  PROVIDER,
  createContextWithFollowUp,
} from '../../../test/support/followUpContext';
import {readDocuments} from '../../../test/support/testContext';
import {declineFollowUp} from '../followUps/transitions';
import {acknowledgeNotifications} from './acknowledgeNotifications';
import {getNotifications} from './collection';
import {sendFallbackSms} from './sendFallbackSms';

async function createCustomerNotification() {
  const context = await createContextWithFollowUp();
  await declineFollowUp(context, PROVIDER, {id: FOLLOW_UP_ID});
  const [{id}] = await readDocuments(getNotifications(context.firestore));
  return {context, id};
}

describe('acknowledgeNotifications', () => {
  it('acknowledges a notification listed beside an expired id', async () => {
    const {context, id} = await createCustomerNotification();

    await acknowledgeNotifications(context, CUSTOMER, {ids: ['expired', id]});

    expect(await readDocuments(getNotifications(context.firestore))).toMatchObject([
      {id, isAcknowledged: true},
    ]);
  });

  it('cancels the SMS fallback', async () => {
    const {context, id} = await createCustomerNotification();

    await acknowledgeNotifications(context, CUSTOMER, {ids: [id]});

    context.clock.advanceBy(5 * MINUTE_MS);
    await sendFallbackSms(context);
    expect(context.smsSender.messages).toEqual([]);
  });

  it("rejects another recipient's notification", async () => {
    const {context, id} = await createCustomerNotification();

    const result = acknowledgeNotifications(context, PROVIDER, {ids: [id]});

    await expect(result).rejects.toMatchObject({code: 'forbidden'});
  });
});
