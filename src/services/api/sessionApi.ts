import {AppError, type User, type UserPreferences} from '@havali/domain';
import {onAuthStateChanged, signInWithCustomToken, signOut} from 'firebase/auth';
import {doc, increment, updateDoc, type UpdateData} from 'firebase/firestore';
import pTimeout from 'p-timeout';
import type {Unsubscribe} from '../deviceTypes';
import type {FirebaseClients} from '../firebaseClients';
import {
  READ_TIMEOUT_MS,
  awaitServerResponse,
  fetchDocument,
  watchDocument,
  type Subscribe,
} from './firestoreReads';

export function watchUserId(
  {auth}: FirebaseClients,
  onChange: (userId: string | null) => void,
): Unsubscribe {
  return onAuthStateChanged(auth, user => onChange(user?.uid ?? null));
}

export function watchUser({firestore}: FirebaseClients, userId: string): Subscribe<User | null> {
  return watchDocument(doc(firestore, 'users', userId));
}

export async function signInWithToken({auth}: FirebaseClients, token: string): Promise<void> {
  try {
    await pTimeout(signInWithCustomToken(auth, token), {milliseconds: READ_TIMEOUT_MS});
  } catch (error) {
    throw new AppError('unreachable', (error as Error).message);
  }
}

export function signOutUser({auth}: FirebaseClients): Promise<void> {
  return signOut(auth);
}

/** `watchUser` reports `preferences` at once, before the server has confirmed them. */
export async function updatePreferences(
  {firestore}: FirebaseClients,
  userId: string,
  preferences: UpdateData<UserPreferences>,
): Promise<void> {
  const reference = doc(firestore, 'users', userId);
  // If an update is acknowledged before the document's first snapshot arrives, the SDK reports that
  // snapshot as a missing document, which signs the user out. This read shares `watchUser`'s target.
  await fetchDocument(reference);
  await awaitServerResponse(firestore, updateDoc(reference, preferences));
}

/**
 * The rules accept only a result of 0, so they refuse a write that Firestore has kept pending until
 * after another reply.
 */
export function resetUnreadSupportCount(
  firebase: FirebaseClients,
  userId: string,
  readCount: number,
): Promise<void> {
  return updatePreferences(firebase, userId, {unreadSupportCount: increment(-readCount)});
}
