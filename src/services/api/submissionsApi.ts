import {doc} from 'firebase/firestore';
import type {FirebaseClients} from '../firebaseClients';
import {convertDenialToNull, fetchDocument} from './firestoreReads';

/** Returns null for a document that does not exist or belongs to another user. */
export function fetchOwnDocument<Data>(
  {firestore}: FirebaseClients,
  collectionName: string,
  id: string,
): Promise<Data | null> {
  return fetchDocument<Data>(doc(firestore, collectionName, id)).catch(convertDenialToNull);
}
