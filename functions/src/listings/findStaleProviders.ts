import {isDeepStrictEqual} from 'node:util';
import {getRowProviderId, type ListingRow, type NameListing} from '@havali/domain';
import type {Query, QueryDocumentSnapshot} from 'firebase-admin/firestore';
import type {Context} from '../core/context';
import {getExpectedNameListing, getNameListings} from './nameListings';
import {
  createIndexRows,
  getShardAssignments,
  getShards,
  parseRows,
  type ShardAssignment,
} from './shards';

/** A provider id whose rows, name listing or shard assignment disagree with its document, or that has none. */
export interface StaleProvider {
  providerId: string;
  /** The shards in which the scan found a row with this id. */
  shardIds: string[];
  /** The indexes that must list the provider. */
  indexKeys: string[];
}

interface StoredListing {
  rows: {shardId: string; indexKey: string; rowJson: string}[];
  assignedShardIds: ShardAssignment['shardIds'];
  nameListing: NameListing | null;
}

function streamDocuments<Data>(query: Query<Data>): AsyncIterable<QueryDocumentSnapshot<Data>> {
  return query.stream() as AsyncIterable<unknown> as AsyncIterable<QueryDocumentSnapshot<Data>>;
}

function createEmptyListing(): StoredListing {
  return {rows: [], assignedShardIds: {}, nameListing: null};
}

async function readStoredListings(context: Context): Promise<Map<string, StoredListing>> {
  const listings = new Map<string, StoredListing>();
  for await (const snapshot of streamDocuments(getShards(context))) {
    const shard = snapshot.data();
    for (const row of parseRows(shard)) {
      const listing = listings.get(getRowProviderId(row)) ?? createEmptyListing();
      const rowJson = JSON.stringify(row);
      listing.rows.push({shardId: snapshot.id, indexKey: shard.indexKey, rowJson});
      listings.set(getRowProviderId(row), listing);
    }
  }
  for await (const snapshot of streamDocuments(getShardAssignments(context))) {
    const listing = listings.get(snapshot.id) ?? createEmptyListing();
    listings.set(snapshot.id, {...listing, assignedShardIds: snapshot.data().shardIds});
  }
  for await (const snapshot of streamDocuments(getNameListings(context))) {
    const listing = listings.get(snapshot.id) ?? createEmptyListing();
    listings.set(snapshot.id, {...listing, nameListing: snapshot.data()});
  }
  return listings;
}

function isListingCurrent(
  {rows, assignedShardIds}: StoredListing,
  expectedRows: Map<string, ListingRow>,
): boolean {
  const actualShardIds = Object.fromEntries(rows.map(row => [row.indexKey, row.shardId]));
  return (
    isDeepStrictEqual(rows.map(row => row.indexKey).sort(), [...expectedRows.keys()].sort()) &&
    rows.every(row => row.rowJson === JSON.stringify(expectedRows.get(row.indexKey))) &&
    isDeepStrictEqual({...assignedShardIds}, actualShardIds)
  );
}

/** Takes no locks, so a provider that changes during the scan may be a false positive. */
export async function findStaleProviders(context: Context): Promise<StaleProvider[]> {
  const listings = await readStoredListings(context);
  const staleProviders: StaleProvider[] = [];
  const verifiedProviders = context.collections.providers.where('status', '==', 'Verified');
  for await (const snapshot of streamDocuments(verifiedProviders)) {
    const listing = listings.get(snapshot.id) ?? createEmptyListing();
    listings.delete(snapshot.id);
    const expectedRows = createIndexRows(snapshot.data());
    if (
      !isListingCurrent(listing, expectedRows) ||
      !isDeepStrictEqual(listing.nameListing, getExpectedNameListing(snapshot.data()))
    ) {
      staleProviders.push({
        providerId: snapshot.id,
        shardIds: listing.rows.map(row => row.shardId),
        indexKeys: [...expectedRows.keys()],
      });
    }
  }
  // The remaining listings belong to no Verified provider.
  for (const [providerId, {rows}] of listings) {
    staleProviders.push({providerId, shardIds: rows.map(row => row.shardId), indexKeys: []});
  }
  return staleProviders;
}
