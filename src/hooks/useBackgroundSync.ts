import {SECOND_MS} from '@havali/domain';
import pRetry from 'p-retry';
import {useEffect} from 'react';
import type {Services} from '../services/createServices';
import {useIsOnline} from './useIsOnline';
import {useServices} from './useServices';

const MAX_RETRY_DELAY_MS = 30 * SECOND_MS;

/**
 * Runs `syncItem` whenever there is an `item` and the phone is online, and retries with backoff
 * until it resolves or `item` changes. To drain a queue in order, pass its first element and remove
 * that element in `syncItem`. Both arguments need a stable identity; `syncItem` must be idempotent.
 */
export function useBackgroundSync<Item>(
  item: Item | undefined,
  syncItem: (services: Services, item: Item) => Promise<void>,
): void {
  const services = useServices();
  const isOnline = useIsOnline();

  useEffect(() => {
    if (item === undefined || !isOnline) {
      return undefined;
    }
    const controller = new AbortController();
    const {signal} = controller;
    pRetry(() => syncItem(services, item), {
      forever: true,
      maxTimeout: MAX_RETRY_DELAY_MS,
      signal,
    }).catch(error => {
      if (!signal.aborted) {
        services.crashReporter.reportError(error);
      }
    });
    return () => controller.abort();
  }, [item, isOnline, services, syncItem]);
}
