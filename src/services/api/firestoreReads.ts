import {AppError, SECOND_MS, getErrorCode} from '@havali/domain';
import {
  getDocFromServer,
  getDocsFromServer,
  onSnapshot,
  type DocumentReference,
  type DocumentSnapshot,
  type Firestore,
  type FirestoreError,
  type Query,
  type QuerySnapshot,
  type SnapshotMetadata,
} from 'firebase/firestore';
import pTimeout from 'p-timeout';
import type {Unsubscribe} from '../deviceTypes';
import {resetConnection} from './firestoreConnection';

// Offline, the SDK answers from its empty memory cache, which is indistinguishable from an empty
// result. Every function here therefore reports only what the server has confirmed.

export const READ_TIMEOUT_MS = 15 * SECOND_MS;

/** Below READ_TIMEOUT_MS, so that a read which times out has already replaced its connection. */
const LISTENER_STALL_TIMEOUT_MS = 12 * SECOND_MS;

export type Subscribe<Data> = (
  onData: (data: Data) => void,
  onError: (error: AppError) => void,
) => Unsubscribe;

function convertToAppError({code, message}: FirestoreError): AppError {
  return new AppError(code === 'permission-denied' ? 'forbidden' : 'unreachable', message);
}

/** A rejection handler for a read that the rules also deny when its document does not exist. */
export function convertDenialToNull(error: unknown): null {
  if (getErrorCode(error) !== 'forbidden') {
    throw error;
  }
  return null;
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
    const appError = convertToAppError(error as FirestoreError);
    if (appError.code === 'unreachable') {
      await resetConnection(firestore);
    }
    throw appError;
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

function watchServerSnapshots<Snapshot extends {metadata: SnapshotMetadata}, Data>(
  firestore: Firestore,
  addListener: (
    onNext: (snapshot: Snapshot) => void,
    onError: (error: FirestoreError) => void,
  ) => Unsubscribe,
  getData: (snapshot: Snapshot) => Data,
): Subscribe<Data> {
  return (onData, onError) => {
    const stallTimer = setTimeout(() => resetConnection(firestore), LISTENER_STALL_TIMEOUT_MS);
    const removeListener = addListener(
      snapshot => {
        if (!snapshot.metadata.fromCache) {
          clearTimeout(stallTimer);
          onData(getData(snapshot));
        }
      },
      error => {
        clearTimeout(stallTimer);
        onError(convertToAppError(error));
      },
    );
    return () => {
      clearTimeout(stallTimer);
      removeListener();
    };
  };
}

export function watchDocument<Data>(reference: DocumentReference): Subscribe<Data | null> {
  return watchServerSnapshots(
    reference.firestore,
    (onNext, onError) => onSnapshot(reference, {includeMetadataChanges: true}, onNext, onError),
    (snapshot: DocumentSnapshot) => (snapshot.data() as Data | undefined) ?? null,
  );
}

export function watchDocuments<Data>(query: Query): Subscribe<Data[]> {
  return watchServerSnapshots(
    query.firestore,
    (onNext, onError) => onSnapshot(query, {includeMetadataChanges: true}, onNext, onError),
    (snapshot: QuerySnapshot) => snapshot.docs.map(document => document.data() as Data),
  );
}
