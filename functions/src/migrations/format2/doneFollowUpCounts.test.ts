import {DAY_MS} from '@havali/domain';
import {
  FORMAT_1_DOCUMENTS,
  FORMAT_1_IDS,
  insertFormat1Data,
} from '../../../../test/format1/serverFixture';
import {createTestContext} from '../../../../test/support/testContext';
import {countDueFollowUps} from '../../reviews/doneFollowUpCount';
import {migrateStoredData} from '../migrateStoredData';
import {DONE_FOLLOW_UP_COUNT_STEP} from './doneFollowUpCounts';

/** Marked done three days before its time. */
const EARLY_FOLLOW_UP = FORMAT_1_DOCUMENTS['followUps/done-1'];

let context;
let providerReference;

beforeEach(async () => {
  context = createTestContext();
  providerReference = context.collections.providers.doc(FORMAT_1_IDS.providerId);
  await insertFormat1Data(context);
});

async function insertPastFollowUps(dayCounts: number[]) {
  for (const [index, dayCount] of dayCounts.entries()) {
    const id = `past-${index}`;
    const scheduledAt = context.clock.now() - dayCount * DAY_MS;
    await context.collections.followUps.doc(id).set({...EARLY_FOLLOW_UP, id, scheduledAt});
  }
  await providerReference.update({doneJobCount: 1 + dayCounts.length});
}

function runStep() {
  return DONE_FOLLOW_UP_COUNT_STEP.migrateDocument(context, providerReference);
}

async function readPublicCount() {
  return (await providerReference.get()).get('doneFollowUpCount');
}

it('counts one follow-up per customer and week', async () => {
  await insertPastFollowUps([10, 10, 10, 20]);

  await runStep();

  expect(await readPublicCount()).toBe(2);
});

it('keeps the share of deleted accounts when it runs twice', async () => {
  await providerReference.update({doneJobCount: 6});
  await runStep();

  await runStep();

  expect(await readPublicCount()).toBe(5);
});

it('counts an early completion at its time', async () => {
  await migrateStoredData(context, () => {});
  context.clock.now = () => EARLY_FOLLOW_UP.scheduledAt;

  await countDueFollowUps(context);

  expect(await readPublicCount()).toBe(1);
});

it.each([
  [false, 'a customer whose follow-up is still ahead', EARLY_FOLLOW_UP.customerId],
  [true, 'a deleted account', null],
])('leaves hasDoneFollowUp %s for %s', async (expectedValue, _author, authorId) => {
  const [{ref: reviewReference}] = (await context.collections.reviews.get()).docs;
  await reviewReference.update({authorId, hasDoneFollowUp: true});

  await runStep();

  expect((await reviewReference.get()).get('hasDoneFollowUp')).toBe(expectedValue);
});
