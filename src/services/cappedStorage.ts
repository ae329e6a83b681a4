import type {AsyncStorage} from '@react-native-async-storage/async-storage';
import {z} from 'zod';

export interface StorageLimits {
  maxTotalLength: number;
  maxItemLength: number;
}

type CappedStorage = Pick<AsyncStorage, 'getItem' | 'setItem' | 'removeItem' | 'clear'>;

const INDEX_KEY = 'index';
const indexSchema = z.array(z.tuple([z.string(), z.number()]));

/** Returns each item's length by key, least recently written first. */
async function loadIndex(storage: AsyncStorage): Promise<Map<string, number>> {
  try {
    return new Map(indexSchema.parse(JSON.parse((await storage.getItem(INDEX_KEY)) ?? '[]')));
  } catch {
    // Items that a corrupt index no longer lists would never be evicted.
    await storage.clear();
    return new Map();
  }
}

/** Wraps `storage` so that it evicts the least recently written items above the limits. */
export function createCappedStorage(
  storage: AsyncStorage,
  {maxTotalLength, maxItemLength}: StorageLimits,
): CappedStorage {
  const loadedIndex = loadIndex(storage);

  async function removeItem(key: string): Promise<void> {
    (await loadedIndex).delete(key);
    await storage.removeItem(key);
  }

  async function setItem(key: string, value: string): Promise<void> {
    if (value.length > maxItemLength) {
      return removeItem(key);
    }
    const index = await loadedIndex;
    index.delete(key);
    let totalLength = [...index.values()].reduce((sum, length) => sum + length, value.length);
    const evictedKeys: string[] = [];
    for (const [oldestKey, length] of index) {
      if (totalLength <= maxTotalLength) {
        break;
      }
      totalLength -= length;
      index.delete(oldestKey);
      evictedKeys.push(oldestKey);
    }
    index.set(key, value.length);
    await Promise.all([
      storage.removeMany(evictedKeys),
      storage.setMany({[key]: value, [INDEX_KEY]: JSON.stringify([...index])}),
    ]);
  }

  async function clearItems(): Promise<void> {
    (await loadedIndex).clear();
    await storage.clear();
  }

  return {getItem: key => storage.getItem(key), setItem, removeItem, clear: clearItems};
}
