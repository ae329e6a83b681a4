// The Firestore emulator never reports a write to a listener that it is registering at that moment.
// These functions keep a test's backend actions and the app's registrations from overlapping.
import {setTimeout as sleep} from 'node:timers/promises';

// The emulator registers a listener after it has answered the request, and signals nothing.
const REGISTRATION_DURATION_MS = 200;

const runningActions = new Set<Promise<unknown>>();
let lastRegistration: Promise<void> | undefined;

export function recordRegistration() {
  lastRegistration = sleep(REGISTRATION_DURATION_MS);
}

export async function runAfterActions(sendRegistration: () => void) {
  recordRegistration();
  await Promise.allSettled(runningActions);
  recordRegistration();
  sendRegistration();
}

export async function runAfterRegistrations<Result>(startAction: () => Promise<Result>) {
  let awaitedRegistration;
  while (awaitedRegistration !== lastRegistration) {
    awaitedRegistration = lastRegistration;
    await awaitedRegistration;
  }
  const action = startAction();
  runningActions.add(action);
  return action.finally(() => runningActions.delete(action));
}
