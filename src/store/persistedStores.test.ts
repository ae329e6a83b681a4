import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {FORMAT_1_STATES} from '../../test/app/storedStateFormat1';
import {PERSISTED_STORES, hydrateStores, resetUserStores} from './persistedStores';

function getStorageKey(store) {
  return store.persist.getOptions().name;
}

async function hydrateFromFormat1() {
  for (const [key, state] of Object.entries(FORMAT_1_STATES)) {
    await createAsyncStorage('state').setItem(key, JSON.stringify({state, version: 1}));
  }
  await hydrateStores();
}

it('restores every field of every store from format 1', async () => {
  await hydrateFromFormat1();

  const entries = PERSISTED_STORES.map(store => [getStorageKey(store), store.getState()]);
  expect(Object.fromEntries(entries)).toEqual(FORMAT_1_STATES);
});

it('keeps only the catalogue and the settings after resetUserStores', async () => {
  await hydrateFromFormat1();

  resetUserStores();

  const retainedStores = PERSISTED_STORES.filter(
    store => store.getState() !== store.getInitialState(),
  );
  expect(retainedStores.map(getStorageKey)).toEqual(['catalog', 'settings']);
});
