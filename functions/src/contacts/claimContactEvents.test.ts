import {CUSTOMER_CALLER, createContactContext, logCall} from '../../../test/support/contactEvents';
import {insertUser} from '../../../test/support/insertFixtures';
import {GUEST_CALLER, createCaller, readDocuments} from '../../../test/support/testContext';
import {claimContactEvents} from './claimContactEvents';

const OTHER_CALLER = createCaller('customer-2');
const INPUT = {ids: ['call-1']};

async function createContextWithCall(caller) {
  const context = await createContactContext();
  await insertUser(context, {id: OTHER_CALLER.userId});
  await logCall(context, caller, {id: 'call-1'});
  return context;
}

async function readCustomerIds(context) {
  return (await readDocuments(context.collections.contactEvents)).map(event => event.customerId);
}

describe('claimContactEvents', () => {
  it('assigns only the listed guest calls to the caller', async () => {
    const context = await createContextWithCall(GUEST_CALLER);
    await logCall(context, GUEST_CALLER, {id: 'call-2'});

    await claimContactEvents(context, CUSTOMER_CALLER, INPUT);

    expect(await readCustomerIds(context)).toEqual(['customer-1', null]);
  });

  it('skips an unknown id', async () => {
    const context = await createContextWithCall(GUEST_CALLER);

    await claimContactEvents(context, CUSTOMER_CALLER, {ids: ['unknown', 'call-1']});

    expect(await readCustomerIds(context)).toEqual(['customer-1']);
  });

  it('skips a call that another account made', async () => {
    const context = await createContextWithCall(OTHER_CALLER);

    await claimContactEvents(context, CUSTOMER_CALLER, INPUT);

    expect(await readCustomerIds(context)).toEqual(['customer-2']);
  });

  it('skips a call that another account claimed', async () => {
    const context = await createContextWithCall(GUEST_CALLER);
    await claimContactEvents(context, OTHER_CALLER, INPUT);

    await claimContactEvents(context, CUSTOMER_CALLER, INPUT);

    expect(await readCustomerIds(context)).toEqual(['customer-2']);
  });

  it('skips a claimed call that account deletion unlinked', async () => {
    const context = await createContextWithCall(GUEST_CALLER);
    await claimContactEvents(context, OTHER_CALLER, INPUT);
    await context.collections.contactEvents.doc('call-1').update({customerId: null});

    await claimContactEvents(context, CUSTOMER_CALLER, INPUT);

    expect(await readCustomerIds(context)).toEqual([null]);
  });

  it.each([
    ['a guest', GUEST_CALLER, ['call-1'], 'signInRequired'],
    [
      '101 ids',
      CUSTOMER_CALLER,
      Array.from({length: 101}, (_, index) => `call-${index}`),
      'invalidInput',
    ],
  ])('rejects %s', async (_, caller, ids, code) => {
    const context = await createContactContext();

    await expect(claimContactEvents(context, caller, {ids})).rejects.toMatchObject({code});
  });
});
