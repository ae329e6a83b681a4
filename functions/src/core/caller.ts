import {AppError, type User} from '@havali/domain';
import type {Transaction} from 'firebase-admin/firestore';
import type {Context} from './context';

export interface Caller {
  /** Null for a guest. */
  userId: string | null;
  isAdmin: boolean;
  ipAddress: string;
}

/**
 * Returns the user document, or throws `signInRequired`: an ID token outlives its deleted account
 * by up to an hour. With `transaction`, the commit also fails if a deletion starts concurrently.
 */
export async function requireUser(
  context: Context,
  userId: string | null,
  transaction?: Transaction,
): Promise<User> {
  if (userId === null) {
    throw new AppError('signInRequired', 'The request has no ID token');
  }
  const reference = context.collections.users.doc(userId);
  const user = (await (transaction ? transaction.get(reference) : reference.get())).data();
  if (!user) {
    throw new AppError('signInRequired', 'The ID token belongs to no user document');
  }
  return user;
}

export function requireDisplayName({displayName}: User): string {
  if (displayName === null) {
    throw new AppError('displayNameRequired', 'The caller must set displayName first');
  }
  return displayName;
}
