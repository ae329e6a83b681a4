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

it('keeps the items when the index cannot be read', async () => {
  const {database} = await createFullStorage();
  jest.spyOn(database, 'getItem').mockRejectedValueOnce(new Error('disk I/O error'));

  await Promise.allSettled([createCappedStorage(database, LIMITS).setItem('third', '3')]);

  expect(await database.getMany(['first', 'second'])).toEqual({first: '11111', second: '22222'});
});

it('writes again once the index can be read', async () => {
  const {database} = await createFullStorage();
  jest.spyOn(database, 'getItem').mockRejectedValueOnce(new Error('disk I/O error'));
  jest.spyOn(database, 'clear').mockRejectedValueOnce(new Error('disk I/O error'));
  const storage = createCappedStorage(database, LIMITS);
  await Promise.allSettled([storage.setItem('third', '3')]);

  await storage.setItem('third', '3');

  expect(await storage.getItem('third')).toBe('3');
});

it('clears the items although the index cannot be read', async () => {
  const {database} = await createFullStorage();
  jest.spyOn(database, 'getItem').mockRejectedValue(new Error('disk I/O error'));

  await createCappedStorage(database, LIMITS).clear();

  expect(await database.getAllKeys()).toEqual([]);
});
