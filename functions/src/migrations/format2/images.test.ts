import sharp from 'sharp';
import {FORMAT_1_IDS, insertFormat1Data} from '../../../../test/format1/serverFixture';
import {readProvider} from '../../../../test/support/providerFixtures';
import {createTestContext} from '../../../../test/support/testContext';
import {migrateStoredData} from '../migrateStoredData';

const PORTFOLIO_KEY = 'portfolio/tYa2yPtCFQg-8NlC';
const PORTFOLIO_OBJECT_KEYS = [
  PORTFOLIO_KEY,
  `${PORTFOLIO_KEY}.360x270.webp`,
  `${PORTFOLIO_KEY}.880x520.webp`,
];

let context;

beforeEach(async () => {
  context = createTestContext();
  await insertFormat1Data(context);
});

function runMigration() {
  return migrateStoredData(context, () => {});
}

function listPublicKeys(prefix) {
  return [...context.objectStorage.publicKeys].filter(key => key.startsWith(prefix)).sort();
}

it('publishes every size of an attached photo', async () => {
  await runMigration();

  expect(listPublicKeys(PORTFOLIO_KEY)).toEqual(PORTFOLIO_OBJECT_KEYS);
});

it('removes the metadata of a published photo', async () => {
  await runMigration();

  const content = await context.objectStorage.readObject('public', PORTFOLIO_KEY);
  expect(await sharp(content).metadata()).not.toHaveProperty('exif');
});

it.each([
  ['an identity document', 'identity/mfHAQXegyF0mAIou'],
  ['a license', 'license/JGOapbXgBjEhWrwD'],
  ['an unattached photo', 'profile/s7owoAzHh1Afe2O3'],
])('moves %s to the private bucket', async (_description, fileKey) => {
  await runMigration();

  expect(context.objectStorage.fileKeys).toContain(fileKey);
  expect(listPublicKeys(fileKey)).toEqual([]);
});

it('moves a file that is not an image to the private bucket, unchanged', async () => {
  context.objectStorage.setObject('public', PORTFOLIO_KEY, Buffer.from('<html>'));

  await runMigration();

  expect(String(await context.objectStorage.readObject('private', PORTFOLIO_KEY))).toBe('<html>');
  expect(listPublicKeys(PORTFOLIO_KEY)).toEqual([]);
});

it('completes after an interruption', async () => {
  const publishObject = jest
    .spyOn(context.objectStorage, 'publishObject')
    .mockRejectedValue(new Error('Timeout'));
  await Promise.allSettled([runMigration()]);
  publishObject.mockRestore();

  await runMigration();

  expect(listPublicKeys(PORTFOLIO_KEY)).toEqual(PORTFOLIO_OBJECT_KEYS);
});

it('deletes a staging object that has no upload record', async () => {
  context.objectStorage.setObject('public', 'staging/identity-orphan', Buffer.from('image'));

  await runMigration();

  expect(listPublicKeys('staging/')).toEqual([]);
});

it("counts a provider's portfolio items", async () => {
  await runMigration();

  expect((await readProvider(context, FORMAT_1_IDS.providerId)).portfolioCount).toBe(2);
});
