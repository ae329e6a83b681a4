import {decodeNameListing, type ListingEntry, type NameListing} from '@havali/domain';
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

async function fetchNextShard(
  firestore: Firestore,
  indexKey: string,
  {updatedAt, cursorShardId}: IndexReplica,
): Promise<QueryDocumentSnapshot | undefined> {
  const cursorTime = new Timestamp(updatedAt.seconds, updatedAt.nanoseconds);
  const nextShard = query(
    collection(firestore, 'listingShards'),
    where('indexKey', '==', indexKey),
    orderBy('updatedAt'),
    orderBy(documentId()),
    cursorShardId ? startAfter(cursorTime, cursorShardId) : startAfter(cursorTime),
    limit(1),
  );
  return (await awaitServerResponse(firestore, getDocsFromServer(nextShard))).docs[0];
}

/**
 * Downloads the shards that changed since `cachedReplica` was fetched. Each has a request and a
 * timeout of its own, and a replica that `onProgress` received resumes the download after a failure.
 */
export async function fetchIndexReplica(
  {publicFirestore}: FirebaseClients,
  indexKey: string,
  cachedReplica = EMPTY_REPLICA,
  onProgress?: (partialReplica: IndexReplica) => Promise<void>,
): Promise<IndexReplica> {
  let replica = cachedReplica;
  let shard = await fetchNextShard(publicFirestore, indexKey, replica);
  while (shard) {
    const {rowsJson, updatedAt, isOnlyShard} = shard.data();
    replica = {
      rowsJsonByShardId: {...replica.rowsJsonByShardId, [shard.id]: rowsJson},
      updatedAt: {seconds: updatedAt.seconds, nanoseconds: updatedAt.nanoseconds},
      cursorShardId: shard.id,
    };
    if (isOnlyShard) {
      break;
    }
    [shard] = await Promise.all([
      fetchNextShard(publicFirestore, indexKey, replica),
      onProgress?.(replica),
    ]);
  }
  return {rowsJsonByShardId: replica.rowsJsonByShardId, updatedAt: replica.updatedAt};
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
