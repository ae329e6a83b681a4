import {GUEST_CALLER, createTestContext, readDocuments} from '../../../test/support/testContext';
import {insertProvider} from '../../../test/support/insertFixtures';
import {logContactEvent} from './logContactEvent';

const INPUT = {id: 'call-1', providerId: 'provider-1', installationId: 'phone-1', at: 1000};

describe('logContactEvent', () => {
  it('stores one event when the same id is sent twice', async () => {
    const context = createTestContext();
    await insertProvider(context, {id: 'provider-1'});
    await logContactEvent(context, GUEST_CALLER, INPUT);

    await logContactEvent(context, GUEST_CALLER, INPUT);

    expect(await readDocuments(context.collections.contactEvents)).toEqual([
      {id: 'call-1', customerId: null, providerId: 'provider-1', at: 1000, isClaimable: true},
    ]);
  });
});
