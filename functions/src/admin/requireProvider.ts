import {AppError, type ProviderProfile} from '@havali/domain';
import type {Transaction} from 'firebase-admin/firestore';
import {requireData} from '../core/collections';
import type {Context} from '../core/context';

/** Also throws `notFound` once the owner's deletion has started, so that no new data refers to it. */
export async function requireProvider(
  context: Context,
  transaction: Transaction,
  providerId: string,
): Promise<ProviderProfile> {
  const {providers, users} = context.collections;
  const provider = requireData(await transaction.get(providers.doc(providerId)));
  if (!(await transaction.get(users.doc(provider.userId))).exists) {
    throw new AppError('notFound', `The account of provider ${providerId} is being deleted`);
  }
  return provider;
}
