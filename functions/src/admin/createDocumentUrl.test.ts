import {insertAdminCaller} from '../../../test/support/insertFixtures';
import {createTestContext, readDocuments} from '../../../test/support/testContext';
import {getAuditLog} from '../core/auditLog';
import {createDocumentUrl} from './createDocumentUrl';

async function setUpDocuments() {
  const context = createTestContext();
  await context.collections.identityDocuments.doc('d1').set({userId: 'u1', fileKey: 'identity/a'});
  await context.collections.licenses.doc('d1').set({userId: 'u1', fileKey: 'license/b'});
  return {context, admin: await insertAdminCaller(context)};
}

describe('createDocumentUrl', () => {
  it.each([
    ['identity', 'fake://identity/a?signed'],
    ['license', 'fake://license/b?signed'],
  ])('returns a signed URL for kind %s', async (kind, url) => {
    const {context, admin} = await setUpDocuments();

    expect(await createDocumentUrl(context, admin, {kind, id: 'd1'})).toEqual({url});
  });

  it('records who viewed the document', async () => {
    const {context, admin} = await setUpDocuments();

    await createDocumentUrl(context, admin, {kind: 'identity', id: 'd1'});

    expect(await readDocuments(getAuditLog(context))).toMatchObject([
      {adminId: admin.userId, action: 'createDocumentUrl', subjectUserId: 'u1'},
    ]);
  });
});
