import {AppError, MINUTE_MS, type EpochMs} from '@havali/domain';
import {FirebaseAuthError} from 'firebase-admin/auth';
import type {CollectionReference, QueryDocumentSnapshot} from 'firebase-admin/firestore';
import {getPhoneAccountReference} from '../accounts/phoneAccounts';
import {definePublicCallable} from '../core/callable';
import {getCollection, requireData} from '../core/collections';
import type {Context} from '../core/context';
import {sweepDocuments} from '../core/sweepDocuments';
import {deleteProvider} from '../listings/saveProvider';
import {deleteUserUploads} from '../media/deleteUserUploads';
import {computeProviderHistory, getProviderHistoryReference} from '../moderation/providerHistory';
import {anonymiseSharedData, eraseProviderData, eraseUserData} from './eraseData';

/** Leaves a recent deletion to its running `deleteAccount`. A longer one may overlap the scheduled task safely. */
const RESUME_DELAY_MS = 2 * MINUTE_MS;

/** Exists from the commit that closes an account until all of its data is erased. */
interface PendingDeletion {
  userId: string;
  providerId: string | null;
  requestedAt: EpochMs;
}

function getPendingDeletions(context: Context): CollectionReference<PendingDeletion> {
  return getCollection(context.firestore, 'pendingDeletions');
}

/** After this commit the account's ID tokens grant nothing, and its phone number can register again. */
async function closeAccount(context: Context, userId: string): Promise<void> {
  const {providers, users} = context.collections;
  await context.firestore.runTransaction(async transaction => {
    const user = (await transaction.get(users.doc(userId))).data();
    if (!user) {
      return;
    }
    const {phone, providerId} = user;
    if (providerId !== null) {
      const provider = requireData(await transaction.get(providers.doc(providerId)));
      const history = await computeProviderHistory(context, transaction, phone, provider);
      await deleteProvider(context, transaction, provider);
      if (history) {
        transaction.set(getProviderHistoryReference(context, phone), history);
      }
    }
    transaction.delete(users.doc(userId));
    transaction.delete(getPhoneAccountReference(context, phone));
    transaction.create(getPendingDeletions(context).doc(userId), {
      userId,
      providerId,
      requestedAt: context.clock.now(),
    });
  });
}

async function deleteAuthUser(context: Context, userId: string): Promise<void> {
  try {
    await context.auth.deleteUser(userId);
  } catch (error) {
    if (!(error instanceof FirebaseAuthError && error.code === 'auth/user-not-found')) {
      throw error;
    }
  }
}

/** Every step is idempotent, so an interrupted deletion restarts from the first. */
async function finishDeletion(
  context: Context,
  deletion: QueryDocumentSnapshot<PendingDeletion>,
): Promise<void> {
  const {userId, providerId} = deletion.data();
  await anonymiseSharedData(context, userId);
  if (providerId !== null) {
    await eraseProviderData(context, providerId);
  }
  await eraseUserData(context, userId);
  await deleteAuthUser(context, userId);
  await deleteUserUploads(context, userId);
  await deletion.ref.delete();
}

/** Succeeds once the account is closed; `resumeDeletions` retries an erasure that fails after that. */
export async function deleteUserAccount(context: Context, userId: string): Promise<void> {
  await closeAccount(context, userId);
  await sweepDocuments(getPendingDeletions(context).where('userId', '==', userId), deletion =>
    finishDeletion(context, deletion),
  );
}

/** Requires no user document, so that a retry after a lost response succeeds too. */
export const deleteAccount = definePublicCallable('deleteAccount', async (context, {userId}) => {
  if (userId === null) {
    throw new AppError('signInRequired', 'deleteAccount requires an ID token');
  }
  await deleteUserAccount(context, userId);
});

export async function resumeDeletions(context: Context): Promise<void> {
  const latestRequestTime = context.clock.now() - RESUME_DELAY_MS;
  await sweepDocuments(
    getPendingDeletions(context).where('requestedAt', '<=', latestRequestTime),
    deletion => finishDeletion(context, deletion),
  );
}
