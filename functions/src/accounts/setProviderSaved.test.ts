import {insertUser} from '../../../test/support/insertFixtures';
import {createCaller, createTestContext, readDocuments} from '../../../test/support/testContext';
import {setProviderSaved} from './setProviderSaved';

it.each([
  [{providerId: 'provider-2', isSaved: true}, ['provider-2', 'provider-1']],
  [{providerId: 'provider-1', isSaved: true}, ['provider-1']],
  [{providerId: 'provider-1', isSaved: false}, []],
])('applies %j to the stored list', async (change, savedProviderIds) => {
  const context = createTestContext();
  const {id} = await insertUser(context, {savedProviderIds: ['provider-1']});

  await setProviderSaved(context, createCaller(id), change);

  expect(await readDocuments(context.collections.users)).toMatchObject([{savedProviderIds}]);
});
