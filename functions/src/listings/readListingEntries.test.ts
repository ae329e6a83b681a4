import {insertProvider} from '../../../test/support/insertFixtures';
import {createTestContext} from '../../../test/support/testContext';
import {readListingEntries} from './readListingEntries';

it('returns a provider of two groups once, with its city', async () => {
  const context = createTestContext();
  await insertProvider(context, {id: 'p1', cityId: 'karaj', groupIds: ['plumbing', 'heating']});

  expect(await readListingEntries(context)).toMatchObject([{id: 'p1', cityId: 'karaj'}]);
});
