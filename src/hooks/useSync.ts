import {createContext, useContext} from 'react';
import type {SyncContext} from '../sync/syncContext';

export const SyncProvider = createContext<SyncContext | null>(null);

export function useSync(): SyncContext {
  const sync = useContext(SyncProvider);
  if (!sync) {
    throw new Error('useSync requires a SyncProvider');
  }
  return sync;
}
