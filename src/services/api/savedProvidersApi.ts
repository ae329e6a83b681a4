import {applySavedListChanges, type SavedListChange} from '@havali/domain';
import {doc, runTransaction} from 'firebase/firestore';
import type {FirebaseClients} from '../firebaseClients';
import {awaitServerResponse} from './firestoreReads';

/** Merges `changes` into the account's list, which another phone may have edited, and returns it. */
export function commitSavedListChanges(
  {firestore}: FirebaseClients,
  userId: string,
  changes: SavedListChange[],
): Promise<string[]> {
  const reference = doc(firestore, 'users', userId);
  const commit = runTransaction(firestore, async transaction => {
    const storedIds: string[] = (await transaction.get(reference)).get('savedProviderIds');
    const savedProviderIds = applySavedListChanges(storedIds, changes);
    transaction.update(reference, {savedProviderIds});
    return savedProviderIds;
  });
  return awaitServerResponse(firestore, commit);
}
