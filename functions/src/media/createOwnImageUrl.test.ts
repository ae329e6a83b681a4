import {insertUser} from '../../../test/support/insertFixtures';
import {setUpUser, uploadImage} from '../../../test/support/providerFixtures';
import {GUEST_CALLER, createCaller} from '../../../test/support/testContext';
import {createOwnImageUrl} from './createOwnImageUrl';

describe.each(['identity', 'license'])('createOwnImageUrl for kind %s', kind => {
  it('returns a signed URL to the owner', async () => {
    const {context, caller} = await setUpUser();
    const fileKey = await uploadImage(context, caller, kind);

    expect(await createOwnImageUrl(context, caller, {fileKey})).toEqual({
      url: `fake://${fileKey}?signed`,
    });
  });

  it.each([
    ['another user', createCaller('other-user'), 'notFound'],
    ['a guest', GUEST_CALLER, 'signInRequired'],
  ])('rejects %s', async (_description, otherCaller, code) => {
    const {context, caller} = await setUpUser();
    await insertUser(context, {id: 'other-user'});
    const fileKey = await uploadImage(context, caller, kind);

    await expect(createOwnImageUrl(context, otherCaller, {fileKey})).rejects.toMatchObject({code});
  });
});
