import {createFollowUpFixture} from '../../../test/support/followUpFixtures';
import {insertAdminCaller} from '../../../test/support/insertFixtures';
import {readListedNames} from '../../../test/support/listingIndex';
import {readProvider, setUpProvider} from '../../../test/support/providerFixtures';
import {readDocuments, readNotificationKinds} from '../../../test/support/testContext';
import {getShards, parseRows} from '../listings/shards';
import {reinstateProvider, suspendProvider} from './suspension';

const INPUT = {providerId: 'p1', reason: 'Repeated complaints'};

async function setUpAdmin(overrides = {}) {
  const {context, caller} = await setUpProvider(overrides);
  return {context, ownerId: caller.userId, admin: await insertAdminCaller(context)};
}

describe('suspendProvider', () => {
  it('empties the list and search shards in the commit that changes the status', async () => {
    const {context, admin} = await setUpAdmin();

    await suspendProvider(context, admin, INPUT);

    const {updateTime} = await context.collections.providers.doc('p1').get();
    const shards = await getShards(context).get();
    expect(shards.docs.map(shard => [shard.id, parseRows(shard.data()), shard.updateTime])).toEqual(
      [['tehran_group_plumbing_0', [], updateTime]],
    );
  });

  it('tells the provider the reason', async () => {
    const {context, ownerId, admin} = await setUpAdmin();

    await suspendProvider(context, admin, INPUT);

    expect(await readProvider(context)).toMatchObject({
      status: 'Suspended',
      statusReason: 'Repeated complaints',
    });
    expect(await readNotificationKinds(context, ownerId)).toEqual(['providerSuspended']);
  });

  it.each(['Verified', 'Suspended'])(
    'cancels the open follow-ups of a %s provider',
    async status => {
      const {context, ownerId, admin} = await setUpAdmin({status});
      const followUp = createFollowUpFixture({providerId: 'p1', providerUserId: ownerId});
      await context.collections.followUps.doc(followUp.id).set(followUp);

      await suspendProvider(context, admin, INPUT);

      expect(await readDocuments(context.collections.followUps)).toMatchObject([
        {state: 'Cancelled'},
      ]);
    },
  );

  it.each(['PendingVerification', 'Rejected'])('rejects a %s provider', async status => {
    const {context, admin} = await setUpAdmin({status});

    await expect(suspendProvider(context, admin, INPUT)).rejects.toMatchObject({
      code: 'invalidState',
    });
  });
});

describe('reinstateProvider', () => {
  it('lists a Suspended provider again', async () => {
    const {context, admin} = await setUpAdmin({status: 'Suspended', statusReason: 'Complaints'});

    await reinstateProvider(context, admin, {providerId: 'p1'});

    expect(await readProvider(context)).toMatchObject({status: 'Verified', statusReason: null});
    expect(await readListedNames(context)).toEqual(['Reza Ahmadi']);
  });

  it.each(['PendingVerification', 'Rejected'])('does not verify a %s provider', async status => {
    const {context, admin} = await setUpAdmin({status});

    await expect(reinstateProvider(context, admin, {providerId: 'p1'})).rejects.toMatchObject({
      code: 'invalidState',
    });
  });
});
