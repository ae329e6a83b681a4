import {getFollowUpDisplayState, getTehranDayKey} from '@havali/domain';
import {findOrCreateUser} from '../../../functions/src/accounts/phoneAccounts';
import {findStaleProviders} from '../../../functions/src/listings/findStaleProviders';
import {createOwnImageUrl} from '../../../functions/src/media/createOwnImageUrl';
import {
  TEST_START_TIME,
  createCaller,
  createTestContext,
  readDocuments,
} from '../../../test/support/testContext';
import {TEST_LOGINS} from '../../testLogins';
import {seedProviders} from '../seedProviders';
import {createScenarioProviders} from './providers';
import {seedScenario} from './seedScenario';

async function createSeededContext() {
  const context = createTestContext();
  const providers = createScenarioProviders(TEST_START_TIME);
  await seedProviders(context, Object.values(providers));
  await seedScenario(context, providers);
  return context;
}

describe('seedScenario', () => {
  it("maps each test login's phone number to its account", async () => {
    const context = await createSeededContext();

    const users = await Promise.all(
      Object.values(TEST_LOGINS).map(({phone}) =>
        findOrCreateUser(context, {phone, displayName: null, language: 'fa'}),
      ),
    );

    expect(users.map(({id}) => id)).toEqual([
      'seed-customer',
      'seed-provider',
      'seed-pending',
      'seed-rejected',
      'seed-suspended',
      'seed-admin',
    ]);
  });

  it('gives the admin claim to the admin only', async () => {
    const context = await createSeededContext();

    const {users} = await context.auth.listUsers();

    expect(users.filter(user => user.customClaims?.admin).map(({uid}) => uid)).toEqual([
      'seed-admin',
    ]);
  });

  it('gives each provider login an identity document that matches its status', async () => {
    const context = await createSeededContext();

    const documents = await readDocuments(context.collections.identityDocuments);

    expect(Object.fromEntries(documents.map(({userId, status}) => [userId, status]))).toMatchObject(
      {
        'seed-provider': 'Approved',
        'seed-pending': 'Pending',
        'seed-rejected': 'Rejected',
        'seed-suspended': 'Approved',
      },
    );
  });

  it('lets a provider view its own license image', async () => {
    const context = await createSeededContext();
    const fileKey = 'license/sample-m1-0';

    const {url} = await createOwnImageUrl(context, createCaller('seed-provider'), {fileKey});

    expect(url).toBe('fake://license/sample-m1-0?signed');
  });

  it("schedules the customer's follow-ups on both sides of the clock", async () => {
    const context = await createSeededContext();

    const followUps = await readDocuments(context.collections.followUps.orderBy('scheduledAt'));

    expect(
      followUps
        .filter(({customerId}) => customerId === 'seed-customer')
        .map(followUp => getFollowUpDisplayState(followUp, TEST_START_TIME)),
    ).toEqual([
      'Done',
      'Declined',
      'Done',
      'Missed',
      'Confirmed',
      'Pending',
      'Confirmed',
      'Confirmed',
    ]);
  });

  it('stores one call for each caller in the statistics', async () => {
    const context = await createSeededContext();

    const calls = await readDocuments(context.collections.contactEvents);
    const [{callerCountsByDay}] = await readDocuments(context.collections.callStatistics);

    const countedDayKeys = Object.entries(callerCountsByDay).flatMap(([dayKey, count]) =>
      Array(count).fill(dayKey),
    );
    expect(calls.map(({at}) => getTehranDayKey(at)).sort()).toEqual(countedDayKeys.sort());
  });

  it('leaves the listing index consistent with the provider documents', async () => {
    const context = await createSeededContext();

    expect(await findStaleProviders(context)).toEqual([]);
  });
});
