import type {QueryKey} from '@tanstack/react-query';
import {watchSharedAddresses} from '../../services/api/followUpsApi';
import {subscribeWithRetry} from '../../services/api/subscriptions';
import type {Unsubscribe} from '../../services/deviceTypes';
import {useSessionStore} from '../../store/sessionStore';
import {watchSelection} from '../subscriptions';
import type {SyncContext} from '../syncContext';
import {cacheAccountSnapshot} from './accountSnapshots';

export function getSharedAddressesQueryKey(userId: string | null): QueryKey {
  return ['sharedAddresses', userId];
}

function cacheSharedAddresses(sync: SyncContext, userId: string): Unsubscribe {
  return subscribeWithRetry(watchSharedAddresses(sync.services.firebase, userId), addresses =>
    cacheAccountSnapshot(sync, getSharedAddressesQueryKey(userId), addresses),
  );
}

/** Keeps a provider's stored addresses equal to those that the rules allow, on any screen and headless. */
export function startSharedAddressSync(sync: SyncContext): Unsubscribe {
  return watchSelection(
    useSessionStore,
    ({user}) => (user?.providerId ? user.id : null),
    userId => (userId === null ? undefined : cacheSharedAddresses(sync, userId)),
  );
}
