import {AppError} from '@havali/domain';
import {
  hashKey,
  onlineManager,
  skipToken,
  useQuery,
  type QueryKey,
  type UseQueryResult,
} from '@tanstack/react-query';
import {useEffect, useEffectEvent} from 'react';
import type {Subscribe} from '../services/api/firestoreReads';
import {readFirstSnapshot, subscribeWithRetry} from '../services/api/subscriptions';
import {accountCache} from '../services/queryCache';
import {cacheAccountSnapshot} from '../sync/account/accountSnapshots';
import {useSync} from './useSync';

async function readWhenOnline<Data>(subscribe: Subscribe<Data>): Promise<Data> {
  if (!onlineManager.isOnline()) {
    throw new AppError('unreachable', 'The device is offline');
  }
  return readFirstSnapshot(subscribe);
}

/** Caches each snapshot of `subscribe` as the data of `queryKey`. A null `subscribe` does nothing. */
export function useSnapshotCache<Data>(
  queryKey: QueryKey,
  subscribe: Subscribe<Data> | null,
): void {
  const sync = useSync();
  const subscriptionKey = subscribe && hashKey(queryKey);

  const startListener = useEffectEvent(() => {
    if (!subscribe) {
      return undefined;
    }
    return subscribeWithRetry(
      subscribe,
      data => cacheAccountSnapshot(sync, queryKey, data),
      // Refetching reports the listener's error through the query result.
      () => sync.queryClient.refetchQueries({queryKey, exact: true}),
    );
  });
  useEffect(() => startListener(), [subscriptionKey]);
}

/**
 * A cached query that a Firestore listener keeps current. `queryKey` must include every value that
 * `subscribe` depends on. A null `subscribe` disables the query.
 */
export function useLiveQuery<Data>(
  queryKey: QueryKey,
  subscribe: Subscribe<Data> | null,
): UseQueryResult<Data> {
  useSnapshotCache(queryKey, subscribe);
  // Firestore shares one server target between identical listeners, so this costs no extra reads.
  return useQuery({
    queryKey,
    queryFn: subscribe ? () => readWhenOnline(subscribe) : skipToken,
    persister: accountCache.persister.persisterFn,
  });
}
