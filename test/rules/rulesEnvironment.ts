import {randomUUID} from 'node:crypto';
import {readFileSync} from 'node:fs';
import {join} from 'node:path';
import {initializeTestEnvironment, type RulesTestEnvironment} from '@firebase/rules-unit-testing';
import {Firestore as ServerFirestore} from 'firebase-admin/firestore';
import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  setDoc,
  setLogLevel,
  updateDoc,
  type Firestore,
  type QueryConstraint,
} from 'firebase/firestore';
import {createProviderFixture, createUserFixture} from '../support/fixtures';

/** A signed-in actor's name is its user id. `deletedUser` has a valid token but no user document. */
export const ACTORS = ['guest', 'owner', 'otherUser', 'admin', 'deletedUser'] as const;

type Actor = (typeof ACTORS)[number];

export const OWNER_AUTH_TIME = 100;

export const PROVIDER = createProviderFixture({id: 'provider-1', userId: 'owner'});

const BASE_DOCUMENTS = {
  'users/owner': createUserFixture({id: 'owner'}),
  'users/otherUser': createUserFixture({id: 'otherUser'}),
  'users/admin': createUserFixture({id: 'admin'}),
  'providers/provider-1': PROVIDER,
};

const projectId = `demo-${randomUUID()}`;
// The server SDK bypasses the rules.
const serverFirestore = new ServerFirestore({projectId});
let environment: RulesTestEnvironment;
let clients: Record<Actor, Firestore>;

export function seedDocuments(documentsByPath: Record<string, object>) {
  const batch = serverFirestore.batch();
  for (const [path, data] of Object.entries(documentsByPath)) {
    batch.set(serverFirestore.doc(path), data);
  }
  return batch.commit();
}

export function seedProvider(overrides: object) {
  const provider = {...PROVIDER, ...overrides};
  return seedDocuments({[`providers/${provider.id}`]: provider});
}

export function removeDocument(path: string) {
  return serverFirestore.doc(path).delete();
}

/** Gives the test file its own emulator project, and restores `documentsByPath` before each test. */
export function setUpRulesEnvironment(documentsByPath: Record<string, object> = {}) {
  beforeAll(async () => {
    // The SDK logs every denied write.
    setLogLevel('silent');
    environment = await initializeTestEnvironment({
      projectId,
      firestore: {rules: readFileSync(join(__dirname, '../../firestore.rules'), 'utf8')},
    });
    clients = {
      guest: environment.unauthenticatedContext().firestore(),
      owner: environment.authenticatedContext('owner', {auth_time: OWNER_AUTH_TIME}).firestore(),
      otherUser: environment.authenticatedContext('otherUser', {sessionVersion: 1}).firestore(),
      admin: environment.authenticatedContext('admin', {admin: true}).firestore(),
      deletedUser: environment.authenticatedContext('deletedUser').firestore(),
    };
  });
  beforeEach(() => seedDocuments({...BASE_DOCUMENTS, ...documentsByPath}));
  afterAll(() => Promise.all([environment.cleanup(), serverFirestore.terminate()]));
}

async function getDecision(request: Promise<unknown>) {
  try {
    await request;
    return 'allowed';
  } catch (error) {
    expect(error).toMatchObject({code: 'permission-denied'});
    return 'denied';
  }
}

export function attemptGet(actor: Actor, path: string) {
  return getDecision(getDoc(doc(clients[actor], path)));
}

export function attemptList(
  actor: Actor,
  collectionId: string,
  constraints: QueryConstraint[] = [],
) {
  return getDecision(getDocs(query(collection(clients[actor], collectionId), ...constraints)));
}

export function attemptCreate(actor: Actor, path: string, data: object) {
  return getDecision(setDoc(doc(clients[actor], path), data));
}

export function attemptUpdate(actor: Actor, path: string, changes: object) {
  return getDecision(updateDoc(doc(clients[actor], path), changes));
}

export function attemptDelete(actor: Actor, path: string) {
  return getDecision(deleteDoc(doc(clients[actor], path)));
}
