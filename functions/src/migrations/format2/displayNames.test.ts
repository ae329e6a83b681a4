import {FORMAT_1_IDS, insertFormat1Data} from '../../../../test/format1/serverFixture';
import {runCommand} from '../../../../test/support/adminCommands';
import {readListedNames} from '../../../../test/support/listingIndex';
import {createTestContext, readDocuments} from '../../../../test/support/testContext';

async function createFormat1Context() {
  const context = createTestContext();
  await insertFormat1Data(context);
  return context;
}

it.each([
  ['users', 'displayName'],
  ['reviews', 'authorName'],
  ['blocks', 'customerName'],
  ['followUps', 'customerName'],
])(
  'removes a line break, an override and a badge from %s.%s',
  async (collectionName, fieldName) => {
    const context = await createFormat1Context();

    await runCommand(context, 'migrate');

    const documents = await readDocuments(context.firestore.collection(collectionName));
    expect(documents.map(document => document[fieldName])).toContain('Nima Karimi');
  },
);

it.each([
  ['Reza ✅', 'Reza'],
  ['\u3164\u3164', '—'],
])('converts the provider name %j to %j', async (displayName, expectedName) => {
  const context = await createFormat1Context();
  const reference = context.collections.providers.doc(FORMAT_1_IDS.providerId);
  await reference.update({displayName});

  await runCommand(context, 'migrate');

  expect((await reference.get()).get('displayName')).toBe(expectedName);
});

it("converts a provider's name in lists and in name search", async () => {
  const context = await createFormat1Context();
  await context.collections.providers.doc(FORMAT_1_IDS.providerId).update({displayName: 'Reza ✅'});

  await runCommand(context, 'migrate');

  const nameListing = await context.firestore.doc(`nameListings/${FORMAT_1_IDS.providerId}`).get();
  expect(nameListing.get('rowJson')).toContain('"Reza"');
  expect(await readListedNames(context)).toContain('Reza');
});
