import {getErrorCode} from '@havali/domain';
import type {Unsubscribe} from '../../services/deviceTypes';
import type {Outbox} from './Outbox';
import {OUTBOX_KINDS, type OutboxItem, type OutboxKind} from './outboxItems';
import {findSendableItem} from './outboxState';
import {getRetryDelayMs} from './retryPolicy';

/**
 * Must be idempotent, and must start no request once `signal` is aborted, because another account
 * may be signed in by then.
 */
type OutboxSender<Kind extends OutboxKind = OutboxKind> = (
  item: OutboxItem<Kind>,
  signal: AbortSignal,
) => Promise<void>;

interface Delivery {
  item: OutboxItem;
  controller: AbortController;
}

/** Resolves after `delayMs`, or as soon as `signal` is aborted. */
function waitForDelay(delayMs: number, signal: AbortSignal): Promise<void> {
  return new Promise(resolve => {
    const timer = setTimeout(endDelay, delayMs);
    signal.addEventListener('abort', endDelay);

    function endDelay(): void {
      clearTimeout(timer);
      signal.removeEventListener('abort', endDelay);
      resolve();
    }
  });
}

/** Repeats `runAttempt` until it succeeds or `signal` is aborted. Rejects with a permanent error. */
async function retryTransientErrors(
  runAttempt: () => Promise<void>,
  signal: AbortSignal,
  onRetry?: (error: unknown) => void,
): Promise<void> {
  const errors: unknown[] = [];
  while (!signal.aborted) {
    try {
      return await runAttempt();
    } catch (error) {
      if (signal.aborted) {
        return;
      }
      errors.push(error);
      const delayMs = getRetryDelayMs(errors);
      if (delayMs === null) {
        throw error;
      }
      onRetry?.(error);
      await waitForDelay(delayMs, signal);
    }
  }
}

/** Sends the items of each kind one at a time and in order. One kind never waits for another. */
export function startOutboxDelivery(
  outbox: Outbox,
  sendItem: OutboxSender,
  reportError: (error: unknown) => void,
): Unsubscribe {
  const deliveriesByKind = new Map<OutboxKind, Delivery>();
  const lifetime = new AbortController();

  async function deliverItem({item, controller: {signal}}: Delivery): Promise<void> {
    try {
      await retryTransientErrors(
        () => sendItem(item, signal).then(() => outbox.removeItem(item)),
        signal,
        error => outbox.setSendStatus(item, {error}),
      );
    } catch (error) {
      reportError(error);
      await outbox.markItemFailed(item, getErrorCode(error));
    }
    outbox.setSendStatus(item, undefined);
    deliveriesByKind.delete(item.kind);
    updateDeliveries();
  }

  function updateDeliveries(): void {
    for (const kind of OUTBOX_KINDS) {
      const item = lifetime.signal.aborted
        ? undefined
        : findSendableItem(outbox.store.getState(), kind);
      const activeDelivery = deliveriesByKind.get(kind);
      if (activeDelivery && activeDelivery.item.sequenceNumber !== item?.sequenceNumber) {
        // The next item starts when this request has settled, which preserves their order.
        activeDelivery.controller.abort();
      } else if (!activeDelivery && item) {
        const delivery = {item, controller: new AbortController()};
        deliveriesByKind.set(kind, delivery);
        deliverItem(delivery);
      }
    }
  }

  const unsubscribe = outbox.store.subscribe(updateDeliveries);
  retryTransientErrors(() => outbox.loadItems(), lifetime.signal).then(updateDeliveries);
  return () => {
    unsubscribe();
    lifetime.abort();
    updateDeliveries();
  };
}
