import {disableNetwork, enableNetwork, type Firestore} from 'firebase/firestore';
import type {FirebaseClients} from '../firebaseClients';

const offlineInstances = new WeakSet<Firestore>();

/** Without this, a retry would wait on the stalled stream or on the SDK's backoff delay. */
export async function resetConnection(firestore: Firestore): Promise<void> {
  if (!offlineInstances.has(firestore)) {
    // The SDK runs these in order. Queued together, they cannot interleave with another reset.
    await Promise.all([disableNetwork(firestore), enableNetwork(firestore)]);
  }
}

async function disableInstance(firestore: Firestore): Promise<void> {
  offlineInstances.add(firestore);
  await disableNetwork(firestore);
}

async function enableInstance(firestore: Firestore): Promise<void> {
  // On an enabled instance, enableNetwork opens a second stream with the same targets.
  if (offlineInstances.delete(firestore)) {
    await enableNetwork(firestore);
  }
}

/** Offline, reads fail at once; back online, listeners resume without the SDK's backoff delay. */
export async function setFirestoreOnline(
  {firestore, publicFirestore}: FirebaseClients,
  isOnline: boolean,
): Promise<void> {
  const applyNetworkState = isOnline ? enableInstance : disableInstance;
  await Promise.all([applyNetworkState(firestore), applyNetworkState(publicFirestore)]);
}
