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

/** Makes the methods reject in the databases, until the returned function is called. */
export function failStorageCalls(methodNames: string[], databaseNames = DATABASE_NAMES) {
  storageSpies = databaseNames.flatMap(name =>
    methodNames.map(methodName =>
      jest
        .spyOn(createAsyncStorage(name), methodName)
        .mockRejectedValue(new Error('disk I/O error')),
    ),
  );
  return restoreStorage;
}

/** Makes each call of the database's method start 3 s late, until the test ends. */
export function delayStorageWrites(databaseName: string, methodName: 'setItem' | 'setMany') {
  const storage = createAsyncStorage(databaseName);
  const writeValues = storage[methodName].bind(storage);
  storageSpies = [
    jest.spyOn(storage, methodName).mockImplementation(async (...parameters) => {
      await new Promise(resolve => setTimeout(resolve, 3000));
      await writeValues(...parameters);
    }),
  ];
}
