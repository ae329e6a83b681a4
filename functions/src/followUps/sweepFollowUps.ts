import type {FollowUp} from '@havali/domain';
import type {Query, Transaction} from 'firebase-admin/firestore';
import type {Context} from '../core/context';
import {sweepDocuments} from '../core/sweepDocuments';

/**
 * Runs `updateFollowUp` on each result of `query` in its own transaction, and returns the number of
 * failures. The document is read again there and may have changed, so `updateFollowUp` must recheck
 * its condition.
 */
export function sweepFollowUps(
  context: Context,
  query: Query<FollowUp>,
  updateFollowUp: (context: Context, transaction: Transaction, followUp: FollowUp) => void,
): Promise<number> {
  return sweepDocuments(query, ({ref}) =>
    context.firestore.runTransaction(async transaction => {
      const followUp = (await transaction.get(ref)).data();
      if (followUp) {
        updateFollowUp(context, transaction, followUp);
      }
    }),
  );
}
