import {insertAdminCaller} from '../../../test/support/insertFixtures';
import {setUpPendingProvider, submitLicense} from '../../../test/support/providerFixtures';
import {decideLicense} from './decisions';
import {listPendingApprovals} from './listPendingApprovals';

async function setUpSubmissions() {
  const {context, caller} = await setUpPendingProvider();
  context.clock.setTime(1000);
  await submitLicense(context, caller, 'l1');
  return {context, admin: await insertAdminCaller(context)};
}

describe('listPendingApprovals', () => {
  it('lists the oldest submission first', async () => {
    const {context, admin} = await setUpSubmissions();

    expect(await listPendingApprovals(context, admin, {})).toMatchObject([
      {kind: 'license', id: 'l1', title: 'Gas fitting', createdAt: 1000},
      {kind: 'identity', providerId: 'p1', provider: {displayName: 'Reza Ahmadi'}},
    ]);
  });

  it('omits a decided submission', async () => {
    const {context, admin} = await setUpSubmissions();
    const [{id, fingerprint}] = await listPendingApprovals(context, admin, {});
    await decideLicense(context, admin, {id, fingerprint, decision: {status: 'Approved'}});

    expect(await listPendingApprovals(context, admin, {})).toMatchObject([{kind: 'identity'}]);
  });

  it('omits the submissions of a deleted provider', async () => {
    const {context, admin} = await setUpSubmissions();
    await context.collections.providers.doc('p1').delete();

    expect(await listPendingApprovals(context, admin, {})).toEqual([]);
  });
});
