import {
  MINUTE_MS,
  decodeListingShard,
  decodeNameShard,
  getGroupIndexKey,
  getNameIndexKey,
  type ListingEntry,
  type NameEntry,
} from '@havali/domain';
import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import {useCallback} from 'react';
import {
  fetchIndexReplica,
  indexReplicaSchema,
  type IndexReplica,
} from '../../services/api/listingsApi';
import {useServices} from '../useServices';

// A city's names are several times larger than a group, and category results do not wait for them.
const NAME_INDEX_TIMEOUT_MS = MINUTE_MS;

/** Returns undefined for a corrupt replica, which an incremental download would never repair. */
function parseCachedReplica(
  cachedData: unknown,
  decodeReplica: (replica: IndexReplica) => unknown,
): IndexReplica | undefined {
  try {
    const replica = indexReplicaSchema.parse(cachedData);
    decodeReplica(replica);
    return replica;
  } catch {
    return undefined;
  }
}

function useIndexEntries<Entry>(
  indexKey: string,
  decodeShard: (rowsJson: string) => Entry[],
  timeoutMs?: number,
): UseQueryResult<Entry[]> {
  const {firebase} = useServices();
  const selectEntries = useCallback(
    (replica: IndexReplica) =>
      Object.values(indexReplicaSchema.parse(replica).rowsJsonByShardId).flatMap(decodeShard),
    [decodeShard],
  );
  return useQuery({
    queryKey: ['listingIndex', indexKey],
    queryFn: ({client, queryKey}) =>
      fetchIndexReplica(
        firebase,
        indexKey,
        parseCachedReplica(client.getQueryData(queryKey), selectEntries),
        timeoutMs,
      ),
    select: selectEntries,
  });
}

/** Every Verified provider of a category group in a city. */
export function useListingEntries(cityId: string, groupId: string): UseQueryResult<ListingEntry[]> {
  const decodeShard = useCallback(
    (rowsJson: string) => decodeListingShard(rowsJson, cityId),
    [cityId],
  );
  return useIndexEntries(getGroupIndexKey(cityId, groupId), decodeShard);
}

export function useNameEntries(cityId: string): UseQueryResult<NameEntry[]> {
  return useIndexEntries(getNameIndexKey(cityId), decodeNameShard, NAME_INDEX_TIMEOUT_MS);
}
