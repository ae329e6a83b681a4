import {isItemOfAccount, type OutboxItem, type OutboxKind} from './outboxItems';

/** The state of an active delivery. It is not persisted. */
export interface SendStatus {
  /** The transient failure after which the item is being retried. */
  error?: unknown;
  /** The uploaded fraction, from 0 to 1. */
  progress?: number;
}

export interface OutboxState {
  /** The items of every account, in the order of `sequenceNumber`. */
  items: OutboxItem[];
  statusesByItemKey: Partial<Record<string, SendStatus>>;
  accountId: string | null;
  isOnline: boolean;
}

/** The kinds that the server accepts without an account. */
const GUEST_KINDS: OutboxKind[] = ['contactEvent'];

/** Returns the current account's queued and failed items, oldest first. */
export function listItems<Kind extends OutboxKind>(
  {items, accountId}: OutboxState,
  kind: Kind,
): OutboxItem<Kind>[] {
  return items.filter(
    (item): item is OutboxItem<Kind> => item.kind === kind && isItemOfAccount(item, accountId),
  );
}

export function listQueuedItems<Kind extends OutboxKind>(
  state: OutboxState,
  kind: Kind,
): OutboxItem<Kind>[] {
  return listItems(state, kind).filter(item => item.failureCode === null);
}

export function findSendableItem(state: OutboxState, kind: OutboxKind): OutboxItem | undefined {
  const canSend = state.isOnline && (state.accountId !== null || GUEST_KINDS.includes(kind));
  return canSend ? listQueuedItems(state, kind).at(0) : undefined;
}
