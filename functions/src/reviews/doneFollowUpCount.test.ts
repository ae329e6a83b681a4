import {randomUUID} from 'node:crypto';
import {DAY_MS, HOUR_MS} from '@havali/domain';
import {
  CUSTOMER,
  CUSTOMER_PHONE,
  PROVIDER_ID,
  createContextWithParties,
  insertFollowUp,
} from '../../../test/support/followUpContext';
import {insertUser} from '../../../test/support/insertFixtures';
import {callSubmitReview} from '../../../test/support/reviews';
import {createCaller, readDocuments} from '../../../test/support/testContext';
import {CALLABLES, SCHEDULED_TASKS} from '../registry';

let context;

beforeEach(async () => {
  context = await createContextWithParties();
});

/** Marks a follow-up done whose time is `offsetMs` from now. */
async function completeFollowUp(offsetMs, caller = CUSTOMER, customerPhone = CUSTOMER_PHONE) {
  const {id} = await insertFollowUp(context, {
    id: randomUUID(),
    state: 'Confirmed',
    scheduledAt: context.clock.now() + offsetMs,
    customerId: caller.userId,
    customerPhone,
  });
  await CALLABLES.markFollowUpDone(context, caller, {id});
}

async function runTaskAfter(delayMs) {
  context.clock.advanceBy(delayMs);
  await SCHEDULED_TASKS.countDueFollowUps.run(context);
}

async function readPublicCount() {
  return (await context.collections.providers.doc(PROVIDER_ID).get()).get('doneFollowUpCount');
}

describe('doneFollowUpCount', () => {
  it('includes a follow-up whose time has passed at once', async () => {
    await completeFollowUp(-HOUR_MS);

    expect(await readPublicCount()).toBe(1);
  });

  it('omits a follow-up that is 89 days ahead', async () => {
    await completeFollowUp(89 * DAY_MS);

    expect(await readPublicCount()).toBe(0);
  });

  it.each([
    [0, HOUR_MS - 1],
    [1, HOUR_MS],
  ])('is %i at %i ms after a completion one hour early', async (expectedCount, delayMs) => {
    await completeFollowUp(HOUR_MS);

    await runTaskAfter(delayMs);

    expect(await readPublicCount()).toBe(expectedCount);
  });

  it('is unchanged by a second run of the task', async () => {
    await completeFollowUp(HOUR_MS);
    await runTaskAfter(HOUR_MS);

    await runTaskAfter(HOUR_MS);

    expect(await readPublicCount()).toBe(1);
  });

  it('includes one of the concurrent completions by a customer in one week', async () => {
    await Promise.all([1, 2, 3].map(hourCount => completeFollowUp(-hourCount * HOUR_MS)));

    expect(await readPublicCount()).toBe(1);
  });

  it('includes a week once when an early completion precedes a timely one', async () => {
    await completeFollowUp(DAY_MS);
    await completeFollowUp(-HOUR_MS);

    await runTaskAfter(DAY_MS);

    expect(await readPublicCount()).toBe(1);
  });

  it.each([
    [1, 'Friday', 6],
    [2, 'the next Saturday', 7],
  ])('is %i after follow-ups on Saturday and %s', async (expectedCount, _day, dayCount) => {
    await completeFollowUp(0);
    context.clock.advanceBy(dayCount * DAY_MS);

    await completeFollowUp(0);

    expect(await readPublicCount()).toBe(expectedCount);
  });

  it('includes each customer of one week', async () => {
    const otherCustomer = await insertUser(context);
    await completeFollowUp(-HOUR_MS);

    await completeFollowUp(-HOUR_MS, createCaller(otherCustomer.id), otherCustomer.phone);

    expect(await readPublicCount()).toBe(2);
  });

  it('omits a number that has registered again in the same week', async () => {
    await completeFollowUp(-HOUR_MS);
    await CALLABLES.deleteAccount(context, CUSTOMER, {});
    const newAccount = await insertUser(context, {phone: CUSTOMER_PHONE});

    await completeFollowUp(-HOUR_MS, createCaller(newAccount.id));

    expect(await readPublicCount()).toBe(1);
  });

  it('omits a Pending follow-up that has taken the id of a deleted one', async () => {
    await completeFollowUp(HOUR_MS);
    const [followUp] = await readDocuments(context.collections.followUps);
    await insertFollowUp(context, {...followUp, state: 'Pending'});

    await runTaskAfter(HOUR_MS);

    expect(await readPublicCount()).toBe(0);
  });

  it('omits a follow-up that was deleted before its time', async () => {
    await completeFollowUp(HOUR_MS);
    await CALLABLES.deleteAccount(context, CUSTOMER, {});

    await runTaskAfter(HOUR_MS);

    expect(await readPublicCount()).toBe(0);
  });
});

describe('hasDoneFollowUp after an early completion', () => {
  it("is false before the follow-up's time", async () => {
    await completeFollowUp(HOUR_MS);

    const review = await callSubmitReview(context, CUSTOMER);

    expect(review.hasDoneFollowUp).toBe(false);
  });

  it("becomes true at the follow-up's time", async () => {
    await completeFollowUp(HOUR_MS);
    await callSubmitReview(context, CUSTOMER);

    await runTaskAfter(HOUR_MS);

    expect(await readDocuments(context.collections.reviews)).toMatchObject([
      {hasDoneFollowUp: true},
    ]);
  });
});
