import {createAsyncStorage} from '@react-native-async-storage/async-storage';

const DATABASE_NAMES = ['state', 'outbox', 'directoryCache', 'accountCache', 'cache'];

export async function clearPhoneStorage() {
  await Promise.all(DATABASE_NAMES.map(name => createAsyncStorage(name).clear()));
}

/** Writes the databases of a release's `phone.json`. */
export async function writePhoneFixture({databases}) {
  for (const [databaseName, valuesByKey] of Object.entries(databases)) {
    for (const [key, value] of Object.entries(valuesByKey)) {
      await createAsyncStorage(databaseName).setItem(key, JSON.stringify(value));
    }
  }
}

/** Returns the keys and values of every database as one string. */
export async function serializePhoneStorage() {
  const databases = await Promise.all(
    DATABASE_NAMES.map(async name => {
      const storage = createAsyncStorage(name);
      return storage.getMany(await storage.getAllKeys());
    }),
  );
  return JSON.stringify(databases);
}

let storageSpies = [];

function restoreStorage() {
  storageSpies.splice(0).forEach(spy => spy.mockRestore());
}

afterEach(restoreStorage);

/** Makes the methods reject in every database, until the returned function is called. */
export function failStorageCalls(methodNames: string[]) {
  storageSpies = DATABASE_NAMES.flatMap(name =>
    methodNames.map(methodName =>
      jest
        .spyOn(createAsyncStorage(name), methodName)
        .mockRejectedValue(new Error('disk I/O error')),
    ),
  );
  return restoreStorage;
}

/** Makes each `setItem` in every database commit after `delayMs`, until the test ends. */
export function delayStorageWrites(delayMs: number) {
  storageSpies = DATABASE_NAMES.map(name =>
    jest.spyOn(createAsyncStorage(name), 'setItem').mockImplementation(async (key, value) => {
      await new Promise(resolve => setTimeout(resolve, delayMs));
      await createAsyncStorage(name).setMany({[key]: value});
    }),
  );
}
