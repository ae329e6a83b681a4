import type {AsyncStorage} from '@react-native-async-storage/async-storage';
import {z} from 'zod';
import {parseJson} from './parseJson';

interface StorageLimits {
  maxTotalLength: number;
  maxItemLength: number;
}

type CappedStorage = Pick<AsyncStorage, 'getItem' | 'setItem' | 'removeItem' | 'clear'>;

const INDEX_KEY = 'index';
const indexSchema = z.array(z.tuple([z.string(), z.number()]));

/** Returns each item's length by key, least recently written first. */
async function loadIndex(storage: AsyncStorage): Promise<Map<string, number>> {
  const index = indexSchema.safeParse(parseJson((await storage.getItem(INDEX_KEY)) ?? '[]'));
  if (!index.success) {
    // Items that a corrupt index no longer lists would never be evicted.
    await storage.clear();
  }
  return new Map(index.data);
}

/** Wraps `storage` so that it evicts the least recently written items above the limits. */
export function createCappedStorage(
  storage: AsyncStorage,
  {maxTotalLength, maxItemLength}: StorageLimits,
): CappedStorage {
  let loadedIndex: Promise<Map<string, number>> | undefined;

  /** A failed read changes nothing in `storage`, and the next call repeats it. */
  function getIndex(): Promise<Map<string, number>> {
    loadedIndex ??= loadIndex(storage).catch(error => {
      loadedIndex = undefined;
      throw error;
    });
    return loadedIndex;
  }

  async function removeItem(key: string): Promise<void> {
    (await getIndex()).delete(key);
    await storage.removeItem(key);
  }

  async function setItem(key: string, value: string): Promise<void> {
    if (value.length > maxItemLength) {
      return removeItem(key);
    }
    const index = await getIndex();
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
    // Waits for a pending `setItem`. An unreadable index must not prevent the deletion.
    const index = await getIndex().catch(() => undefined);
    index?.clear();
    await storage.clear();
  }

  return {getItem: key => storage.getItem(key), setItem, removeItem, clear: clearItems};
}
