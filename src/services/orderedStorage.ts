import type {AsyncStorage} from '@react-native-async-storage/async-storage';

export interface OrderedStorage extends AsyncStorage {
  /** Resolves when every write that was requested before the call has succeeded or failed. */
  waitForWrites(): Promise<void>;
}

type KeyScope = string[] | 'allKeys';

function hasCommonKey(first: KeyScope, second: KeyScope): boolean {
  return first === 'allKeys' || second === 'allKeys' || first.some(key => second.includes(key));
}

/**
 * Starts each call to `storage` after the earlier writes to its keys. AsyncStorage runs every call as
 * an independent coroutine or Swift task, so an older value could otherwise overwrite a newer one.
 */
export function createOrderedStorage(storage: AsyncStorage): OrderedStorage {
  const keysByPendingWrite = new Map<Promise<void>, KeyScope>();

  function runAfterWrites<Result>(keys: KeyScope, runCall: () => Promise<Result>): Promise<Result> {
    const earlierWrites = [...keysByPendingWrite]
      .filter(([, writtenKeys]) => hasCommonKey(keys, writtenKeys))
      .map(([write]) => write);
    return Promise.allSettled(earlierWrites).then(runCall);
  }

  function enqueueWrite(keys: KeyScope, runWrite: () => Promise<void>): Promise<void> {
    const write = runAfterWrites(keys, runWrite);
    keysByPendingWrite.set(write, keys);
    return write.finally(() => keysByPendingWrite.delete(write));
  }

  return {
    getItem: key => runAfterWrites([key], () => storage.getItem(key)),
    getMany: keys => runAfterWrites(keys, () => storage.getMany(keys)),
    getAllKeys: () => runAfterWrites('allKeys', () => storage.getAllKeys()),
    setItem: (key, value) => enqueueWrite([key], () => storage.setItem(key, value)),
    setMany: entries => enqueueWrite(Object.keys(entries), () => storage.setMany(entries)),
    removeItem: key => enqueueWrite([key], () => storage.removeItem(key)),
    removeMany: keys => enqueueWrite(keys, () => storage.removeMany(keys)),
    clear: () => enqueueWrite('allKeys', () => storage.clear()),
    waitForWrites: () => runAfterWrites('allKeys', () => Promise.resolve()),
  };
}
