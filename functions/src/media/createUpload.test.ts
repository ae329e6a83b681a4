import {setUpUser} from '../../../test/support/providerFixtures';
import {createUpload} from './createUpload';

describe('createUpload', () => {
  it('returns a random key of the requested kind, and a form for its staging key', async () => {
    const {context, caller} = await setUpUser();

    const {fileKey, form} = await createUpload(context, caller, {kind: 'license'});

    expect(fileKey).toMatch(/^license\/[\w-]{16}$/);
    expect(form.fields.key).toMatch(/^staging\/license-[\w-]{16}$/);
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
