import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {createCappedStorage} from './cappedStorage';

const LIMITS = {maxTotalLength: 10, maxPartLength: 5};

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

describe('an item above maxPartLength', () => {
  async function createStorageWithLongItem() {
    const database = createAsyncStorage(crypto.randomUUID());
    const storage = createCappedStorage(database, LIMITS);
    await storage.setItem('long', '12345678');
    return {database, storage};
  }

  it('is stored in parts', async () => {
    const {database} = await createStorageWithLongItem();

    expect(await database.getMany(['long', 'long#1'])).toEqual({long: '12345', 'long#1': '678'});
  });

  it('is read whole after a restart', async () => {
    const {database} = await createStorageWithLongItem();

    expect(await createCappedStorage(database, LIMITS).getItem('long')).toBe('12345678');
  });

  it.each([
    ['replaced by a short value', storage => storage.setItem('long', '1')],
    ['evicted', storage => storage.setItem('other', '12345')],
    ['removed', storage => storage.removeItem('long')],
  ])('leaves no second part once it is %s', async (_description, changeStorage) => {
    const {database, storage} = await createStorageWithLongItem();

    await changeStorage(storage);

    expect(await database.getItem('long#1')).toBeNull();
  });
});

it('drops an item above maxTotalLength', async () => {
  const {storage} = await createFullStorage();

  await storage.setItem('first', '12345678901');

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
