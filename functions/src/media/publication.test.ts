import {
  prepareRegistration,
  createCatalogContext,
  readProvider,
  setUpPendingProvider,
  setUpProvider,
  submitLicense,
  uploadImage,
} from '../../../test/support/providerFixtures';
import {readDocuments} from '../../../test/support/testContext';
import {addPortfolioItem, deletePortfolioItem} from '../providers/portfolio';
import {registerProvider} from '../providers/registerProvider';
import {deleteUnusedUploads} from './deleteUnusedUploads';

async function addPhoto(context, caller, id = 'item-1') {
  const imageKey = await uploadImage(context, caller, 'portfolio');
  await addPortfolioItem(context, caller, {id, imageKey, caption: ''});
}

it("publishes every size of a registration's photo, and not its identity document", async () => {
  const {context, input} = await setUpPendingProvider();

  expect([...context.objectStorage.publicKeys]).toEqual([
    `${input.photoKey}.180x180.webp`,
    `${input.photoKey}.360x360.webp`,
    input.photoKey,
  ]);
});

it('does not publish a license', async () => {
  const {context, caller} = await setUpProvider();

  await submitLicense(context, caller);

  expect([...context.objectStorage.publicKeys]).toEqual([]);
});

it('does not publish the photo of a refused registration', async () => {
  const context = await createCatalogContext();
  const {caller, input} = await prepareRegistration(context);

  await Promise.allSettled([
    registerProvider(context, caller, {...input, identityFileKey: 'identity/unknown'}),
  ]);

  expect([...context.objectStorage.publicKeys]).toEqual([]);
});

it('adds no portfolio item when its image cannot be published', async () => {
  const {context, caller} = await setUpProvider();
  jest.spyOn(context.objectStorage, 'publishObject').mockRejectedValue(new Error('Timeout'));

  await Promise.allSettled([addPhoto(context, caller)]);

  expect(await readDocuments(context.collections.portfolio)).toEqual([]);
});

it('deletes the published copies of a removed portfolio item', async () => {
  const {context, caller} = await setUpProvider();
  await addPhoto(context, caller);
  await deletePortfolioItem(context, caller, {id: 'item-1'});

  await deleteUnusedUploads(context);

  expect([...context.objectStorage.publicKeys]).toEqual([]);
});

it('counts the published portfolio items on the provider', async () => {
  const {context, caller} = await setUpProvider();
  for (const id of ['item-1', 'item-2', 'item-3']) {
    await addPhoto(context, caller, id);
  }

  await deletePortfolioItem(context, caller, {id: 'item-1'});

  expect((await readProvider(context)).portfolioCount).toBe(2);
});
