import {Timestamp, collection, getDocsFromServer, query, where} from 'firebase/firestore';
import {z} from 'zod';
import type {FirebaseClients} from '../firebaseClients';
import {awaitServerResponse} from './firestoreReads';

/** The phone's copy of one listing index. */
export const indexReplicaSchema = z.object({
  rowsJsonByShardId: z.record(z.string(), z.string()),
  /** The commit time of the most recently changed shard. */
  updatedAt: z.object({seconds: z.int(), nanoseconds: z.int()}),
});

export type IndexReplica = z.output<typeof indexReplicaSchema>;

const EMPTY_REPLICA: IndexReplica = {
  rowsJsonByShardId: {},
  updatedAt: {seconds: 0, nanoseconds: 0},
};

/** Downloads, in one round trip, only the shards that changed since `replica` was fetched. */
export async function fetchIndexReplica(
  {publicFirestore}: FirebaseClients,
  indexKey: string,
  replica = EMPTY_REPLICA,
  timeoutMs?: number,
): Promise<IndexReplica> {
  const changedShards = query(
    collection(publicFirestore, 'listingShards'),
    where('indexKey', '==', indexKey),
    where(
      'updatedAt',
      '>',
      new Timestamp(replica.updatedAt.seconds, replica.updatedAt.nanoseconds),
    ),
  );
  const {docs} = await awaitServerResponse(
    publicFirestore,
    getDocsFromServer(changedShards),
    timeoutMs,
  );
  // The inequality filter orders the results by updatedAt.
  const {seconds, nanoseconds} = docs.at(-1)?.get('updatedAt') ?? replica.updatedAt;
  return {
    rowsJsonByShardId: {
      ...replica.rowsJsonByShardId,
      ...Object.fromEntries(docs.map(shard => [shard.id, shard.get('rowsJson')])),
    },
    updatedAt: {seconds, nanoseconds},
  };
}
