import {outboxStorage, stateStorage} from '../../services/storage';
import {getItemKey} from '../outbox/outboxItems';
import {migrateFormat1Cache} from './format1Cache';
import {convertFormat1State} from './format1State';

const FORMAT_KEY = 'format';
const CURRENT_FORMAT = 2;

function serializeEntries(entries: [key: string, value: unknown][]): Record<string, string> {
  return Object.fromEntries(entries.map(([key, value]) => [key, JSON.stringify(value)]));
}

/**
 * Converts what an earlier release stored. The stores and the format change in one final write, and
 * every earlier step can be repeated, so an interrupted run is completed at the next launch.
 */
export async function migratePhoneStorage(): Promise<void> {
  // Format 1 has no FORMAT_KEY, and neither has a new installation.
  if (Number(await stateStorage.getItem(FORMAT_KEY)) >= CURRENT_FORMAT) {
    return;
  }
  const {statesByKey, outboxItems} = convertFormat1State(
    await stateStorage.getMany(await stateStorage.getAllKeys()),
  );
  await migrateFormat1Cache();
  await outboxStorage.setMany(serializeEntries(outboxItems.map(item => [getItemKey(item), item])));
  await stateStorage.setMany(
    serializeEntries([...Object.entries(statesByKey), [FORMAT_KEY, CURRENT_FORMAT]]),
  );
}
