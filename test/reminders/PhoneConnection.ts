import {basename} from 'node:path';
import {setImmediate as yieldToEventLoop} from 'node:timers/promises';
import {AppError} from '@havali/domain';
import {CALLABLES} from '../../functions/src/registry';
import {createCaller, type TestContext} from '../support/testContext';
import {runOnServer} from './phoneClock';

function createConstraint(methodName: string) {
  return (...args) =>
    query =>
      query[methodName](...args);
}

/**
 * Stands in for one phone's Firebase SDK. Callables run the real handlers, and listeners run their
 * real queries when `readListenerUpdates` is called, which makes a simulation deterministic.
 */
export class PhoneConnection {
  readonly auth = {currentUser: null, authStateReady: async () => {}};
  readonly calls: {name: string; userId: string | null}[] = [];
  readonly pendingRequests = new Set<Promise<unknown>>();
  private readonly authListeners = new Set();
  private readonly snapshotListeners = new Set();

  constructor(
    private readonly context: TestContext,
    private readonly canSendRequest: (name: string) => boolean,
  ) {}

  setUserId(uid: string | null) {
    this.auth.currentUser = uid && {uid, getIdToken: async () => 'token'};
    this.authListeners.forEach(listener => listener(this.auth.currentUser));
  }

  /** Returns a function for each listener whose result has changed, which delivers the snapshot. */
  async readListenerUpdates() {
    const updates = await Promise.all(
      [...this.snapshotListeners].map(async listener => {
        const snapshot = await listener.source.get();
        const json = JSON.stringify((snapshot.docs ?? [snapshot]).map(document => document.data()));
        if (json === listener.json) {
          return [];
        }
        listener.json = json;
        return () =>
          this.snapshotListeners.has(listener) &&
          listener.onNext(Object.assign(snapshot, {metadata: {fromCache: false}}));
      }),
    );
    return updates.flat();
  }

  createSdkModules() {
    const {firestore} = this.context;
    return {
      'firebase/auth': {
        onAuthStateChanged: (_auth, listener) => {
          this.authListeners.add(listener);
          queueMicrotask(() => listener(this.auth.currentUser));
          return () => this.authListeners.delete(listener);
        },
        signOut: async () => this.setUserId(null),
      },
      'firebase/functions': {
        httpsCallable: (_functions, path) => input => this.callFunction(basename(path), input),
      },
      'firebase/firestore': {
        collection: (_firestore, name) => firestore.collection(name),
        doc: (_firestore, ...segments) => firestore.doc(segments.join('/')),
        query: (source, ...constraints) =>
          constraints.reduce((query, apply) => apply(query), source),
        where: createConstraint('where'),
        orderBy: createConstraint('orderBy'),
        limit: createConstraint('limit'),
        getDocsFromServer: query => this.sendRequest('getDocs', () => query.get()),
        updateDoc: (reference, fields) =>
          this.sendRequest('updateDoc', () => reference.update(fields)),
        onSnapshot: (source, _options, onNext) => {
          const listener = {source, onNext};
          this.snapshotListeners.add(listener);
          return () => this.snapshotListeners.delete(listener);
        },
        disableNetwork: async () => {},
        enableNetwork: async () => {},
      },
    };
  }

  private callFunction(name: string, input: object) {
    const caller = createCaller(this.auth.currentUser?.uid ?? null);
    this.calls.push({name, userId: caller.userId});
    return this.sendRequest(name, () =>
      CALLABLES[name](this.context, caller, input).then(
        data => ({data}),
        error => {
          const code = error instanceof AppError ? error.code : 'serverError';
          throw Object.assign(new Error(error.message), {details: {code}});
        },
      ),
    );
  }

  private sendRequest(name: string, handleRequest: () => Promise<unknown>) {
    const request = yieldToEventLoop().then(() => {
      if (!this.canSendRequest(name)) {
        throw new Error(`${name} did not reach the server`);
      }
      return runOnServer(handleRequest);
    });
    this.pendingRequests.add(request);
    return request.finally(() => this.pendingRequests.delete(request));
  }
}
