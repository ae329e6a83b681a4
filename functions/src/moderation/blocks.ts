import {AppError, type Block, type User} from '@havali/domain';
import type {CollectionReference, DocumentReference, Transaction} from 'firebase-admin/firestore';
import {defineUserCallable} from '../core/callable';
import {requireUser} from '../core/caller';
import {getCollection, requireData} from '../core/collections';
import {computeKeyedHash, type Context} from '../core/context';
import {declineRequests} from '../followUps/declineRequests';

export function getBlocks(context: Context): CollectionReference<Block> {
  return getCollection(context.firestore, 'blocks');
}

/** The id derives from `phone`, so that deleting the account and registering again keeps the block. */
export function getBlockReference(
  context: Context,
  providerId: string,
  {phone}: User,
): DocumentReference<Block> {
  return getBlocks(context).doc(computeKeyedHash(context, 'block', providerId, phone));
}

export async function isCustomerBlocked(
  context: Context,
  transaction: Transaction,
  providerId: string,
  customer: User,
): Promise<boolean> {
  return (await transaction.get(getBlockReference(context, providerId, customer))).exists;
}

/** Blocks the follow-up's customer and declines their requests. Confirmed follow-ups stay. */
export const blockCustomer = defineUserCallable('blockCustomer', (context, user, {followUpId}) =>
  context.firestore.runTransaction(async transaction => {
    const {followUps, users} = context.collections;
    await requireUser(context, user.id, transaction);
    const followUp = requireData(await transaction.get(followUps.doc(followUpId)));
    if (followUp.providerUserId !== user.id) {
      throw new AppError('forbidden', `The caller is not the provider of follow-up ${followUpId}`);
    }
    const customer = requireData(await transaction.get(users.doc(followUp.customerId)));
    const reference = getBlockReference(context, followUp.providerId, customer);
    await declineRequests(context, transaction, customer.id, followUp.providerId);
    transaction.set(reference, {
      id: reference.id,
      providerUserId: user.id,
      customerId: customer.id,
      customerName: followUp.customerName,
      createdAt: context.clock.now(),
    });
  }),
);

/** Succeeds when the block does not exist, so that a retry is harmless. */
export const unblockCustomer = defineUserCallable(
  'unblockCustomer',
  async (context, user, {blockId}) => {
    const reference = getBlocks(context).doc(blockId);
    const block = (await reference.get()).data();
    if (!block) {
      return;
    }
    if (block.providerUserId !== user.id) {
      throw new AppError('forbidden', `Block ${blockId} belongs to another provider`);
    }
    await reference.delete();
  },
);
