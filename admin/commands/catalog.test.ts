import {createAdminRunner} from '../../test/support/adminCommands';
import {setUpProvider} from '../../test/support/providerFixtures';
import {createTestContext, readDocuments} from '../../test/support/testContext';

describe('catalogue commands', () => {
  it.each([
    [['publish-catalog'], ['karaj', 'tehran']],
    [['add-city', 'admin/city.example.json'], ['isfahan']],
  ])('%j publishes the cities %j', async (command, expectedIds) => {
    const context = createTestContext();
    const runAsAdmin = await createAdminRunner(context);

    await runAsAdmin(...command);

    expect((await readDocuments(context.collections.cities)).map(({id}) => id)).toEqual(
      expectedIds,
    );
  });

  it('prints how many providers rebuild-index repaired', async () => {
    const {context} = await setUpProvider();
    await context.collections.providers.doc('p1').update({displayName: 'Ali Karimi'});
    const runAsAdmin = await createAdminRunner(context);

    expect(await runAsAdmin('rebuild-index')).toEqual([
      ['Providers repaired in the listing index: 1.'],
    ]);
  });
});
