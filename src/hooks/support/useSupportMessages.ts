import type {SupportMessage} from '@havali/domain';
import type {QueryKey} from '@tanstack/react-query';
import {useEffect} from 'react';
import {subscribeWithRetry} from '../../services/api/subscriptions';
import {SUPPORT_PAGE_SIZE, watchSupportMessages} from '../../services/api/supportApi';
import {useUserId} from '../../store/sessionStore';
import {cacheAccountSnapshot} from '../../sync/account/accountSnapshots';
import {useLiveQuery} from '../useLiveQuery';
import {usePagination, type Pages} from '../usePagination';
import {useSync} from '../useSync';

function getQueryKey(userId: string | null, maxCount: number): QueryKey {
  return ['supportMessages', userId, maxCount];
}

/** The stored messages of the user's thread, newest first. */
export function useSupportMessages(): Pages<SupportMessage> {
  const sync = useSync();
  const {firebase} = sync.services;
  const userId = useUserId();
  const {maxCount, getPages} = usePagination<SupportMessage>(SUPPORT_PAGE_SIZE, userId);
  const query = useLiveQuery(
    getQueryKey(userId, maxCount),
    userId === null ? null : watchSupportMessages(firebase, userId, maxCount),
  );

  // The thread always opens on its first page, whose cache must therefore stay current.
  const isBeyondFirstPage = maxCount > SUPPORT_PAGE_SIZE;
  useEffect(() => {
    if (userId === null || !isBeyondFirstPage) {
      return undefined;
    }
    return subscribeWithRetry(watchSupportMessages(firebase, userId, SUPPORT_PAGE_SIZE), messages =>
      cacheAccountSnapshot(sync, getQueryKey(userId, SUPPORT_PAGE_SIZE), messages),
    );
  }, [firebase, isBeyondFirstPage, sync, userId]);
  return getPages(query);
}
