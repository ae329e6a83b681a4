import {FORMAT_1_IDS, insertMigratedFormat1Data} from '../../../../test/format1/serverFixture';
import {readProvider} from '../../../../test/support/providerFixtures';
import {createTestContext, readDocuments} from '../../../../test/support/testContext';

it('gives a format 1 license and its summary the type other', async () => {
  const context = createTestContext();

  await insertMigratedFormat1Data(context);

  const licenses = await readDocuments(context.collections.licenses);
  const {licenses: summaries} = await readProvider(context, FORMAT_1_IDS.providerId);
  expect(new Set([...licenses, ...summaries].map(({type}) => type))).toEqual(new Set(['other']));
});
