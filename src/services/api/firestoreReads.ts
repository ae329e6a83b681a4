import {AppError, SECOND_MS} from '@havali/domain';
import {
  disableNetwork,
  enableNetwork,
  getDocFromServer,
  getDocsFromServer,
  onSnapshot,
  type DocumentReference,
  type Firestore,
  type FirestoreError,
  type Query,
} from 'firebase/firestore';
import pTimeout, {TimeoutError} from 'p-timeout';
import type {Unsubscribe} from '../device';
import type {FirebaseClients} from '../firebaseClients';

// Offline, the SDK answers from its empty memory cache, which looks like "no results". Every
// function here therefore reports only what the server has confirmed.

export const READ_TIMEOUT_MS = 15 * SECOND_MS;

export type Subscribe<Data> = (
  onData: (data: Data) => void,
  onError: (error: AppError) => void,
) => Unsubscribe;

function convertToAppError({code, message}: FirestoreError): AppError {
  return new AppError(code === 'permission-denied' ? 'forbidden' : 'unreachable', message);
}

/** Awaits a Firestore request. It rejects only with an `AppError`, within `timeoutMs`. */
export async function awaitServerResponse<Result>(
  firestore: Firestore,
  request: Promise<Result>,
  timeoutMs = READ_TIMEOUT_MS,
): Promise<Result> {
  try {
    return await pTimeout(request, {milliseconds: timeoutMs});
  } catch (error) {
    if (error instanceof TimeoutError) {
      // The SDK keeps a stalled stream open, so a retry needs a new connection.
      await disableNetwork(firestore);
      await enableNetwork(firestore);
    }
    throw convertToAppError(error as FirestoreError);
  }
}

export async function fetchDocument<Data>(reference: DocumentReference): Promise<Data | null> {
  const snapshot = await awaitServerResponse(reference.firestore, getDocFromServer(reference));
  return (snapshot.data() as Data | undefined) ?? null;
}

export async function fetchDocuments<Data>(query: Query, timeoutMs?: number): Promise<Data[]> {
  const snapshot = await awaitServerResponse(query.firestore, getDocsFromServer(query), timeoutMs);
  return snapshot.docs.map(document => document.data() as Data);
}

export function watchDocument<Data>(reference: DocumentReference): Subscribe<Data | null> {
  return (onData, onError) =>
    onSnapshot(
      reference,
      {includeMetadataChanges: true},
      snapshot => {
        if (!snapshot.metadata.fromCache) {
          onData((snapshot.data() as Data | undefined) ?? null);
        }
      },
      error => onError(convertToAppError(error)),
    );
}

export function watchDocuments<Data>(query: Query): Subscribe<Data[]> {
  return (onData, onError) =>
    onSnapshot(
      query,
      {includeMetadataChanges: true},
      snapshot => {
        if (!snapshot.metadata.fromCache) {
          onData(snapshot.docs.map(document => document.data() as Data));
        }
      },
      error => onError(convertToAppError(error)),
    );
}

/** Offline, reads fail at once; back online, listeners resume without the SDK's backoff delay. */
export async function setFirestoreOnline(
  {firestore, publicFirestore}: FirebaseClients,
  isOnline: boolean,
): Promise<void> {
  const applyNetworkState = isOnline ? enableNetwork : disableNetwork;
  await Promise.all([applyNetworkState(firestore), applyNetworkState(publicFirestore)]);
}
