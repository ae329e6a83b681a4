import type {App} from 'firebase-admin/app';
import {GrpcStatus, getFirestore, type Firestore} from 'firebase-admin/firestore';

const CLOSED_TRANSACTION_MESSAGE = 'Transaction is invalid or closed';

/**
 * Returns a client that retries an expired transaction, as in production. The SDK recognizes that
 * error by Firestore's message, and the emulator's message is different.
 */
export function createEmulatorFirestore(app: App): Firestore {
  const firestore = getFirestore(app);
  const runTransaction = firestore.runTransaction.bind(firestore);
  firestore.runTransaction = (applyChange, options) =>
    runTransaction(async transaction => {
      try {
        return await applyChange(transaction);
      } catch (error) {
        if (error instanceof Error && error.message.includes(CLOSED_TRANSACTION_MESSAGE)) {
          Object.assign(error, {code: GrpcStatus.ABORTED});
        }
        throw error;
      }
    }, options);
  return firestore;
}
