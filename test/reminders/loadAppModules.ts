import * as domain from '@havali/domain';
import * as zod from 'zod';

function createMemoryStorage() {
  const values = new Map<string, string>();
  return {
    getItem: async key => values.get(key) ?? null,
    getMany: async keys => Object.fromEntries(keys.map(key => [key, values.get(key) ?? null])),
    getAllKeys: async () => [...values.keys()],
    setItem: async (key, value) => values.set(key, value),
    setMany: async entries => Object.entries(entries).forEach(entry => values.set(...entry)),
    removeItem: async key => values.delete(key),
    removeMany: async keys => keys.forEach(key => values.delete(key)),
    clear: async () => values.clear(),
  };
}

/** Loads a separate copy of the app's modules, so that each phone has its own stores and storage. */
export function loadAppModules(sdkModules: Record<string, object>) {
  const modulesByName = {
    ...sdkModules,
    '@havali/domain': domain,
    '@react-native-async-storage/async-storage': {createAsyncStorage: createMemoryStorage},
    '../../dev/fakes/FakeTimePicker': {},
    zod,
  };
  Object.entries(modulesByName).forEach(([name, module]) => jest.doMock(name, () => module));

  let appModules;
  jest.isolateModules(() => {
    appModules = {
      ...jest.requireActual('../../dev/fakes/FakeAppProcess'),
      ...jest.requireActual('../../dev/fakes/fakeBackgroundTask'),
      ...jest.requireActual('../../dev/fakes/fakeDeviceServices'),
      ...jest.requireActual('../../src/services/pushService'),
      ...jest.requireActual('../../src/store/clockStore'),
      ...jest.requireActual('../../src/store/settingsStore'),
      ...jest.requireActual('../../src/sync/account/preferences'),
      ...jest.requireActual('../../src/sync/account/session'),
      ...jest.requireActual('../../src/sync/calendar/calendarEvents'),
    };
  });
  return appModules;
}
