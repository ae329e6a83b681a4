import {randomUUID} from 'node:crypto';
import {deleteApp, getApps} from 'firebase/app';
import {inMemoryPersistence} from 'firebase/auth';
import {connectFunctionsEmulator} from 'firebase/functions';
import {DEV_FIREBASE_OPTIONS, connectEmulators} from '../../dev/connectEmulators';
import {DEV_HOST} from '../../dev/ports';
import {createFirebaseClients, type FirebaseClients} from '../../src/services/firebaseClients';
import {assertIndexesDeclared} from '../support/indexUsage';
import type * as backendActions from './backendActions';
import {runAfterRegistrations} from './listenerRace';

type Actions = typeof backendActions;

/** The functions of backendActions.ts, without their `context` parameter. */
type TestBackend = {
  [Name in keyof Actions]: Actions[Name] extends (
    context: never,
    ...args: infer Args
  ) => infer Result
    ? (...args: Args) => Result
    : never;
};

export const TEST_BACKEND_PORT = Number(process.env.TEST_BACKEND_PORT);

async function runAction(projectId: string, name: string, args: unknown[]) {
  const response = await fetch(
    `http://${DEV_HOST}:${TEST_BACKEND_PORT}/${projectId}/actions/${name}`,
    {
      method: 'POST',
      headers: {'Content-Type': 'application/json'},
      body: JSON.stringify(args),
    },
  );
  if (!response.ok) {
    throw new Error(`Backend action ${name} failed: ${await response.text()}`);
  }
  return (await response.json()).result;
}

export function connectTestBackend(firebase: FirebaseClients) {
  connectEmulators(firebase);
  connectFunctionsEmulator(firebase.functions, DEV_HOST, TEST_BACKEND_PORT);
}

/** Creates an empty emulator project, and the app's Firebase clients connected to it. */
export function createTestProject() {
  const projectId = `demo-${randomUUID()}`;
  const firebase = createFirebaseClients({
    firebaseOptions: {...DEV_FIREBASE_OPTIONS, projectId},
    persistence: inMemoryPersistence,
    firestoreSettings: {experimentalForceLongPolling: true},
  });
  connectTestBackend(firebase);
  const backend = new Proxy({} as TestBackend, {
    get:
      (_target, name: string) =>
      (...args) =>
        runAfterRegistrations(() => runAction(projectId, name, args)),
  });
  return {firebase, backend};
}

/** Also fails the test if one of its queries needed an undeclared index. */
export async function deleteFirebaseApps() {
  const projectIds = new Set(getApps().map(app => app.options.projectId));
  await Promise.all(getApps().map(deleteApp));
  await Promise.all([...projectIds].map(assertIndexesDeclared));
}
