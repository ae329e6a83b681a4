import {connectAuthEmulator} from 'firebase/auth';
import {connectFirestoreEmulator} from 'firebase/firestore';
import {connectFunctionsEmulator} from 'firebase/functions';
import type {FirebaseClients} from '../src/services/firebaseClients';
import {DEV_HOST, DEV_PROJECT_ID, DEV_SERVER_URL, PORTS} from './ports';

export const DEV_FIREBASE_OPTIONS = {projectId: DEV_PROJECT_ID, apiKey: 'emulator'};
export const DEV_MEDIA_BASE_URL = `${DEV_SERVER_URL}/storage`;

export function connectEmulators(firebase: FirebaseClients): void {
  connectAuthEmulator(firebase.auth, `http://${DEV_HOST}:${PORTS.auth}`, {disableWarnings: true});
  connectFirestoreEmulator(firebase.firestore, DEV_HOST, PORTS.firestore);
  connectFirestoreEmulator(firebase.publicFirestore, DEV_HOST, PORTS.firestore);
  connectFunctionsEmulator(firebase.functions, DEV_HOST, PORTS.functions);
}
