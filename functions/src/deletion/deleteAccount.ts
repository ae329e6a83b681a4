import {AppError, MINUTE_MS, type EpochMs} from '@havali/domain';
import type {CollectionReference, QueryDocumentSnapshot} from 'firebase-admin/firestore';
import {getPhoneAccountReference} from '../accounts/phoneAccounts';
import {ignoreMissingUser} from '../core/authErrors';
import {definePublicCallable} from '../core/callable';
import {getCollection, requireData} from '../core/collections';
import type {Context} from '../core/context';
import {sweepDocuments} from '../core/sweepDocuments';
import {deleteProvider} from '../listings/saveProvider';
import {deleteUserUploads} from '../media/deleteUserUploads';
import {computeProviderHistory, getProviderHistoryReference} from '../moderation/providerHistory';
import {anonymizeSharedData, eraseProviderData, eraseUserData} from './eraseData';

/** `resumeDeletions` skips a newer deletion, whose `deleteAccount` is probably running. An overlap is safe. */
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

/** Every step is idempotent, so an interrupted deletion restarts from the first. */
async function finishDeletion(
  context: Context,
  deletion: QueryDocumentSnapshot<PendingDeletion>,
): Promise<void> {
  const {userId, providerId} = deletion.data();
  await anonymizeSharedData(context, userId);
  if (providerId !== null) {
    await eraseProviderData(context, providerId);
  }
  await eraseUserData(context, userId);
  await context.auth.deleteUser(userId).catch(ignoreMissingUser);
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

export function resumeDeletions(context: Context): Promise<number> {
  const latestRequestTime = context.clock.now() - RESUME_DELAY_MS;
  return sweepDocuments(
    getPendingDeletions(context).where('requestedAt', '<=', latestRequestTime),
    deletion => finishDeletion(context, deletion),
  );
}
