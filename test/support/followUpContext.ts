import type {FollowUp} from '@havali/domain';
import {requireData} from '../../functions/src/core/collections';
import {createFollowUpFixture} from './followUpFixtures';
import {insertProvider, insertUser} from './insertFixtures';
import {createCaller, createTestContext, type TestContext} from './testContext';

export const FOLLOW_UP_ID = 'follow-up-1';
export const PROVIDER_ID = 'provider-1';
export const CUSTOMER = createCaller('customer-1');
export const PROVIDER = createCaller('provider-user-1');
export const CUSTOMER_PHONE = '09351112233';
export const PROVIDER_USER_PHONE = '09127778899';

/** The form values of the default fixture. */
export const FORM_VALUES = {
  title: 'Fix the kitchen faucet',
  note: '',
  scheduledAt: Date.parse('2027-01-10T10:00+03:30'),
  leadMinutes: 60,
};
export const AGENDA_ENTRY_VALUES = {
  id: 'agenda-entry-1',
  title: 'Install a radiator',
  customerName: 'Mr Rostami',
  customerPhone: '09121234567',
  addressText: '',
  scheduledAt: FORM_VALUES.scheduledAt,
  leadMinutes: 60,
};
export const REMINDER_TIME = Date.parse('2027-01-10T09:00+03:30');

/** Returns a test context that holds CUSTOMER and the Verified PROVIDER. */
export async function createContextWithParties() {
  const context = createTestContext();
  await Promise.all([
    insertUser(context, {id: CUSTOMER.userId, phone: CUSTOMER_PHONE}),
    insertProvider(
      context,
      {id: PROVIDER_ID, userId: PROVIDER.userId},
      {phone: PROVIDER_USER_PHONE},
    ),
  ]);
  return context;
}

/** Inserts a follow-up between CUSTOMER and PROVIDER. */
export async function insertFollowUp(context: TestContext, overrides: Partial<FollowUp> = {}) {
  const followUp = createFollowUpFixture({
    id: FOLLOW_UP_ID,
    customerId: CUSTOMER.userId,
    providerId: PROVIDER_ID,
    providerUserId: PROVIDER.userId,
    ...overrides,
  });
  await context.collections.followUps.doc(followUp.id).set(followUp);
  return followUp;
}

export async function createContextWithFollowUp(overrides: Partial<FollowUp> = {}) {
  const context = await createContextWithParties();
  await insertFollowUp(context, overrides);
  return context;
}

export async function readFollowUp(context: TestContext, id = FOLLOW_UP_ID) {
  return requireData(await context.collections.followUps.doc(id).get());
}

/** Returns a copy of `context` whose push sender throws for `failingRecipientId`. */
export function injectPushFailure(context: TestContext, failingRecipientId: string): TestContext {
  return {
    ...context,
    pushSender: {
      send(transaction, recipientId, content) {
        if (recipientId === failingRecipientId) {
          throw new Error(`Injected failure for recipientId ${recipientId}`);
        }
        context.pushSender.send(transaction, recipientId, content);
      },
    },
  };
}
