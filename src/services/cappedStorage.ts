import type {AsyncStorage} from '@react-native-async-storage/async-storage';
import {z} from 'zod';
import {parseJson} from './parseJson';

interface StorageLimits {
  maxTotalLength: number;
  /** A longer item is stored in several parts. */
  maxPartLength: number;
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
  {maxTotalLength, maxPartLength}: StorageLimits,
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

  function listPartKeys(key: string, length = 0): string[] {
    const partCount = Math.max(Math.ceil(length / maxPartLength), 1);
    return Array.from({length: partCount}, (_, index) => (index === 0 ? key : `${key}#${index}`));
  }

  /** Returns the keys of the item's parts, which the caller must remove from `storage`. */
  function removeFromIndex(index: Map<string, number>, key: string): string[] {
    const partKeys = listPartKeys(key, index.get(key));
    index.delete(key);
    return partKeys;
  }

  async function getItem(key: string): Promise<string | null> {
    const partKeys = listPartKeys(key, (await getIndex()).get(key));
    const partsByKey = await storage.getMany(partKeys);
    const parts = partKeys.map(partKey => partsByKey[partKey]);
    return parts.includes(null) ? null : parts.join('');
  }

  async function removeItem(key: string): Promise<void> {
    await storage.removeMany(removeFromIndex(await getIndex(), key));
  }

  async function setItem(key: string, value: string): Promise<void> {
    if (value.length > maxTotalLength) {
      return removeItem(key);
    }
    const index = await getIndex();
    const partKeys = listPartKeys(key, value.length);
    const obsoleteKeys = removeFromIndex(index, key).slice(partKeys.length);
    let totalLength = [...index.values()].reduce((sum, length) => sum + length, value.length);
    for (const [oldestKey, length] of index) {
      if (totalLength <= maxTotalLength) {
        break;
      }
      totalLength -= length;
      obsoleteKeys.push(...removeFromIndex(index, oldestKey));
    }
    index.set(key, value.length);
    const parts = partKeys.map((partKey, partIndex) => [
      partKey,
      value.slice(partIndex * maxPartLength, (partIndex + 1) * maxPartLength),
    ]);
    await Promise.all([
      storage.removeMany(obsoleteKeys),
      storage.setMany({...Object.fromEntries(parts), [INDEX_KEY]: JSON.stringify([...index])}),
    ]);
  }

  async function clearItems(): Promise<void> {
    // Waits for a pending `setItem`. An unreadable index must not prevent the deletion.
    const index = await getIndex().catch(() => undefined);
    index?.clear();
    await storage.clear();
  }

  return {getItem, setItem, removeItem, clear: clearItems};
}
