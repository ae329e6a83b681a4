import {OPEN_FOLLOW_UP_STATES} from '@havali/domain';
import type {QueryDocumentSnapshot, Transaction} from 'firebase-admin/firestore';
import pLimit from 'p-limit';
import {defineUserCallable} from '../core/callable';
import {requireUser} from '../core/caller';
import type {Context} from '../core/context';
import {getBlocks} from '../moderation/blocks';
import {updateAuthorReviews} from '../reviews/updateAuthorReviews';

/** Concurrent renames abort each other over their queries and the providers that both reviewed. */
const runSerially = pLimit(1);

/**
 * Writes `displayName` to the user and to its copies in reviews, open follow-ups and blocks. It reads
 * and then writes, so call it after the transaction's other reads.
 */
export async function saveDisplayName(
  context: Context,
  transaction: Transaction,
  userId: string,
  displayName: string,
): Promise<void> {
  const {followUps, users} = context.collections;
  const openFollowUps = await transaction.get(
    followUps.where('customerId', '==', userId).where('state', 'in', OPEN_FOLLOW_UP_STATES),
  );
  const blocks = await transaction.get(getBlocks(context).where('customerId', '==', userId));
  await updateAuthorReviews(context, transaction, userId, {authorName: displayName});
  const isOutdated = (copy: QueryDocumentSnapshot): boolean =>
    copy.get('customerName') !== displayName;
  for (const {ref} of openFollowUps.docs.filter(isOutdated)) {
    transaction.update(ref, {customerName: displayName, updatedAt: context.clock.now()});
  }
  for (const {ref} of blocks.docs.filter(isOutdated)) {
    transaction.update(ref, {customerName: displayName});
  }
  transaction.update(users.doc(userId), {displayName});
}

export const updateDisplayName = defineUserCallable(
  'updateDisplayName',
  (context, user, {displayName}) =>
    runSerially(() =>
      context.firestore.runTransaction(async transaction => {
        await requireUser(context, user.id, transaction);
        await saveDisplayName(context, transaction, user.id, displayName);
      }),
    ),
);
