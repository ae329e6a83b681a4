import {
  CUSTOMER,
  PROVIDER,
  PROVIDER_ID,
  createContextWithFollowUp,
  injectPushFailure,
  insertFollowUp,
} from '../../../test/support/followUpContext';
import {FOLLOW_UP_FIELDS_BY_DISPLAY_STATE} from '../../../test/support/followUpFixtures';
import {insertAdminCaller} from '../../../test/support/insertFixtures';
import {
  createTestContext,
  readDocuments,
  readNotificationKinds,
  type TestContext,
} from '../../../test/support/testContext';
import {suspendProvider} from '../admin/suspension';
import {cancelOpenFollowUps} from './cancelOpenFollowUps';

jest.mock('firebase-functions/logger');

async function readCancelledIds(context: TestContext) {
  const query = context.collections.followUps.where('state', '==', 'Cancelled');
  return (await readDocuments(query)).map(({id}) => id);
}

describe('cancelOpenFollowUps', () => {
  it.each([{providerId: PROVIDER_ID}, {customerId: CUSTOMER.userId}])(
    'cancels only the open follow-ups of %j',
    async party => {
      const context = createTestContext();
      await insertFollowUp(context, {id: 'confirmed', state: 'Confirmed'});
      await insertFollowUp(context, {id: 'pending'});
      await insertFollowUp(context, {id: 'done', state: 'Done'});
      await insertFollowUp(context, {id: 'missed', ...FOLLOW_UP_FIELDS_BY_DISPLAY_STATE.Missed});
      await insertFollowUp(context, {id: 'unrelated', providerId: 'other', customerId: 'other'});

      await cancelOpenFollowUps(context, party);

      expect(await readCancelledIds(context)).toEqual(['confirmed', 'pending']);
    },
  );

  it('runs when an admin suspends the provider', async () => {
    const context = await createContextWithFollowUp({id: 'confirmed', state: 'Confirmed'});
    const admin = await insertAdminCaller(context);

    await suspendProvider(context, admin, {providerId: PROVIDER_ID, reason: 'Repeated complaints'});

    expect(await readCancelledIds(context)).toEqual(['confirmed']);
  });

  it('notifies each party once when repeated', async () => {
    const context = createTestContext();
    await insertFollowUp(context);
    await cancelOpenFollowUps(context, {providerId: PROVIDER_ID}, 'system');

    await cancelOpenFollowUps(context, {providerId: PROVIDER_ID}, 'system');

    expect(await readNotificationKinds(context, CUSTOMER.userId)).toEqual(['followUpCancelled']);
    expect(await readNotificationKinds(context, PROVIDER.userId)).toEqual(['followUpCancelled']);
  });

  it('cancels more follow-ups than one page holds', async () => {
    const context = createTestContext();
    await Promise.all(
      Array.from({length: 201}, (_, index) => insertFollowUp(context, {id: `follow-up-${index}`})),
    );

    await cancelOpenFollowUps(context, {providerId: PROVIDER_ID});

    expect(await readCancelledIds(context)).toHaveLength(201);
  });

  it('rejects after cancelling the remaining items when one fails', async () => {
    const context = injectPushFailure(createTestContext(), 'failing-customer');
    await insertFollowUp(context, {id: 'follow-up-1', customerId: 'failing-customer'});
    await insertFollowUp(context, {id: 'follow-up-2'});

    const result = cancelOpenFollowUps(context, {providerId: PROVIDER_ID});

    await expect(result).rejects.toThrow('Failed to cancel 1 open follow-ups');
    expect(await readCancelledIds(context)).toEqual(['follow-up-2']);
  });
});
