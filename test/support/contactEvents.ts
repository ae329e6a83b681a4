import {randomUUID} from 'node:crypto';
import {logContactEvent} from '../../functions/src/contacts/logContactEvent';
import {insertProvider, insertUser} from './insertFixtures';
import {createCaller, createTestContext, type TestContext} from './testContext';

export const CUSTOMER_CALLER = createCaller('customer-1');

/** Returns a context with the user `customer-1` and the provider `provider-1`. */
export async function createContactContext(providerOverrides = {}) {
  const context = createTestContext();
  await insertUser(context, {id: CUSTOMER_CALLER.userId});
  await insertProvider(context, {id: 'provider-1', ...providerOverrides});
  return context;
}

export function logCall(context: TestContext, caller, overrides = {}) {
  return logContactEvent(context, caller, {
    id: randomUUID(),
    providerId: 'provider-1',
    installationId: 'installation-1',
    at: context.clock.now(),
    ...overrides,
  });
}
