import firebaseConfig from '../firebase.dev.json';
import productionConfig from '../firebase.json';

export const DEV_PROJECT_ID = 'demo-havali';
export const DEV_HOST = '127.0.0.1';

const {auth, firestore, functions} = firebaseConfig.emulators;

export const PORTS = {
  auth: auth.port,
  firestore: firestore.port,
  functions: functions.port,
  functionsInspector: 9229,
  devServer: 4100,
  preview: 5173,
};

export const DEV_SERVER_URL = `http://${DEV_HOST}:${PORTS.devServer}`;
export const DEV_PAGES_URL = `http://${DEV_HOST}:${PORTS.functions}/${DEV_PROJECT_ID}/${productionConfig.firestore.location}/pages`;
export const PREVIEW_URL = `http://${DEV_HOST}:${PORTS.preview}`;

/** Points firebase-admin at the emulators, and keeps it and the Firebase CLI off the network. */
export const EMULATOR_ENVIRONMENT = {
  FIREBASE_AUTH_EMULATOR_HOST: `${DEV_HOST}:${PORTS.auth}`,
  FIRESTORE_EMULATOR_HOST: `${DEV_HOST}:${PORTS.firestore}`,
  GCLOUD_PROJECT: DEV_PROJECT_ID,
  METADATA_SERVER_DETECTION: 'none',
  NO_UPDATE_NOTIFIER: '1',
};
