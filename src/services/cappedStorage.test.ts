import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {createCappedStorage} from './cappedStorage';

const LIMITS = {maxTotalLength: 10, maxItemLength: 5};

async function createFullStorage() {
  const database = createAsyncStorage(crypto.randomUUID());
  const storage = createCappedStorage(database, LIMITS);
  await storage.setItem('first', '11111');
  await storage.setItem('second', '22222');
  return {database, storage};
}

it('evicts the least recently written item above maxTotalLength', async () => {
  const {database, storage} = await createFullStorage();
  await storage.setItem('first', '11111');

  await storage.setItem('third', '3');

  expect(await database.getMany(['first', 'second', 'third'])).toEqual({
    first: '11111',
    second: null,
    third: '3',
  });
});

it('counts the items written before a restart', async () => {
  const {database} = await createFullStorage();

  await createCappedStorage(database, LIMITS).setItem('third', '3');

  expect(await database.getItem('first')).toBeNull();
});

it('drops an item above maxItemLength', async () => {
  const {storage} = await createFullStorage();

  await storage.setItem('first', '111111');

  expect(await storage.getItem('first')).toBeNull();
});

it('discards the items of a corrupt index', async () => {
  const {database} = await createFullStorage();
  await database.setItem('index', '{');

  await createCappedStorage(database, LIMITS).setItem('third', '3');

  expect((await database.getAllKeys()).sort()).toEqual(['index', 'third']);
});
