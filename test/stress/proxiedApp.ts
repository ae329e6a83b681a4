import {connectAuthEmulator} from 'firebase/auth';
import {connectFirestoreEmulator, setLogLevel} from 'firebase/firestore';
import {connectFunctionsEmulator} from 'firebase/functions';
import {DEV_HOST, PORTS} from '../../dev/ports';
import {createAppWithProvider} from '../app/directory';
import {TEST_BACKEND_PORT} from '../app/testBackend';
import {FaultProxy} from './faultProxy';

/** An app with one provider, whose Auth, Firestore and Functions traffic each pass a fault proxy. */
export async function createProxiedApp() {
  // The SDK logs every failed connection.
  setLogLevel('silent');
  const authProxy = new FaultProxy(PORTS.auth);
  const firestoreProxy = new FaultProxy(PORTS.firestore);
  const functionsProxy = new FaultProxy(TEST_BACKEND_PORT);
  await authProxy.startForwarding();
  await firestoreProxy.startForwarding();
  await functionsProxy.startForwarding();

  const app = await createAppWithProvider();
  const {auth, firestore, publicFirestore, functions} = app.services.firebase;
  connectAuthEmulator(auth, `http://${DEV_HOST}:${authProxy.port}`, {disableWarnings: true});
  connectFirestoreEmulator(firestore, DEV_HOST, firestoreProxy.port);
  connectFirestoreEmulator(publicFirestore, DEV_HOST, firestoreProxy.port);
  connectFunctionsEmulator(functions, DEV_HOST, functionsProxy.port);
  return {...app, authProxy, firestoreProxy, functionsProxy};
}
