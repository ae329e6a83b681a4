import {AppError, type ErrorCode} from '@havali/domain';
import type {AsyncStorage} from '@react-native-async-storage/async-storage';
import pLimit from 'p-limit';
import {createStore} from 'zustand/vanilla';
import {
  getItemKey,
  isItemOfAccount,
  parseOutboxItem,
  type OutboxItem,
  type OutboxKind,
  type OutboxWrite,
} from './outboxItems';
import {listItems, type OutboxState, type SendStatus} from './outboxState';

type OutboxStorage = Pick<AsyncStorage, 'getAllKeys' | 'getMany' | 'setItem' | 'removeMany'>;

/**
 * The persisted queue of writes; `startOutboxDelivery` sends them. A change that the user requests
 * takes effect only once it is stored, and otherwise rejects with `storageUnavailable`.
 */
export class Outbox {
  readonly store = createStore<OutboxState>(() => ({
    items: [],
    statusesByItemKey: {},
    accountId: null,
    isOnline: false,
  }));

  private readonly runSerially = pLimit(1);
  private readonly storage: OutboxStorage;
  private readonly reportError: (error: unknown) => void;
  private isLoaded = false;
  private lastSequenceNumber = 0;

  constructor(storage: OutboxStorage, reportError: (error: unknown) => void) {
    this.storage = storage;
    this.reportError = reportError;
  }

  loadItems(): Promise<void> {
    return this.runWhenLoaded(async () => {});
  }

  /** The item's author is the account that is signed in at the time of the call. */
  enqueueItem<Kind extends OutboxKind>(write: OutboxWrite<Kind>): Promise<void> {
    const authorId = this.store.getState().accountId;
    return this.runWhenLoaded(() => this.appendItem({...write, authorId}));
  }

  /** Moves a failed item to the end of the queue. */
  retryItem(item: OutboxItem): Promise<void> {
    return this.changeItem(item, currentItem => this.appendItem(currentItem));
  }

  removeItem(item: OutboxItem): Promise<void> {
    return this.changeItem(item, currentItem => this.deleteItems([currentItem]));
  }

  /** Removes the current account's items of `kind` that have one of `ids`. */
  removeItemsById(kind: OutboxKind, ids: string[]): Promise<void> {
    return this.runWhenLoaded(async () => {
      const items = listItems(this.store.getState(), kind).filter(({id}) => ids.includes(id));
      if (items.length > 0) {
        await this.deleteItems(items);
      }
    });
  }

  removeAccountItems(accountId: string): Promise<void> {
    return this.runWhenLoaded(() =>
      this.deleteItems(
        this.store.getState().items.filter(item => isItemOfAccount(item, accountId)),
      ),
    );
  }

  updatePayload(item: OutboxItem, payload: OutboxItem['payload']): Promise<void> {
    return this.changeItem(item, currentItem => this.writeItem({...currentItem, payload}));
  }

  /** The item is shown as failed even if that cannot be stored; a restart then sends it again. */
  markItemFailed(item: OutboxItem, failureCode: ErrorCode): Promise<void> {
    return this.changeItem(item, async currentItem => {
      this.publishItem({...currentItem, failureCode});
      await this.writeItem({...currentItem, failureCode}).catch(this.reportError);
    });
  }

  setSendStatus(item: OutboxItem, status: SendStatus | undefined): void {
    this.store.setState(({statusesByItemKey}) => ({
      statusesByItemKey: {...statusesByItemKey, [getItemKey(item)]: status},
    }));
  }

  private runWhenLoaded(applyChange: () => Promise<void>): Promise<void> {
    return this.runSerially(async () => {
      try {
        if (!this.isLoaded) {
          await this.readItems();
        }
        await applyChange();
      } catch (error) {
        throw new AppError('storageUnavailable', `The outbox storage failed: ${error}`);
      }
    });
  }

  /** Does nothing when `item` has been removed, replaced or retried in the meantime. */
  private changeItem(
    {sequenceNumber}: OutboxItem,
    applyChange: (currentItem: OutboxItem) => Promise<void>,
  ): Promise<void> {
    return this.runWhenLoaded(async () => {
      const {items} = this.store.getState();
      const currentItem = items.find(item => item.sequenceNumber === sequenceNumber);
      if (currentItem) {
        await applyChange(currentItem);
      }
    });
  }

  /** A malformed item is reported and stays in storage. */
  private async readItems(): Promise<void> {
    const jsonByKey = await this.storage.getMany(await this.storage.getAllKeys());
    const items: OutboxItem[] = [];
    for (const [key, json] of Object.entries(jsonByKey)) {
      try {
        items.push(parseOutboxItem(json ?? ''));
      } catch {
        this.reportError(new Error(`Outbox item ${key} is malformed`));
      }
    }
    items.sort((first, second) => first.sequenceNumber - second.sequenceNumber);
    this.lastSequenceNumber = items.at(-1)?.sequenceNumber ?? 0;
    this.isLoaded = true;
    this.store.setState({items});
  }

  private appendItem(item: Omit<OutboxItem, 'sequenceNumber' | 'failureCode'>): Promise<void> {
    this.lastSequenceNumber += 1;
    return this.writeItem({...item, sequenceNumber: this.lastSequenceNumber, failureCode: null});
  }

  private async writeItem(item: OutboxItem): Promise<void> {
    await this.storage.setItem(getItemKey(item), JSON.stringify(item));
    this.publishItem(item);
  }

  private publishItem(item: OutboxItem): void {
    this.store.setState(({items}) => ({
      items: [...items.filter(otherItem => getItemKey(otherItem) !== getItemKey(item)), item].sort(
        (first, second) => first.sequenceNumber - second.sequenceNumber,
      ),
    }));
  }

  private async deleteItems(deletedItems: OutboxItem[]): Promise<void> {
    await this.storage.removeMany(deletedItems.map(getItemKey));
    this.store.setState(({items}) => ({items: items.filter(item => !deletedItems.includes(item))}));
  }
}
