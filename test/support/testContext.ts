import {randomUUID} from 'node:crypto';
import {deleteApp, initializeApp, type App} from 'firebase-admin/app';
import {getAuth} from 'firebase-admin/auth';
import {getFirestore, type Query} from 'firebase-admin/firestore';
import {createEmulatorFirestore} from '../../dev/backend/emulatorFirestore';
import {FakeClock} from '../../dev/fakes/FakeClock';
import {FakeObjectStorage} from '../../dev/fakes/FakeObjectStorage';
import {FakeSmsSender} from '../../dev/fakes/FakeSmsSender';
import {createCollections} from '../../functions/src/core/collections';
import {createFirestorePushSender} from '../../functions/src/notifications/firestorePushSender';
import {assertIndexesDeclared} from './indexUsage';

/** Saturday 9 January 2027, 12:00 in Tehran. */
export const TEST_START_TIME = Date.parse('2027-01-09T08:30Z');

export const GUEST_CALLER = {userId: null, isAdmin: false, ipAddress: '127.0.0.1'};

const openApps: App[] = [];

afterEach(async () => {
  for (const app of openApps.splice(0)) {
    const {projectId} = app.options;
    await getFirestore(app).terminate();
    await deleteApp(app);
    await assertIndexesDeclared(projectId);
  }
});

/** Returns a handler context on a new, empty emulator project. */
export function createTestContext() {
  const projectId = `demo-${randomUUID()}`;
  const app = initializeApp({projectId}, projectId);
  openApps.push(app);
  const firestore = createEmulatorFirestore(app);
  const clock = new FakeClock(TEST_START_TIME);
  return {
    firestore,
    collections: createCollections(firestore),
    auth: getAuth(app),
    clock,
    smsSender: new FakeSmsSender(),
    pushSender: createFirestorePushSender(firestore, clock),
    objectStorage: new FakeObjectStorage(),
    getHashSecret: () => 'test-secret',
  };
}

export type TestContext = ReturnType<typeof createTestContext>;

export function createCaller(userId: string) {
  return {...GUEST_CALLER, userId};
}

export async function readDocuments<Data>(query: Query<Data>) {
  return (await query.get()).docs.map(snapshot => snapshot.data());
}

export async function readNotificationKinds(context: TestContext, recipientId: string) {
  const query = context.firestore
    .collection('notifications')
    .where('recipientId', '==', recipientId);
  return (await readDocuments(query)).map(notification => notification.kind).sort();
}
