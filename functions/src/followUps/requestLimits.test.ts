import {
  CUSTOMER,
  FOLLOW_UP_ID,
  FORM_VALUES,
  PROVIDER,
  PROVIDER_ID,
  createContextWithFollowUp,
  createContextWithParties,
  insertFollowUp,
} from '../../../test/support/followUpContext';
import {FOLLOW_UP_FIELDS_BY_DISPLAY_STATE} from '../../../test/support/followUpFixtures';
import {readDocuments} from '../../../test/support/testContext';
import {blockCustomer} from '../moderation/blocks';
import {checkFollowUpEligibility} from './checkFollowUpEligibility';
import {createFollowUp} from './createFollowUp';
import {editFollowUp} from './editFollowUp';

const INPUT = {...FORM_VALUES, id: FOLLOW_UP_ID, providerId: PROVIDER_ID};
const {Confirmed, NotAnswered} = FOLLOW_UP_FIELDS_BY_DISPLAY_STATE;

async function createContextWithRequests(requestCount: number, fields = {}) {
  const context = await createContextWithParties();
  await Promise.all(
    Array.from({length: requestCount}, (_, index) =>
      insertFollowUp(context, {...fields, id: `request-${index}`}),
    ),
  );
  return context;
}

describe.each([
  ['createFollowUp', createFollowUp],
  ['checkFollowUpEligibility', checkFollowUpEligibility],
])('%s', (_name, callable) => {
  it.each([
    [3, {}, 'providerRequestLimitReached'],
    [10, {providerId: 'other'}, 'requestLimitReached'],
  ])('after %i requests with %j rejects with %s', async (requestCount, fields, code) => {
    const context = await createContextWithRequests(requestCount, fields);

    await expect(callable(context, CUSTOMER, INPUT)).rejects.toMatchObject({code});
  });

  it.each([
    [2, {}],
    [9, {providerId: 'other'}],
    [10, Confirmed],
    [10, NotAnswered],
    [10, {proposedTime: Date.parse('2027-01-12T16:00+03:30')}],
  ])('succeeds after %i requests with %j', async (requestCount, fields) => {
    const context = await createContextWithRequests(requestCount, fields);

    await expect(callable(context, CUSTOMER, INPUT)).resolves.toBeUndefined();
  });
});

it('admits one of two concurrent requests at the limit', async () => {
  const context = await createContextWithRequests(2);

  await Promise.allSettled(
    ['first', 'second'].map(id => createFollowUp(context, CUSTOMER, {...INPUT, id})),
  );

  expect(await readDocuments(context.collections.followUps)).toHaveLength(3);
});

it('applies the limit when an unanswered request gets a new time', async () => {
  const context = await createContextWithRequests(3);
  await insertFollowUp(context, NotAnswered);

  const result = editFollowUp(context, CUSTOMER, {...INPUT, revision: 1});

  await expect(result).rejects.toMatchObject({code: 'providerRequestLimitReached'});
});

describe('a block', () => {
  it("declines the customer's 100 requests and no other follow-up", async () => {
    const context = await createContextWithRequests(100);
    await insertFollowUp(context, {...Confirmed, id: 'confirmed'});
    await insertFollowUp(context, {id: 'other-customer', customerId: 'customer-2'});
    await insertFollowUp(context, {id: 'other-provider', providerId: 'provider-2'});

    await blockCustomer(context, PROVIDER, {followUpId: 'request-0'});

    const followUps = await readDocuments(
      context.collections.followUps.where('state', '!=', 'Declined'),
    );
    expect(followUps.map(({id}) => id)).toEqual(['confirmed', 'other-customer', 'other-provider']);
  });

  it('leaves a request whose time has passed Pending', async () => {
    const context = await createContextWithFollowUp(NotAnswered);

    await blockCustomer(context, PROVIDER, {followUpId: FOLLOW_UP_ID});

    expect(await readDocuments(context.collections.followUps)).toMatchObject([{state: 'Pending'}]);
  });

  it('is reported by checkFollowUpEligibility', async () => {
    const context = await createContextWithFollowUp();
    await blockCustomer(context, PROVIDER, {followUpId: FOLLOW_UP_ID});

    const result = checkFollowUpEligibility(context, CUSTOMER, INPUT);

    await expect(result).rejects.toMatchObject({code: 'blockedByProvider'});
  });
});
