import {createAdminRunner} from '../../test/support/adminCommands';
import {createReviewFixture} from '../../test/support/fixtures';
import {insertProvider} from '../../test/support/insertFixtures';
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
      ['PROVIDER ID', 'STATUS', 'CITY', 'CONTACT NUMBER', 'NAME'],
      ['p1', 'Suspended', 'tehran', '09123456789', 'Reza Ahmadi'],
    ]);
  });

  it.each([
    ['+98 935 111 2233', ['p2']],
    ['علي رضا', ['p2']],
    ['کریمی علیرضا', ['p2']],
    ['ahmadi', ['p1']],
    ['Moradi', []],
    ['??', []],
  ])('find-provider %s finds %j', async (query, expectedIds) => {
    const {context} = await setUpProvider();
    await insertProvider(
      context,
      {id: 'p2', displayName: 'علیرضا کریمی', status: 'Rejected'},
      {phone: '09351112233'},
    );
    const runAsAdmin = await createAdminRunner(context);

    const [, ...rows] = await runAsAdmin('find-provider', ...query.split(' '));

    expect(rows.map(([id]) => id)).toEqual(expectedIds);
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
