import {
  FOLLOW_UP_ROLES,
  OPEN_FOLLOW_UP_STATES,
  listAllowedActions,
  type FollowUp,
} from '@havali/domain';
import type {DocumentReference} from 'firebase-admin/firestore';
import type {Context} from '../core/context';
import {sweepDocuments} from '../core/scheduledJob';
import {notifyParty} from './notifyParty';
import {saveFollowUp} from './saveFollowUp';

async function cancelWithNotice(
  context: Context,
  reference: DocumentReference<FollowUp>,
): Promise<void> {
  await context.firestore.runTransaction(async transaction => {
    const followUp = (await transaction.get(reference)).data();
    const now = context.clock.now();
    if (!followUp || !listAllowedActions(followUp, 'customer', now).includes('cancel')) {
      return;
    }
    saveFollowUp(context, transaction, {...followUp, state: 'Cancelled'});
    for (const role of FOLLOW_UP_ROLES) {
      notifyParty(context, transaction, followUp, role, 'followUpCancelled');
    }
  });
}

/**
 * Cancels every open follow-up of `party` and notifies both parties of each. It attempts all of
 * them and then rejects if any failed; a repeated call handles only the remainder.
 */
export async function cancelOpenFollowUps(
  context: Context,
  party: {providerId: string} | {customerId: string},
): Promise<void> {
  const openFollowUps = context.collections.followUps.where('state', 'in', OPEN_FOLLOW_UP_STATES);
  const query =
    'providerId' in party
      ? openFollowUps.where('providerId', '==', party.providerId)
      : openFollowUps.where('customerId', '==', party.customerId);

  const errors: unknown[] = [];
  await sweepDocuments(query, ({ref}) =>
    cancelWithNotice(context, ref).catch(error => errors.push(error)),
  );
  if (errors.length > 0) {
    throw new AggregateError(errors, `Failed to cancel ${errors.length} open follow-ups`);
  }
}
