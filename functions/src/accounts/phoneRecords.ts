// Every record that holds a sign-in number, or whose id derives from one, needs a function here.
import {OPEN_FOLLOW_UP_STATES, type User} from '@havali/domain';
import type {DocumentData, DocumentReference, Transaction} from 'firebase-admin/firestore';
import type {Context} from '../core/context';
import {listCounterCopies} from '../core/rateLimit';
import {getBlockReference, getBlocks} from '../moderation/blocks';
import {getProviderHistoryReference, mergeProviderHistories} from '../moderation/providerHistory';
import {getAuthorshipReference} from '../reviews/authorships';

interface DocumentWrite {
  reference: DocumentReference;
  /** Undefined deletes the document. */
  data: DocumentData | undefined;
}

/**
 * A record that a deleted account left under `phone` takes the old number. Overwriting it would let
 * two numbers write any number of reviews.
 */
async function listAuthorshipWrites(
  context: Context,
  transaction: Transaction,
  user: User,
  phone: string,
): Promise<DocumentWrite[]> {
  const reviews = await transaction.get(
    context.collections.reviews.where('authorId', '==', user.id),
  );
  const writes = await Promise.all(
    reviews.docs.map(async review => {
      const {providerId} = review.data();
      const target = await transaction.get(
        getAuthorshipReference(context, providerId, {...user, phone}),
      );
      return [
        {reference: target.ref, data: {providerId, reviewId: review.id}},
        {reference: getAuthorshipReference(context, providerId, user), data: target.data()},
      ];
    }),
  );
  return writes.flat();
}

async function listBlockWrites(
  context: Context,
  transaction: Transaction,
  user: User,
  phone: string,
): Promise<DocumentWrite[]> {
  const blocks = await transaction.get(getBlocks(context).where('customerId', '==', user.id));
  const writes = await Promise.all(
    blocks.docs.map(async block => {
      const owner = await context.collections.users.doc(block.data().providerUserId).get();
      const providerId = owner.data()?.providerId;
      // The provider's account is being deleted, and the block with it.
      if (!providerId) {
        return [];
      }
      const reference = getBlockReference(context, providerId, {...user, phone});
      return [
        {reference, data: {...block.data(), id: reference.id}},
        {reference: block.ref, data: undefined},
      ];
    }),
  );
  return writes.flat();
}

async function listHistoryWrites(
  context: Context,
  transaction: Transaction,
  user: User,
  phone: string,
): Promise<DocumentWrite[]> {
  const [source, target] = await transaction.getAll(
    getProviderHistoryReference(context, user.phone),
    getProviderHistoryReference(context, phone),
  );
  const history = source.data();
  if (!history) {
    return [];
  }
  return [
    {reference: target.ref, data: mergeProviderHistories(history, target.data())},
    {reference: source.ref, data: undefined},
  ];
}

/** The provider of a closed follow-up does not learn the new number. */
async function listFollowUpWrites(
  context: Context,
  transaction: Transaction,
  user: User,
  phone: string,
): Promise<DocumentWrite[]> {
  const followUps = await transaction.get(
    context.collections.followUps
      .where('customerId', '==', user.id)
      .where('state', 'in', OPEN_FOLLOW_UP_STATES),
  );
  return followUps.docs.map(followUp => ({
    reference: followUp.ref,
    data: {...followUp.data(), customerPhone: phone, updatedAt: context.clock.now()},
  }));
}

/** Returns the writes that make the records of `user` follow it to `phone`. */
export async function listPhoneRecordWrites(
  context: Context,
  transaction: Transaction,
  user: User,
  phone: string,
): Promise<DocumentWrite[]> {
  return [
    ...(await listAuthorshipWrites(context, transaction, user, phone)),
    ...(await listBlockWrites(context, transaction, user, phone)),
    ...(await listHistoryWrites(context, transaction, user, phone)),
    ...(await listFollowUpWrites(context, transaction, user, phone)),
    ...(await listCounterCopies(context, transaction, user.phone, phone)),
  ];
}
