import {insertAdminCaller} from '../../../test/support/insertFixtures';
import {setUpProvider} from '../../../test/support/providerFixtures';
import {readDocuments} from '../../../test/support/testContext';
import {getAuditLog} from '../core/auditLog';
import {CALLABLES} from '../registry';

const NAME = {fa: 'یزد', en: 'Yazd'};

describe('admin callables', () => {
  it.each([
    ['addCity', {id: 'yazd', name: NAME, districts: [{id: 'center', name: NAME}]}],
    ['listPendingApprovals', {}],
    ['listPublicContent', {providerId: 'p1'}],
    ['publishCatalog', {}],
    ['findProviders', {query: '09123456789'}],
    ['getDemand', {}],
    ['rebuildListingIndex', {}],
    ['reinstateProvider', {providerId: 'p1'}],
    ['suspendProvider', {providerId: 'p1', reason: 'Repeated complaints'}],
  ])('%s writes an audit entry', async (action, input) => {
    const {context} = await setUpProvider({status: 'Suspended'});
    const admin = await insertAdminCaller(context);

    await CALLABLES[action](context, admin, input);

    expect(await readDocuments(getAuditLog(context))).toMatchObject([
      {adminId: admin.userId, action},
    ]);
  });
});
