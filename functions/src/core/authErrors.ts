import {FirebaseAuthError} from 'firebase-admin/auth';

/** A `catch` handler that resolves to null for a missing Auth user, and rethrows any other error. */
export function ignoreMissingUser(error: unknown): null {
  if (error instanceof FirebaseAuthError && error.code === 'auth/user-not-found') {
    return null;
  }
  throw error;
}
