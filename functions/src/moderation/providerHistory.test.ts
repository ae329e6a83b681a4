import {summarizeRatings} from '@havali/domain';
import {createAdminRunner} from '../../../test/support/adminCommands';
import {insertProvider, insertUser} from '../../../test/support/insertFixtures';
import {createCatalogContext, prepareRegistration} from '../../../test/support/providerFixtures';
import {
  OWNER_CALLER,
  createReviewContext,
  submitReviewAsNewAuthor,
} from '../../../test/support/reviews';
import {
  TEST_START_TIME,
  createCaller,
  createTestContext,
  readDocuments,
} from '../../../test/support/testContext';
import {CALLABLES} from '../registry';

const PHONE = '09351112233';
const SUSPENDED_FIELDS = {
  status: 'Suspended',
  statusReason: 'Took deposits',
  ...summarizeRatings([1, 1, 0, 0, 0]),
};

async function insertAndDeleteProvider(context, overrides, reportCount) {
  const {id, userId} = await insertProvider(context, overrides, {phone: PHONE});
  for (let index = 0; index < reportCount; index++) {
    const reporter = createCaller((await insertUser(context)).id);
    await CALLABLES.submitReport(context, reporter, {
      targetKind: 'provider',
      targetId: id,
      reason: 'fraud',
    });
  }
  await CALLABLES.deleteAccount(context, createCaller(userId), {});
}

function readHistories(context) {
  return readDocuments(context.firestore.collection('providerHistories'));
}

it('shows the record of a deleted profile when its number registers again', async () => {
  const context = await createCatalogContext();
  await insertAndDeleteProvider(context, SUSPENDED_FIELDS, 3);
  const {caller, input} = await prepareRegistration(context);
  await context.collections.users.doc(caller.userId).update({phone: PHONE});
  const runAsAdmin = await createAdminRunner(context);

  await CALLABLES.registerProvider(context, caller, input);

  const [, row] = await runAsAdmin('list-pending');
  expect(row.at(-1)).toBe(
    'deleted 2027-01-09 12:00, reports: 3, rating: 1.5 (2), SUSPENDED: Took deposits',
  );
});

it('adds a second deleted profile to the record', async () => {
  const context = createTestContext();
  await insertAndDeleteProvider(context, SUSPENDED_FIELDS, 1);

  await insertAndDeleteProvider(context, summarizeRatings([0, 0, 0, 0, 1]), 1);

  expect(await readHistories(context)).toEqual([
    {
      suspensionReason: 'Took deposits',
      reportCount: 2,
      ratingCounts: [1, 1, 0, 0, 1],
      deletedAt: TEST_START_TIME,
    },
  ]);
});

it('keeps nothing of a profile without a suspension, report or review', async () => {
  const context = createTestContext();

  await insertAndDeleteProvider(context, {}, 0);

  expect(await readHistories(context)).toEqual([]);
});

it("does not count a report of a review as one of the review's provider", async () => {
  const context = await createReviewContext();
  const review = await submitReviewAsNewAuthor(context);
  await CALLABLES.submitReport(context, OWNER_CALLER, {
    targetKind: 'review',
    targetId: review.id,
    reason: 'spam',
  });

  await CALLABLES.deleteAccount(context, OWNER_CALLER, {});

  expect(await readHistories(context)).toMatchObject([{reportCount: 0}]);
});
