import {DAY_MS, HOUR_MS} from '@havali/domain';
import {CALLABLES, SCHEDULED_TASKS} from '../../functions/src/registry';
import {
  CUSTOMER,
  FORM_VALUES,
  PROVIDER,
  PROVIDER_ID,
  createContextWithParties,
} from '../support/followUpContext';
import {insertUser} from '../support/insertFixtures';
import {createCaller, readDocuments} from '../support/testContext';

/** A provider may propose this many times in an hour. */
const CUSTOMER_COUNT = 20;
const REQUEST = {...FORM_VALUES, providerId: PROVIDER_ID};

let context;

beforeEach(async () => {
  context = await createContextWithParties();
});

it("admits exactly 3 of one customer's 8 concurrent requests to a provider", async () => {
  const results = await Promise.allSettled(
    Array.from({length: 8}, (_, index) =>
      CALLABLES.createFollowUp(context, CUSTOMER, {...REQUEST, id: `request-${index}`}),
    ),
  );

  expect(await readDocuments(context.collections.followUps)).toHaveLength(3);
  expect(results.filter(({status}) => status === 'rejected')).toMatchObject(
    Array(5).fill({reason: {code: 'providerRequestLimitReached'}}),
  );
});

describe("20 customers of one provider, each with a series whose id is the customer's", () => {
  const customerIds = Array.from({length: CUSTOMER_COUNT}, (_, index) => `user-${index}`);

  function callAsCustomers(name, input = {}) {
    return Promise.all(
      customerIds.map(id => CALLABLES[name](context, createCaller(id), {...input, id})),
    );
  }

  function callAsProvider(name, input) {
    return Promise.all(customerIds.map(id => CALLABLES[name](context, PROVIDER, {...input, id})));
  }

  async function expectFollowUps(expectedFields) {
    expect(await readDocuments(context.collections.followUps)).toMatchObject(
      Array(CUSTOMER_COUNT).fill(expectedFields),
    );
  }

  beforeEach(async () => {
    await Promise.all(
      customerIds.map((id, index) => insertUser(context, {id, phone: `0935${1_000_000 + index}`})),
    );
    const recurrence = {intervalDayCount: 7, visitCount: 4};
    await callAsCustomers('createFollowUp', {...REQUEST, recurrence});
    await callAsProvider('confirmFollowUp', {revision: 1});
  });

  it('accept proposed times concurrently', async () => {
    const proposedTime = FORM_VALUES.scheduledAt + HOUR_MS;
    await callAsProvider('proposeFollowUpTime', {revision: 1, proposedTime});

    await callAsCustomers('acceptProposedTime', {proposedTime});

    await expectFollowUps({scheduledAt: proposedTime, revision: 2});
  });

  it('end their series concurrently', async () => {
    await callAsCustomers('cancelFollowUp', {isSeriesEnd: true});

    await expectFollowUps({state: 'Cancelled'});
  });

  it('change their names concurrently', async () => {
    await callAsCustomers('updateDisplayName', {displayName: 'Sara Kamali'});

    await expectFollowUps({customerName: 'Sara Kamali'});
  });

  it('are each counted by one run of countDueFollowUps', async () => {
    await callAsCustomers('markFollowUpDone');
    context.clock.advanceBy(2 * DAY_MS);

    await SCHEDULED_TASKS.countDueFollowUps.run(context);

    expect(await readDocuments(context.collections.providers)).toMatchObject([
      {doneFollowUpCount: 20},
    ]);
  });
});
