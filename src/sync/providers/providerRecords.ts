// Every server answer about a provider updates its record on arrival. A record is therefore never
// older than a cached list row or page, and no timestamps need to be compared.
import type {ListingEntry} from '@havali/domain';
import {useContactStore} from '../../store/contactStore';
import {
  useProviderRecordStore,
  type ProviderRecord,
  type ProviderRecords,
} from '../../store/providerRecordStore';
import {useSessionStore} from '../../store/sessionStore';
import {listSavedProviderIds} from '../account/savedProviders';
import type {SyncContext} from '../syncContext';

/** Saved and recently called providers do not count, and are never evicted. */
export const MAX_EVICTABLE_RECORD_COUNT = 200;

type RecordContext = Pick<SyncContext, 'outbox'>;

export function getProviderRecord(providerId: string): ProviderRecord | undefined {
  return useProviderRecordStore.getState().recordsByProviderId[providerId];
}

function writeRecords({outbox}: RecordContext, newRecords: ProviderRecords): void {
  const records = new Map(Object.entries(useProviderRecordStore.getState().recordsByProviderId));
  for (const [providerId, record] of Object.entries(newRecords)) {
    records.delete(providerId);
    records.set(providerId, record);
  }
  const pinnedIds = new Set([
    ...listSavedProviderIds(useSessionStore.getState().user, outbox.store.getState()),
    ...useContactStore.getState().recentCalls.map(call => call.providerId),
  ]);
  const evictableIds = [...records.keys()].filter(providerId => !pinnedIds.has(providerId));
  evictableIds.slice(0, -MAX_EVICTABLE_RECORD_COUNT).forEach(id => records.delete(id));
  useProviderRecordStore.setState({recordsByProviderId: Object.fromEntries(records)});
}

function createListedRecord(entry: ListingEntry): ProviderRecord {
  return {entry, skillId: entry.categoryIds[0], isServerAnswer: true};
}

/** Gives a card that the user opens, saves or calls a record, so that other screens can draw it. */
export function ensureProviderRecord(sync: RecordContext, entry: ListingEntry): void {
  if (!getProviderRecord(entry.id)) {
    writeRecords(sync, {[entry.id]: {...createListedRecord(entry), isServerAnswer: false}});
  }
}

/** A null `entry` means that the provider is not listed, and erases its name and number. */
export function recordProviderAnswer(
  sync: RecordContext,
  providerId: string,
  entry: ListingEntry | null,
): void {
  const skillId = getProviderRecord(providerId)?.skillId ?? null;
  writeRecords(sync, {
    [providerId]: entry ? createListedRecord(entry) : {entry, skillId, isServerAnswer: true},
  });
}

/** Updates the existing records among `entries`, which the server has just returned. */
export function recordListAnswer(sync: RecordContext, entries: ListingEntry[]): void {
  const recordedEntries = entries.filter(entry => getProviderRecord(entry.id));
  if (recordedEntries.length > 0) {
    writeRecords(
      sync,
      Object.fromEntries(recordedEntries.map(entry => [entry.id, createListedRecord(entry)])),
    );
  }
}

/** Replaces each cached entry with its record, and omits providers that are no longer listed. */
export function applyProviderRecords(
  entries: ListingEntry[],
  records: ProviderRecords,
): ListingEntry[] {
  return entries
    .map(entry => {
      const record = records[entry.id];
      return record?.isServerAnswer ? record.entry : entry;
    })
    .filter(entry => entry !== null);
}
