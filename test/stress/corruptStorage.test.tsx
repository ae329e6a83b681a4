import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {screen, waitFor} from '@testing-library/react-native';
import {PERSISTED_STORES} from '../../src/store/persistedStores';
import {useSettingsStore} from '../../src/store/settingsStore';
import {createAppWithProvider} from '../app/directory';
import {expectStoredDocuments, pressControl} from '../app/testApp';

const UNREADABLE_TEXTS = ['{"state":{"dat', 'null', '[7]', '{"state":"7","version":1}'];
const NON_SETTINGS_STORES = PERSISTED_STORES.filter(store => store !== useSettingsStore);

/** Visits the plumbing list, rewrites its cache entry and restarts the app. */
async function restartWithCorruptList(corruptEntry: (entry: {state: object}) => string) {
  const app = await createAppWithProvider();
  const storage = createAsyncStorage('directoryCache');
  const key = 'tanstack-query-["listingIndex","tehran_group_plumbing"]';
  await app.launchApp();
  await pressControl('Plumbing');
  await waitFor(async () => expect(await storage.getItem(key)).toContain('Reza Ahmadi'));
  await storage.setItem(key, corruptEntry(JSON.parse(await storage.getItem(key))));
  await app.restartApp();
}

/** Returns the stored form of a store whose every field holds `value`. */
function serializeWithFieldValue(store, value: unknown) {
  const fieldNames = Object.keys(store.getInitialState());
  const state = Object.fromEntries(fieldNames.map(fieldName => [fieldName, value]));
  return JSON.stringify(state);
}

async function launchWithCorruptStores(stores, getStoredText: (store) => string) {
  const app = await createAppWithProvider();
  stores.forEach(store => store.setState(store.getInitialState()));
  await createAsyncStorage('state').setItem('format', '2');
  await createAsyncStorage('state').setMany(
    Object.fromEntries(stores.map(store => [store.storageKey, getStoredText(store)])),
  );
  await app.launchApp();
  return app;
}

describe('a corrupt cache entry', () => {
  it.each(UNREADABLE_TEXTS)('is downloaded again when its text is %s', async text => {
    await restartWithCorruptList(() => text);

    await pressControl('Plumbing');

    expect(await screen.findByText('Reza Ahmadi')).toBeOnTheScreen();
  });

  it.each([
    {rowsJsonByShardId: null},
    {rowsJsonByShardId: {tehran_group_plumbing_0: '[["provider-1'}},
    {rowsJsonByShardId: 7},
  ])('is downloaded again when its data has %j', async fields => {
    await restartWithCorruptList(entry => {
      Object.assign(entry.state.data, fields);
      return JSON.stringify(entry);
    });

    await pressControl('Plumbing');

    expect(await screen.findByText('Reza Ahmadi')).toBeOnTheScreen();
  });
});

describe.each([
  ...UNREADABLE_TEXTS.map(text => [`the text ${text}`, () => text]),
  ...[null, 7, [null], {id: 7}].map(value => [
    `${JSON.stringify(value)} in every field`,
    store => serializeWithFieldValue(store, value),
  ]),
])('stored state with %s', (_description, getStoredText) => {
  it('starts in Persian when the settings are affected', async () => {
    await launchWithCorruptStores([useSettingsStore], getStoredText);

    expect(await screen.findByText('تهران')).toBeOnTheScreen();
  });

  it('still records a call when every other store is affected', async () => {
    const app = await launchWithCorruptStores(NON_SETTINGS_STORES, getStoredText);
    await pressControl('Plumbing');

    await pressControl('Call Reza Ahmadi');

    await waitFor(async () =>
      expect(await app.backend.readCollection('contactEvents')).toHaveLength(1),
    );
  });
});

describe('stored state with "text" in every field', () => {
  const getStoredText = store => serializeWithFieldValue(store, 'text');

  it('starts in Persian when the settings are affected', async () => {
    await launchWithCorruptStores([useSettingsStore], getStoredText);

    expect(await screen.findByText('تهران')).toBeOnTheScreen();
  });

  it('records a call as a guest, after reporting the sign-out of the unknown userId', async () => {
    const app = await launchWithCorruptStores(NON_SETTINGS_STORES, getStoredText);
    await screen.findByText('You have been signed out');
    await pressControl('Got it');
    await pressControl('Plumbing');

    await pressControl('Call Reza Ahmadi');

    await expectStoredDocuments(app, 'contactEvents', [{customerId: null}]);
  });
});
