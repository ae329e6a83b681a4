import {createAdminRunner} from '../../test/support/adminCommands';
import {createReviewFixture} from '../../test/support/fixtures';
import {readProvider, setUpProvider} from '../../test/support/providerFixtures';
import {readDocuments} from '../../test/support/testContext';
import {CALLABLES} from '../../functions/src/registry';

describe('moderation commands', () => {
  async function setUpReport({hidden = false} = {}) {
    const {context, caller} = await setUpProvider({ratingCounts: [0, 0, 0, 0, 1]});
    const review = context.collections.reviews.doc('r1');
    await review.set(createReviewFixture({id: 'r1', providerId: 'p1', text: 'Visit my shop'}));
    await CALLABLES.submitReport(context, caller, {
      targetKind: 'review',
      targetId: 'r1',
      reason: 'spam',
    });
    await review.update({hidden});
    return {context, runAsAdmin: await createAdminRunner(context)};
  }

  it('prints a report with its review', async () => {
    const {runAsAdmin} = await setUpReport();

    expect(Object.fromEntries(await runAsAdmin('list-reports'))).toMatchObject({
      reason: 'spam',
      providerId: 'p1',
      reviewId: 'r1',
      review: 'Visit my shop',
    });
  });

  it('closes a report', async () => {
    const {runAsAdmin} = await setUpReport();
    const {reportId} = Object.fromEntries(await runAsAdmin('list-reports'));

    await runAsAdmin('close-report', reportId);

    expect(await runAsAdmin('list-reports')).toEqual([['No results.']]);
  });

  it.each([
    ['hide-review', true],
    ['unhide-review', false],
  ])('%s sets hidden to %s', async (command, hidden) => {
    const {context, runAsAdmin} = await setUpReport({hidden: !hidden});

    await runAsAdmin(command, 'r1');

    expect(await readDocuments(context.collections.reviews)).toMatchObject([{hidden}]);
  });

  it('finds a suspended provider by a contact number in Persian digits', async () => {
    const {context} = await setUpProvider({status: 'Suspended'});
    const runAsAdmin = await createAdminRunner(context);

    expect(await runAsAdmin('find-provider', '۰۹۱۲ ۳۴۵ ۶۷۸۹')).toEqual([
      ['PROVIDER ID', 'STATUS', 'NAME'],
      ['p1', 'Suspended', 'Reza Ahmadi'],
    ]);
  });

  it.each([
    [['suspend', 'p1', 'Complaints'], 'Verified', 'Suspended'],
    [['reinstate', 'p1'], 'Suspended', 'Verified'],
  ])('%j moves a provider from %s to %s', async (command, status, expectedStatus) => {
    const {context} = await setUpProvider({status});
    const runAsAdmin = await createAdminRunner(context);

    await runAsAdmin(...command);

    expect(await readProvider(context)).toMatchObject({status: expectedStatus});
  });
});
