import {isDeepStrictEqual} from 'node:util';
import type {IndexRow} from '@havali/domain';
import type {Query, QueryDocumentSnapshot} from 'firebase-admin/firestore';
import type {Context} from '../core/context';
import {
  createIndexRows,
  getShardAssignments,
  getShards,
  parseRows,
  type ShardAssignment,
} from './shards';

/** A provider id whose rows or shard assignment disagree with its document, or that has none. */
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
}

function streamDocuments<Data>(query: Query<Data>): AsyncIterable<QueryDocumentSnapshot<Data>> {
  return query.stream() as AsyncIterable<unknown> as AsyncIterable<QueryDocumentSnapshot<Data>>;
}

function createEmptyListing(): StoredListing {
  return {rows: [], assignedShardIds: {}};
}

async function readStoredListings(context: Context): Promise<Map<string, StoredListing>> {
  const listings = new Map<string, StoredListing>();
  for await (const snapshot of streamDocuments(getShards(context))) {
    const shard = snapshot.data();
    for (const row of parseRows(shard)) {
      const listing = listings.get(row[0]) ?? createEmptyListing();
      const rowJson = JSON.stringify(row);
      listing.rows.push({shardId: snapshot.id, indexKey: shard.indexKey, rowJson});
      listings.set(row[0], listing);
    }
  }
  for await (const snapshot of streamDocuments(getShardAssignments(context))) {
    const {rows} = listings.get(snapshot.id) ?? createEmptyListing();
    listings.set(snapshot.id, {rows, assignedShardIds: snapshot.data().shardIds});
  }
  return listings;
}

function isListingCurrent(
  {rows, assignedShardIds}: StoredListing,
  expectedRows: Map<string, IndexRow>,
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
    if (!isListingCurrent(listing, expectedRows)) {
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
