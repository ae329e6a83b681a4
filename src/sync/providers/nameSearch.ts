import {listNameKeys, type ListingEntry} from '@havali/domain';
import {fetchProvidersByName} from '../../services/api/listingsApi';
import {useProviderRecordStore} from '../../store/providerRecordStore';
import type {SyncContext} from '../syncContext';
import {readStoredGroupEntries} from './listingIndex';
import {applyProviderRecords, recordListAnswer} from './providerRecords';

interface StoredName {
  entry: ListingEntry;
  nameKeys: string[];
}

/** Fetches the matching providers, and applies them to the provider records. */
export async function loadProvidersByName(
  sync: SyncContext,
  cityId: string,
  nameKeys: string[],
  maxCount: number,
): Promise<ListingEntry[]> {
  const entries = await fetchProvidersByName(sync.services.firebase, cityId, nameKeys, maxCount);
  recordListAnswer(sync, entries);
  return entries;
}

/** Returns the city's providers that the phone holds in a cached list or a record, the highest rated first. */
export async function readStoredNames(
  sync: SyncContext,
  cityId: string,
  groupIds: string[],
): Promise<StoredName[]> {
  const lists = await Promise.all(groupIds.map(id => readStoredGroupEntries(sync, cityId, id)));
  const records = useProviderRecordStore.getState().recordsByProviderId;
  const recordedEntries = Object.values(records).flatMap(record => record?.entry ?? []);
  const entriesById = new Map(
    [...recordedEntries, ...lists.flat()].map(entry => [entry.id, entry]),
  );
  return applyProviderRecords([...entriesById.values()], records)
    .filter(entry => entry.cityId === cityId)
    .sort((first, second) => second.ratingAvg - first.ratingAvg)
    .map(entry => ({entry, nameKeys: listNameKeys(entry.displayName)}));
}
