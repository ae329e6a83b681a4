import {FUNCTIONS_REGION} from '@havali/domain';
import {initializeApp, type FirebaseOptions} from 'firebase/app';
import {initializeAuth, type Auth, type Persistence} from 'firebase/auth';
import {initializeFirestore, type Firestore, type FirestoreSettings} from 'firebase/firestore';
import {getFunctions, type Functions} from 'firebase/functions';

export interface FirebaseClients {
  auth: Auth;
  functions: Functions;
  /** Sends the signed-in user's token. */
  firestore: Firestore;
  /**
   * Belongs to an app without Auth. `firestore` waits for a saved session to be restored, which
   * can take a minute on a stalled network, and browsing must not.
   */
  publicFirestore: Firestore;
}

interface FirebaseClientOptions {
  firebaseOptions: FirebaseOptions;
  persistence: Persistence;
  firestoreSettings?: FirestoreSettings;
}

export function createFirebaseClients({
  firebaseOptions,
  persistence,
  firestoreSettings = {},
}: FirebaseClientOptions): FirebaseClients {
  const app = initializeApp(firebaseOptions, `${firebaseOptions.projectId}-user`);
  const publicApp = initializeApp(firebaseOptions, `${firebaseOptions.projectId}-public`);
  return {
    auth: initializeAuth(app, {persistence}),
    functions: getFunctions(app, FUNCTIONS_REGION),
    firestore: initializeFirestore(app, firestoreSettings),
    publicFirestore: initializeFirestore(publicApp, firestoreSettings),
  };
}
