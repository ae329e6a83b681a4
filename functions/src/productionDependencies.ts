import {initializeApp} from 'firebase-admin/app';
import {getAuth} from 'firebase-admin/auth';
import {getFirestore} from 'firebase-admin/firestore';
import {getHashSecret, getS3Config, getSmsGatewayConfig} from './config';
import type {Dependencies} from './core/dependencies';
import {createS3ObjectStorage} from './media/s3ObjectStorage';
import {createFirestorePushSender} from './notifications/firestorePushSender';
import {createHttpSmsSender} from './sms/httpSmsSender';

/** Each adapter reads its configuration when it is used. */
export function createProductionDependencies(): Dependencies {
  const app = initializeApp();
  const firestore = getFirestore(app);
  return {
    firestore,
    auth: getAuth(app),
    smsSender: createHttpSmsSender(getSmsGatewayConfig),
    pushSender: createFirestorePushSender(firestore, Date),
    objectStorage: createS3ObjectStorage(getS3Config, Date),
    clock: Date,
    getHashSecret,
  };
}
