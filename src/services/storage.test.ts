import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {accountCacheStorage, directoryCacheStorage, outboxStorage, stateStorage} from './storage';

/** Makes the next `setItem` commit after every call that is issued in the same task. */
function delayNextWrite(databaseName: string) {
  const database = createAsyncStorage(databaseName);
  jest
    .spyOn(database, 'setItem')
    .mockImplementationOnce((key, value) =>
      new Promise(setImmediate).then(() => database.setMany({[key]: value})),
    );
}

it.each([
  ['state', stateStorage],
  ['outbox', outboxStorage],
  ['directoryCache', directoryCacheStorage],
  ['accountCache', accountCacheStorage],
])('keeps the later of two concurrent writes to %s', async (databaseName, storage) => {
  delayNextWrite(databaseName);

  await Promise.all([storage.setItem('draft', 'old'), storage.setItem('draft', 'new')]);

  expect(await storage.getItem('draft')).toBe('new');
});

it.each([
  ['removeItem', () => stateStorage.removeItem('session')],
  ['removeMany', () => stateStorage.removeMany(['session'])],
  ['clear', () => stateStorage.clear()],
])('erases the value of a pending write with %s', async (_methodName, eraseValue) => {
  delayNextWrite('state');

  await Promise.all([stateStorage.setItem('session', 'user-1'), eraseValue()]);

  expect(await stateStorage.getItem('session')).toBeNull();
});

it('reads the value of a pending write', async () => {
  delayNextWrite('state');

  stateStorage.setItem('city', 'karaj');

  expect(await stateStorage.getItem('city')).toBe('karaj');
});

it('continues after a failed write', async () => {
  jest.spyOn(createAsyncStorage('state'), 'setItem').mockRejectedValueOnce(new Error('disk full'));

  const results = await Promise.allSettled([
    stateStorage.setItem('draft', 'old'),
    stateStorage.setItem('draft', 'new'),
  ]);

  expect(results.map(({status}) => status)).toEqual(['rejected', 'fulfilled']);
});

it('does not delay a write behind a write to another key', async () => {
  delayNextWrite('state');

  const firstStoredKey = await Promise.race(
    ['catalog', 'settings'].map(key => stateStorage.setItem(key, '{}').then(() => key)),
  );

  expect(firstStoredKey).toBe('settings');
});

it('waits for a write that is queued behind another', async () => {
  delayNextWrite('state');
  stateStorage.setItem('city', 'tehran');
  stateStorage.setItem('city', 'karaj');

  await stateStorage.waitForWrites();

  expect(await createAsyncStorage('state').getItem('city')).toBe('karaj');
});
