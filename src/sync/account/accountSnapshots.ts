import type {QueryKey} from '@tanstack/react-query';
import {accountCache} from '../../services/queryCache';
import type {SyncContext} from '../syncContext';

/** Makes a listener's snapshot the data of `queryKey`, in memory and in the phone's storage. */
export async function cacheAccountSnapshot(
  {queryClient, reportError}: SyncContext,
  queryKey: QueryKey,
  data: unknown,
): Promise<void> {
  // A slower read from the phone's cache must not replace this snapshot.
  await queryClient.cancelQueries({queryKey, exact: true});
  queryClient.setQueryData(queryKey, data);
  await accountCache.persister.persistQueryByKey(queryKey, queryClient).catch(reportError);
}
