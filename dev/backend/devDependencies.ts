import {initializeApp} from 'firebase-admin/app';
import {getAuth} from 'firebase-admin/auth';
import type {Dependencies} from '../../functions/src/core/dependencies';
import {createFirestorePushSender} from '../../functions/src/notifications/firestorePushSender';
import {DEV_PROJECT_ID} from '../ports';
import {devObjectStorage} from './devObjectStorage';
import {devSmsSender} from './devSmsSender';
import {createEmulatorFirestore} from './emulatorFirestore';

export function createDevDependencies(): Dependencies {
  const app = initializeApp({projectId: DEV_PROJECT_ID});
  const firestore = createEmulatorFirestore(app);
  return {
    firestore,
    auth: getAuth(app),
    smsSender: devSmsSender,
    pushSender: createFirestorePushSender(firestore, Date),
    objectStorage: devObjectStorage,
    clock: Date,
    getHashSecret: () => 'development-secret',
  };
}
