import {SECOND_MS, decodeNameListing, type ListingEntry, type NameListing} from '@havali/domain';
import {
  Timestamp,
  collection,
  documentId,
  getDocsFromServer,
  limit,
  orderBy,
  query,
  startAfter,
  where,
  type Firestore,
  type QueryDocumentSnapshot,
} from 'firebase/firestore';
import {z} from 'zod';
import type {FirebaseClients} from '../firebaseClients';
import {awaitServerResponse, fetchDocuments} from './firestoreReads';

export const NAME_PAGE_SIZE = 10;

/** The phone's copy of one listing index. */
export const indexReplicaSchema = z.object({
  rowsJsonByShardId: z.record(z.string(), z.string()),
  /** The commit time of the most recently changed shard. */
  updatedAt: z.object({seconds: z.int(), nanoseconds: z.int()}),
  /** The last shard that arrived, while the download is unfinished. Shards can share `updatedAt`. */
  cursorShardId: z.string().optional(),
});

export type IndexReplica = z.output<typeof indexReplicaSchema>;

const EMPTY_REPLICA: IndexReplica = {
  rowsJsonByShardId: {},
  updatedAt: {seconds: 0, nanoseconds: 0},
};

/** The length of a filled shard's `rowsJson`. */
const FULL_SHARD_LENGTH = 120_000;
/** A fifth of READ_TIMEOUT_MS, so that a page still arrives if the link slows down. */
const TARGET_PAGE_DURATION_MS = 3 * SECOND_MS;
const MAX_SHARD_PAGE_SIZE = 20;

interface ShardPage {
  replica: IndexReplica;
  isLastPage: boolean;
  nextPageSize: number;
}

/** Returns how many shards a link can carry in one request, from its last response. */
export function calculateShardPageSize(receivedLength: number, durationMs: number): number {
  const expectedLength = (receivedLength * TARGET_PAGE_DURATION_MS) / Math.max(durationMs, 1);
  return Math.min(Math.max(Math.floor(expectedLength / FULL_SHARD_LENGTH), 1), MAX_SHARD_PAGE_SIZE);
}

function addShard(replica: IndexReplica, shard: QueryDocumentSnapshot): IndexReplica {
  const {rowsJson, updatedAt} = shard.data();
  return {
    rowsJsonByShardId: {...replica.rowsJsonByShardId, [shard.id]: rowsJson},
    updatedAt: {seconds: updatedAt.seconds, nanoseconds: updatedAt.nanoseconds},
    cursorShardId: shard.id,
  };
}

async function fetchShardPage(
  firestore: Firestore,
  indexKey: string,
  replica: IndexReplica,
  pageSize: number,
): Promise<ShardPage> {
  const {updatedAt, cursorShardId} = replica;
  const cursorTime = new Timestamp(updatedAt.seconds, updatedAt.nanoseconds);
  const changedShards = query(
    collection(firestore, 'listingShards'),
    where('indexKey', '==', indexKey),
    orderBy('updatedAt'),
    orderBy(documentId()),
    cursorShardId ? startAfter(cursorTime, cursorShardId) : startAfter(cursorTime),
    limit(pageSize),
  );
  const startTime = performance.now();
  const {docs} = await awaitServerResponse(firestore, getDocsFromServer(changedShards));
  const receivedLength = docs.reduce((sum, shard) => sum + shard.get('rowsJson').length, 0);
  return {
    replica: docs.reduce(addShard, replica),
    isLastPage: docs.length < pageSize || docs[0].get('isOnlyShard'),
    nextPageSize: calculateShardPageSize(receivedLength, performance.now() - startTime),
  };
}

/**
 * Downloads the shards that changed since `cachedReplica` was fetched. The first request asks for
 * one, so that a list appears at once. A replica that `onProgress` received resumes the download
 * after a failure.
 */
export async function fetchIndexReplica(
  {publicFirestore}: FirebaseClients,
  indexKey: string,
  cachedReplica = EMPTY_REPLICA,
  onProgress?: (partialReplica: IndexReplica) => Promise<void>,
): Promise<IndexReplica> {
  let page = await fetchShardPage(publicFirestore, indexKey, cachedReplica, 1);
  while (!page.isLastPage) {
    [page] = await Promise.all([
      fetchShardPage(publicFirestore, indexKey, page.replica, page.nextPageSize),
      onProgress?.(page.replica),
    ]);
  }
  return {rowsJsonByShardId: page.replica.rowsJsonByShardId, updatedAt: page.replica.updatedAt};
}

/** Returns the city's providers whose name matches one of `nameKeys`, the highest rated first. */
export async function fetchProvidersByName(
  {publicFirestore}: FirebaseClients,
  cityId: string,
  nameKeys: string[],
  maxCount: number,
): Promise<ListingEntry[]> {
  const listings = await fetchDocuments<NameListing>(
    query(
      collection(publicFirestore, 'nameListings'),
      where('cityId', '==', cityId),
      where('nameKeys', 'array-contains-any', nameKeys),
      orderBy('ratingAvg', 'desc'),
      limit(maxCount),
    ),
  );
  return listings.map(decodeNameListing);
}
