import {AppError, type ProviderProfile, type User} from '@havali/domain';
import type {DocumentReference, Transaction} from 'firebase-admin/firestore';
import {requireUser} from '../core/caller';
import {requireData} from '../core/collections';
import type {Context} from '../core/context';
import {runQueuedTransaction} from '../core/queuedTransaction';

/** Returns the caller's provider. `transaction` then cannot commit after an account deletion starts. */
async function requireOwnProvider(
  context: Context,
  transaction: Transaction,
  user: User,
): Promise<ProviderProfile> {
  const {providerId} = await requireUser(context, user.id, transaction);
  if (providerId === null) {
    throw new AppError('forbidden', 'The caller has no provider profile');
  }
  return requireData(await transaction.get(context.collections.providers.doc(providerId)));
}

/** Runs `applyChange` on the caller's provider. */
export function runProviderTransaction<Result>(
  context: Context,
  user: User,
  applyChange: (transaction: Transaction, provider: ProviderProfile) => Promise<Result>,
): Promise<Result> {
  return runQueuedTransaction(context, user.providerId, async transaction =>
    applyChange(transaction, await requireOwnProvider(context, transaction, user)),
  );
}

/** Returns undefined when the document does not exist, and throws if another provider owns it. */
export async function readOwnDocument<Data extends {providerId: string}>(
  transaction: Transaction,
  provider: ProviderProfile,
  reference: DocumentReference<Data>,
): Promise<Data | undefined> {
  const data = (await transaction.get(reference)).data();
  if (data && data.providerId !== provider.id) {
    throw new AppError('forbidden', `Document ${reference.path} belongs to another provider`);
  }
  return data;
}
