import {AppError} from '@havali/domain';
import {Outbox} from '../../src/sync/outbox/Outbox';
import {startOutboxDelivery} from '../../src/sync/outbox/outboxDelivery';
import {listItems} from '../../src/sync/outbox/outboxState';

const REQUEST_DURATION_MS = 100;

const PAYLOADS = {
  supportMessage: {text: 'Hello'},
  contactEvent: {providerId: 'provider-1', installationId: 'phone-1', at: 1},
};

/** An outbox with in-memory storage and a server that deduplicates by id. It needs Jest's fake timers. */
export class OutboxSimulation {
  /** By kind: `success`, `lostResponse` or an error code. */
  serverBehaviors = {supportMessage: 'success', contactEvent: 'success'};
  /** `none`, `read` or `write`. */
  storageFault = 'none';
  storedValues = new Map<string, string>();
  requests = [];
  commits = [];
  reportedErrors = [];
  outbox: Outbox;
  private connection = {accountId: 'user-1', isOnline: true};
  private stopProcess = () => {};

  /** Kills the running process, if there is one, and starts another. */
  async launchProcess() {
    this.stopProcess();
    const process = {isAlive: true};
    const reportError = error => this.reportedErrors.push(error);
    this.outbox = new Outbox(this.createStorage(process), reportError);
    this.outbox.store.setState(this.connection);
    const stopDelivery = startOutboxDelivery(this.outbox, item => this.sendItem(item), reportError);
    this.stopProcess = () => {
      process.isAlive = false;
      stopDelivery();
    };
    await jest.advanceTimersByTimeAsync(0);
  }

  updateConnection(fields) {
    this.outbox.store.setState(Object.assign(this.connection, fields));
  }

  enqueueItem(id: string, kind = 'supportMessage') {
    return this.outbox.enqueueItem({kind, id, payload: PAYLOADS[kind]});
  }

  listItems(kind = 'supportMessage') {
    return listItems(this.outbox.store.getState(), kind);
  }

  listCommittedIds() {
    return this.commits.map(({id}) => id);
  }

  private async sendItem({id, kind}) {
    const behavior = this.serverBehaviors[kind];
    const request = {id, kind, accountId: this.connection.accountId};
    this.requests.push(request);
    if (['success', 'lostResponse'].includes(behavior) && !this.listCommittedIds().includes(id)) {
      this.commits.push(request);
    }
    await new Promise(resolve => setTimeout(resolve, REQUEST_DURATION_MS));
    if (behavior !== 'success') {
      throw new AppError(
        behavior === 'lostResponse' ? 'unreachable' : behavior,
        `Request ${id} failed`,
      );
    }
  }

  private createStorage(process) {
    const assertAvailable = operation => {
      if (!process.isAlive || this.storageFault === operation) {
        throw new Error(`Storage ${operation} failed`);
      }
    };
    return {
      getAllKeys: async () => [...this.storedValues.keys()].sort(),
      getMany: async keys => {
        assertAvailable('read');
        return Object.fromEntries(keys.map(key => [key, this.storedValues.get(key)]));
      },
      setItem: async (key, value) => {
        assertAvailable('write');
        this.storedValues.set(key, value);
      },
      removeMany: async keys => {
        assertAvailable('write');
        keys.forEach(key => this.storedValues.delete(key));
      },
    };
  }
}
