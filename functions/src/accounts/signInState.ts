import {AppError, DAY_MS, type CodeWarning, type EpochMs, type Language} from '@havali/domain';
import {GrpcStatus, type DocumentReference} from 'firebase-admin/firestore';
import pRetry from 'p-retry';
import {getCollection} from '../core/collections';
import {computeKeyedHash, type Context} from '../core/context';

export interface IssuedCode {
  hash: string;
  language: Language;
  issuedAt: EpochMs;
  warning?: CodeWarning;
}

/** A successful `verifyCode` call, which its sender may repeat if the response was lost. */
interface Verification {
  /** Covers the phone number, the code and `attemptId`. */
  requestHash: string;
  language: Language;
  verifiedAt: EpochMs;
}

/** The sign-in progress of one phone number, whether or not it has an account. */
export interface SignInState {
  /** Null after a successful sign-in or a lock. */
  issuedCode: IssuedCode | null;
  /** The code before `issuedCode`, which stays valid if the delivery of `issuedCode` is unconfirmed. */
  previousCode?: IssuedCode | null;
  lastVerification?: Verification;
  /** Wrong codes since the last successful sign-in or lock. */
  failedAttemptCount: number;
  /** Identifies the last wrong request and the codes that it was checked against. */
  lastFailureKey?: string;
  lockedUntil: EpochMs;
}

interface SignInDocument {
  state: SignInState;
  /** A Firestore TTL policy deletes the document after this time. */
  expiresAt: Date;
}

export const INITIAL_SIGN_IN_STATE: SignInState = {
  issuedCode: null,
  failedAttemptCount: 0,
  lockedUntil: 0,
};

const RETENTION_MS = DAY_MS;
const WRITE_CONFLICT_STATUSES: unknown[] = [
  GrpcStatus.ABORTED,
  GrpcStatus.ALREADY_EXISTS,
  GrpcStatus.FAILED_PRECONDITION,
];

function getSignInReference(context: Context, phone: string): DocumentReference<SignInDocument> {
  return getCollection<SignInDocument>(context.firestore, 'signInCodes').doc(
    computeKeyedHash(context, 'signInState', phone),
  );
}

function isWriteConflict(error: Error): boolean {
  return 'code' in error && WRITE_CONFLICT_STATUSES.includes(error.code);
}

export function computeCodeHash(context: Context, phone: string, code: string): string {
  return computeKeyedHash(context, 'signInCode', phone, code);
}

export function assertNotLocked({lockedUntil}: SignInState, now: EpochMs): void {
  const retryAfterMs = lockedUntil - now;
  if (retryAfterMs > 0) {
    throw new AppError('signInLocked', `Sign-in is locked for ${retryAfterMs} ms`, {retryAfterMs});
  }
}

export async function readSignInState(context: Context, phone: string): Promise<SignInState> {
  const snapshot = await getSignInReference(context, phone).get();
  return snapshot.data()?.state ?? INITIAL_SIGN_IN_STATE;
}

/**
 * Atomically replaces the state with the `nextState` that `computeUpdate` returns, and returns that
 * update. It uses a write precondition with retries, because concurrent transactions on one
 * document block each other until their locks time out.
 */
export function updateSignInState<Update extends {nextState: SignInState}>(
  context: Context,
  phone: string,
  computeUpdate: (state: SignInState) => Update,
): Promise<Update> {
  const reference = getSignInReference(context, phone);
  return pRetry(
    async () => {
      const snapshot = await reference.get();
      const update = computeUpdate(snapshot.data()?.state ?? INITIAL_SIGN_IN_STATE);
      const data = {
        state: update.nextState,
        expiresAt: new Date(context.clock.now() + RETENTION_MS),
      };
      await (snapshot.exists
        ? reference.update(data, {lastUpdateTime: snapshot.updateTime})
        : reference.create(data));
      return update;
    },
    {retries: 10, minTimeout: 10, maxTimeout: 200, randomize: true, shouldRetry: isWriteConflict},
  );
}
