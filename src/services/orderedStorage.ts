import type {AsyncStorage} from '@react-native-async-storage/async-storage';

/**
 * Starts each call to `storage` after the earlier writes have settled. AsyncStorage runs every call
 * as an independent coroutine or Swift task, so an older value could otherwise overwrite a newer one.
 */
export function createOrderedStorage(storage: AsyncStorage): AsyncStorage {
  let pendingWrites = Promise.resolve();

  function enqueueWrite(runWrite: () => Promise<void>): Promise<void> {
    const write = pendingWrites.then(runWrite);
    pendingWrites = write.catch(() => {});
    return write;
  }

  return {
    getItem: key => pendingWrites.then(() => storage.getItem(key)),
    getMany: keys => pendingWrites.then(() => storage.getMany(keys)),
    getAllKeys: () => pendingWrites.then(() => storage.getAllKeys()),
    setItem: (key, value) => enqueueWrite(() => storage.setItem(key, value)),
    setMany: entries => enqueueWrite(() => storage.setMany(entries)),
    removeItem: key => enqueueWrite(() => storage.removeItem(key)),
    removeMany: keys => enqueueWrite(() => storage.removeMany(keys)),
    clear: () => enqueueWrite(() => storage.clear()),
  };
}
