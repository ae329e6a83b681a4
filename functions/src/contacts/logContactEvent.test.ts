import {CUSTOMER_CALLER, createContactContext, logCall} from '../../../test/support/contactEvents';
import {exhaustRateLimit} from '../../../test/support/rateLimits';
import {
  GUEST_CALLER,
  TEST_START_TIME,
  createCaller,
  readDocuments,
} from '../../../test/support/testContext';
import {CONTACT_EVENT_RATE_LIMIT} from './logContactEvent';

function readEvents(context) {
  return readDocuments(context.collections.contactEvents);
}

describe('logContactEvent', () => {
  it.each([
    ['a guest', GUEST_CALLER, {customerId: null, isClaimable: true}],
    ['a customer', CUSTOMER_CALLER, {customerId: 'customer-1'}],
  ])('stores the call of %s', async (_, caller, expectedFields) => {
    const context = await createContactContext();

    await logCall(context, caller, {id: 'call-1', at: 1000});

    expect(await readEvents(context)).toEqual([
      {id: 'call-1', providerId: 'provider-1', at: 1000, ...expectedFields},
    ]);
  });

  it('keeps the first event when its id is sent again', async () => {
    const context = await createContactContext();
    await logCall(context, CUSTOMER_CALLER, {id: 'call-1'});

    await logCall(context, GUEST_CALLER, {id: 'call-1'});

    expect(await readEvents(context)).toMatchObject([{customerId: 'customer-1'}]);
  });

  it('stores a call to a provider who has since been suspended', async () => {
    const context = await createContactContext({status: 'Suspended'});

    await logCall(context, GUEST_CALLER);

    expect(await readEvents(context)).toHaveLength(1);
  });

  it('replaces a future time with the server time', async () => {
    const context = await createContactContext();

    await logCall(context, GUEST_CALLER, {at: Date.parse('2030-01-01')});

    expect(await readEvents(context)).toMatchObject([{at: TEST_START_TIME}]);
  });

  it.each([
    ['an unknown providerId', GUEST_CALLER, 'unknown', 'notFound'],
    ['a deleted account', createCaller('deleted-user'), 'provider-1', 'signInRequired'],
  ])('rejects %s', async (_, caller, providerId, code) => {
    const context = await createContactContext();

    await expect(logCall(context, caller, {providerId})).rejects.toMatchObject({code});
  });

  it('rejects a call above the limit of its IP address', async () => {
    const context = await createContactContext();
    await exhaustRateLimit(context, CONTACT_EVENT_RATE_LIMIT, GUEST_CALLER.ipAddress);

    await expect(logCall(context, GUEST_CALLER)).rejects.toMatchObject({code: 'rateLimited'});
  });

  it('counts the addresses of one IPv6 network against one limit', async () => {
    const context = await createContactContext();
    await exhaustRateLimit(context, CONTACT_EVENT_RATE_LIMIT, '2001:db8:0:1');

    const result = logCall(context, {...GUEST_CALLER, ipAddress: '2001:db8:0:1::7'});

    await expect(result).rejects.toMatchObject({code: 'rateLimited'});
  });
});
