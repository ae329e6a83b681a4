import {AppError, type User} from '@havali/domain';
import type {Transaction} from 'firebase-admin/firestore';
import type {Context} from './context';

export interface Caller {
  /** Null for a guest. */
  userId: string | null;
  isAdmin: boolean;
  ipAddress: string;
  /** The ID token's claims. Absent for a guest and in the admin CLI, which have no ID token. */
  session?: {id: string; version: number};
}

export function getSessionVersion({revocation}: User): number {
  return revocation?.sessionVersion ?? 0;
}

/** Throws `sessionRevoked` after a change of number. Keep equal to `isSessionValid` in the rules. */
export function assertSessionValid({revocation}: User, {session}: Caller): void {
  if (!revocation || !session) {
    return;
  }
  if (session.version !== revocation.sessionVersion && session.id !== revocation.exemptSessionId) {
    throw new AppError('sessionRevoked', `sessionVersion ${session.version} is revoked`);
  }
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
