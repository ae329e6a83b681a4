import {HOUR_MS} from '@havali/domain';
import {CUSTOMER_CALLER, createContactContext, logCall} from '../../../test/support/contactEvents';
import {insertProvider} from '../../../test/support/insertFixtures';
import {serializeDatabase} from '../../../test/support/serializeDatabase';
import {GUEST_CALLER, createCaller, readDocuments} from '../../../test/support/testContext';

const DISTANT_GUEST = {...GUEST_CALLER, ipAddress: '192.0.2.1'};

async function readCallerCounts(context) {
  return (await context.collections.callStatistics.doc('provider-1').get()).get(
    'callerCountsByDay',
  );
}

describe('call statistics', () => {
  it.each([
    ['a guest who calls twice', 1, GUEST_CALLER, GUEST_CALLER, 'installation-1'],
    ['a guest who signs in on the same phone', 1, GUEST_CALLER, CUSTOMER_CALLER, 'installation-1'],
    ['a customer who signs out', 1, CUSTOMER_CALLER, GUEST_CALLER, 'installation-1'],
    ['a customer on two phones', 1, CUSTOMER_CALLER, CUSTOMER_CALLER, 'installation-2'],
    ['a guest who changes networks', 1, GUEST_CALLER, DISTANT_GUEST, 'installation-1'],
    ['a guest with a new installation id', 1, GUEST_CALLER, GUEST_CALLER, 'installation-2'],
    ['a customer who returns as a new guest', 1, CUSTOMER_CALLER, GUEST_CALLER, 'installation-2'],
    ['a guest and a customer at one address', 2, GUEST_CALLER, CUSTOMER_CALLER, 'installation-2'],
    ['guests on two phones and networks', 2, GUEST_CALLER, DISTANT_GUEST, 'installation-2'],
  ])('count %s as %i', async (_, expectedCount, firstCaller, secondCaller, installationId) => {
    const context = await createContactContext();
    await logCall(context, firstCaller, {installationId: 'installation-1'});

    await logCall(context, secondCaller, {installationId});

    expect(await readCallerCounts(context)).toEqual({'2027-01-09': expectedCount});
  });

  it('count concurrent calls of one caller once', async () => {
    const context = await createContactContext();

    await Promise.all([logCall(context, GUEST_CALLER), logCall(context, GUEST_CALLER)]);

    expect(await readCallerCounts(context)).toEqual({'2027-01-09': 1});
  });

  it.each([
    ['2001:db8:0:1::1', '2001:db8::1:a:b:c:d', 1],
    ['2001:db8:0:1::1', '2001:db8:0:2::1', 2],
    ['::ffff:192.0.2.1', '::ffff:192.0.2.2', 2],
  ])('count guests at %s and %s as %i', async (firstAddress, secondAddress, expectedCount) => {
    const context = await createContactContext();
    await logCall(context, {...GUEST_CALLER, ipAddress: firstAddress});

    await logCall(context, {...GUEST_CALLER, ipAddress: secondAddress}, {installationId: 'other'});

    expect(await readCallerCounts(context)).toEqual({'2027-01-09': expectedCount});
  });

  it('count a caller again after midnight in Tehran', async () => {
    const context = await createContactContext();
    await logCall(context, GUEST_CALLER);
    context.clock.advanceBy(12 * HOUR_MS);

    await logCall(context, GUEST_CALLER);

    expect(await readCallerCounts(context)).toEqual({'2027-01-09': 1, '2027-01-10': 1});
  });

  it('count backdated calls that arrive together once, on the day of the first', async () => {
    const context = await createContactContext();
    await logCall(context, GUEST_CALLER, {at: Date.parse('2027-01-05T23:59+03:30')});

    await logCall(context, GUEST_CALLER, {at: Date.parse('2027-01-06T00:00+03:30')});

    expect(await readCallerCounts(context)).toEqual({'2027-01-05': 1});
  });

  it('count a caller who has already called another provider', async () => {
    const context = await createContactContext();
    const otherProvider = await insertProvider(context);
    await logCall(context, CUSTOMER_CALLER, {providerId: otherProvider.id});

    await logCall(context, CUSTOMER_CALLER);

    expect(await readCallerCounts(context)).toEqual({'2027-01-09': 1});
  });

  it("omit the provider's own call", async () => {
    const context = await createContactContext({userId: 'owner'});

    await logCall(context, createCaller('owner'));

    expect(await readCallerCounts(context)).toBeUndefined();
  });

  it('omit a call from before the last 30 days', async () => {
    const context = await createContactContext();

    await logCall(context, GUEST_CALLER, {at: Date.parse('2026-12-10T23:59+03:30')});

    expect(await readCallerCounts(context)).toBeUndefined();
  });

  it('retain only the last 30 days', async () => {
    const context = await createContactContext();
    const callerCountsByDay = {'2025-05-01': 9, '2026-12-10': 4, '2026-12-11': 3};
    await context.collections.callStatistics.doc('provider-1').set({callerCountsByDay});

    await logCall(context, GUEST_CALLER);

    expect(await readCallerCounts(context)).toEqual({'2026-12-11': 3, '2027-01-09': 1});
  });

  it('expire when the day of the last call leaves the 30 days', async () => {
    const context = await createContactContext();

    await logCall(context, GUEST_CALLER);

    const [{expiresAt}] = await readDocuments(context.collections.callStatistics);
    expect(expiresAt.toMillis()).toBe(Date.parse('2027-02-08T00:00+03:30'));
  });

  it('store no user id, installation id or IP address', async () => {
    const context = await createContactContext();

    await logCall(context, CUSTOMER_CALLER);

    expect(await serializeDatabase(context, ['users', 'contactEvents'])).not.toMatch(
      /customer-1|installation-1|127\.0\.0\.1/,
    );
  });
});
