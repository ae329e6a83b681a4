import {useStore} from 'zustand';
import {useShallow} from 'zustand/react/shallow';
import {getItemKey, type OutboxItem, type OutboxKind} from '../sync/outbox/outboxItems';
import {listItems, type OutboxState, type SendStatus} from '../sync/outbox/outboxState';
import {useSync} from './useSync';
import {useToast} from './useToast';

interface OutboxItemControls extends SendStatus {
  retryItem: () => void;
  removeItem: () => void;
}

/** Renders again when the selected value changes, by shallow comparison. */
export function useOutboxState<Value>(selectValue: (state: OutboxState) => Value): Value {
  return useStore(useSync().outbox.store, useShallow(selectValue));
}

/** The user's queued and failed writes of one kind, oldest first. */
export function useOutboxItems<Kind extends OutboxKind>(kind: Kind): OutboxItem<Kind>[] {
  return useOutboxState(state => listItems(state, kind));
}

export function useOutboxItemControls(item: OutboxItem): OutboxItemControls {
  const {outbox} = useSync();
  const {showError} = useToast();
  return {
    ...useOutboxState(state => state.statusesByItemKey[getItemKey(item)]),
    retryItem: () => outbox.retryItem(item).catch(showError),
    removeItem: () => outbox.removeItem(item).catch(showError),
  };
}
