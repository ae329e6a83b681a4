import {randomUUID} from 'node:crypto';
import {
  DAY_MS,
  getProfileFields,
  type MediaKind,
  type ProviderProfile,
  type ProviderProfileFields,
} from '@havali/domain';
import type {Caller} from '../../functions/src/core/caller';
import {createUpload} from '../../functions/src/media/createUpload';
import {deleteUnusedUploads} from '../../functions/src/media/deleteUnusedUploads';
import {addLicense} from '../../functions/src/providers/licenses';
import {createProvider} from '../../functions/src/providers/registerProvider';
import {createProviderFixture} from './fixtures';
import {insertProvider, insertUser} from './insertFixtures';
import {createCaller, createTestContext, type TestContext} from './testContext';

const NAME = {fa: 'نام', en: 'Name'};

const PARENT_IDS = {
  plumbing: null,
  'faucet-installation': 'plumbing',
  'drain-unblocking': 'plumbing',
  'light-installation': 'electrical',
};

const CITIES = [
  {
    id: 'tehran',
    active: true,
    district: {id: 'vanak', zoneNumber: 3, center: {lat: 35.767, lng: 51.398}},
  },
  {id: 'karaj', active: true, district: {id: 'azimiyeh', zoneNumber: null, center: null}},
  {id: 'qom', active: false, district: {id: 'salariyeh', zoneNumber: null, center: null}},
];

/** Returns a context whose published catalogue has three skills and one district per city. */
export async function createCatalogContext() {
  const context = createTestContext();
  const {categories, cities} = context.collections;
  const batch = context.firestore.batch();
  for (const [id, parentId] of Object.entries(PARENT_IDS)) {
    batch.set(categories.doc(id), {
      id,
      parentId,
      name: NAME,
      synonyms: [],
      iconKey: 'pipe',
      updatedAt: 0,
    });
  }
  for (const {id, active, district} of CITIES) {
    batch.set(cities.doc(id), {
      id,
      active,
      name: NAME,
      districts: [{...district, name: NAME}],
      updatedAt: 0,
    });
  }
  await batch.commit();
  return context;
}

/** Returns a new context with one user, as `caller`. */
export async function setUpUser() {
  const context = createTestContext();
  return {context, caller: createCaller((await insertUser(context)).id)};
}

/** Inserts provider `p1` into a new catalogue context, and returns its owner as `caller`. */
export async function setUpProvider(overrides: Partial<ProviderProfile> = {}) {
  const context = await createCatalogContext();
  const provider = await insertProvider(context, {id: 'p1', ...overrides});
  context.objectStorage.fileKeys.add(provider.photoKey);
  return {context, caller: createCaller(provider.userId)};
}

/** Returns the form values that match `createProviderFixture`. */
export function createProfileFields(overrides: Partial<ProviderProfileFields> = {}) {
  return {...getProfileFields(createProviderFixture(), undefined), position: null, ...overrides};
}

export async function uploadImage(context: TestContext, caller: Caller, kind: MediaKind) {
  const {fileKey} = await createUpload(context, caller, {kind});
  context.objectStorage.fileKeys.add(fileKey);
  return fileKey;
}

/** Inserts a user, uploads its two images and returns the input of `registerProvider`. */
export async function prepareRegistration(context: TestContext) {
  const caller = createCaller((await insertUser(context)).id);
  const photoKey = await uploadImage(context, caller, 'profile');
  const identityFileKey = await uploadImage(context, caller, 'identity');
  return {caller, input: {...createProfileFields({photoKey}), identityFileKey}};
}

/** Registers provider `p1` in a new catalogue context. */
export async function setUpPendingProvider() {
  const context = await createCatalogContext();
  const {caller, input} = await prepareRegistration(context);
  await createProvider(context, {id: 'p1', userId: caller.userId}, input);
  return {context, caller, input};
}

export async function submitLicense(
  context: TestContext,
  caller: Caller,
  id: string = randomUUID(),
) {
  const input = {id, title: 'Gas fitting', fileKey: await uploadImage(context, caller, 'license')};
  await addLicense(context, caller, input);
  return input;
}

export async function readProvider(context: TestContext, providerId = 'p1') {
  return (await context.collections.providers.doc(providerId).get()).data();
}

/** Returns the stored keys after the cleanup task has run past every retention period. */
export async function listRetainedFileKeys(context: TestContext) {
  context.clock.advanceBy(30 * DAY_MS);
  await deleteUnusedUploads(context);
  return [...context.objectStorage.fileKeys];
}
