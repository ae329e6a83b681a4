import {CATALOG_UPDATED_AT, CATEGORIES} from '@havali/domain';
import {insertAdminCaller} from '../../../test/support/insertFixtures';
import {createTestContext, readDocuments} from '../../../test/support/testContext';
import {addCity, publishCatalog} from './catalog';

const DISTRICT = {id: 'salariyeh', name: {fa: 'سالاریه', en: 'Salariyeh'}};
const CITY = {id: 'qom', name: {fa: 'قم', en: 'Qom'}, districts: [DISTRICT]};

async function setUpAdmin() {
  const context = createTestContext();
  return {context, admin: await insertAdminCaller(context)};
}

/** Returns what an app with the shipped catalogue downloads. */
function readUpdates(collection) {
  return readDocuments(collection.where('updatedAt', '>', CATALOG_UPDATED_AT));
}

describe('publishCatalog', () => {
  it('stores every shipped category and city', async () => {
    const {context, admin} = await setUpAdmin();

    await publishCatalog(context, admin, {});

    expect(await readDocuments(context.collections.categories)).toHaveLength(CATEGORIES.length);
    expect(await readDocuments(context.collections.cities)).toMatchObject([
      {id: 'karaj'},
      {id: 'tehran'},
    ]);
  });

  it('gives an app with the same catalogue nothing to download', async () => {
    const {context, admin} = await setUpAdmin();

    await publishCatalog(context, admin, {});

    expect(await readUpdates(context.collections.categories)).toEqual([]);
    expect(await readUpdates(context.collections.cities)).toEqual([]);
  });

  it('keeps a city that was added before the catalogue shipped downloadable', async () => {
    const {context, admin} = await setUpAdmin();
    await context.collections.cities.doc('qom').set({...CITY, updatedAt: CATALOG_UPDATED_AT - 1});

    await publishCatalog(context, admin, {});

    expect(await readUpdates(context.collections.cities)).toMatchObject([{id: 'qom'}]);
  });
});

describe('addCity', () => {
  it('publishes an active city that apps download', async () => {
    const {context, admin} = await setUpAdmin();

    await addCity(context, admin, CITY);

    expect(await readUpdates(context.collections.cities)).toMatchObject([
      {id: 'qom', active: true, districts: [{id: 'salariyeh', zoneNumber: null, center: null}]},
    ]);
  });

  it.each([
    ['a shipped city', {id: 'tehran'}],
    ['no districts', {districts: []}],
    ['a repeated district id', {districts: [DISTRICT, DISTRICT]}],
    ['the whole-city id as a district id', {districts: [{...DISTRICT, id: 'all'}]}],
    ['a zone id as a district id', {districts: [{...DISTRICT, id: 'zone-1'}]}],
  ])('rejects %s', async (_description, overrides) => {
    const {context, admin} = await setUpAdmin();

    await expect(addCity(context, admin, {...CITY, ...overrides})).rejects.toMatchObject({
      code: 'invalidInput',
    });
  });

  it('rejects an update that removes a district', async () => {
    const {context, admin} = await setUpAdmin();
    await addCity(context, admin, CITY);

    await expect(
      addCity(context, admin, {...CITY, districts: [{...DISTRICT, id: 'pardisan'}]}),
    ).rejects.toThrow('districts: salariyeh is missing');
  });
});
