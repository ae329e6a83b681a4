import {getErrorCode} from '@havali/domain';
import {doc} from 'firebase/firestore';
import type {FirebaseClients} from '../firebaseClients';
import {fetchDocument} from './firestoreReads';

/** Returns null for a missing document, which the rules deny like one of another user. */
export async function fetchOwnDocument<Data>(
  {firestore}: FirebaseClients,
  collectionName: string,
  id: string,
): Promise<Data | null> {
  try {
    return await fetchDocument<Data>(doc(firestore, collectionName, id));
  } catch (error) {
    if (getErrorCode(error) === 'forbidden') {
      return null;
    }
    throw error;
  }
}
