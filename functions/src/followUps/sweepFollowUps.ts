import type {FollowUp} from '@havali/domain';
import type {Query, Transaction} from 'firebase-admin/firestore';
import type {Context} from '../core/context';
import {sweepDocuments} from '../core/sweepDocuments';

/** The follow-up may have changed since it was selected, so an update must recheck its condition. */
type FollowUpUpdate = (transaction: Transaction, followUp: FollowUp) => Promise<void> | void;

/** Does nothing when the follow-up has been deleted. */
export function runFollowUpTransaction(
  context: Context,
  id: string,
  updateFollowUp: FollowUpUpdate,
): Promise<void> {
  return context.firestore.runTransaction(async transaction => {
    const followUp = (await transaction.get(context.collections.followUps.doc(id))).data();
    if (followUp) {
      await updateFollowUp(transaction, followUp);
    }
  });
}

/** Updates each result of `query` in its own transaction, and returns the number of failures. */
export function sweepFollowUps(
  context: Context,
  query: Query<FollowUp>,
  updateFollowUp: FollowUpUpdate,
): Promise<number> {
  return sweepDocuments(query, ({id}) => runFollowUpTransaction(context, id, updateFollowUp));
}
