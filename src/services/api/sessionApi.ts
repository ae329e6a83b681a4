import type {User} from '@havali/domain';
import {onAuthStateChanged, signOut} from 'firebase/auth';
import {doc} from 'firebase/firestore';
import type {Unsubscribe} from '../device';
import type {FirebaseClients} from '../firebaseClients';
import {watchDocument, type Subscribe} from './firestoreReads';

export function watchUserId(
  {auth}: FirebaseClients,
  onChange: (userId: string | null) => void,
): Unsubscribe {
  return onAuthStateChanged(auth, user => onChange(user?.uid ?? null));
}

export function watchUser({firestore}: FirebaseClients, userId: string): Subscribe<User | null> {
  return watchDocument(doc(firestore, 'users', userId));
}

export function signOutUser({auth}: FirebaseClients): Promise<void> {
  return signOut(auth);
}
