import {insertUser} from '../../../test/support/insertFixtures';
import {setUpUser} from '../../../test/support/providerFixtures';
import {exhaustRateLimit} from '../../../test/support/rateLimits';
import {createCaller, createTestContext} from '../../../test/support/testContext';
import {UPLOAD_RATE_LIMIT, createUpload} from './createUpload';

describe('createUpload', () => {
  it('returns a random key of the requested kind, and a form for its staging key', async () => {
    const {context, caller} = await setUpUser();

    const {fileKey, form} = await createUpload(context, caller, {kind: 'license'});

    expect(fileKey).toMatch(/^license\/[\w-]{16}$/);
    expect(form.fields.key).toMatch(/^staging\/license-[\w-]{16}$/);
  });

  it('applies the quota of a phone number to its new account', async () => {
    const context = createTestContext();
    await exhaustRateLimit(context, UPLOAD_RATE_LIMIT, '09121110000');
    await insertUser(context, {id: 'second-account', phone: '09121110000'});

    await expect(
      createUpload(context, createCaller('second-account'), {kind: 'profile'}),
    ).rejects.toMatchObject({code: 'rateLimited'});
  });

  it('rejects the 201st upload of a day', async () => {
    const {context, caller} = await setUpUser();
    await createUpload(context, caller, {kind: 'profile'});
    const [counter] = await context.firestore.collection('rateLimits').listDocuments();
    await counter.update({count: 200});

    await expect(createUpload(context, caller, {kind: 'profile'})).rejects.toMatchObject({
      code: 'rateLimited',
    });
  });
});
