import {
  FOLLOW_UP_ROLES,
  OPEN_FOLLOW_UP_STATES,
  listAllowedActions,
  type FollowUp,
} from '@havali/domain';
import type {Transaction} from 'firebase-admin/firestore';
import type {Context} from '../core/context';
import {notifyParty} from './notifyParty';
import {saveFollowUp} from './saveFollowUp';
import {sweepFollowUps} from './sweepFollowUps';

function cancelWithNotification(
  context: Context,
  transaction: Transaction,
  followUp: FollowUp,
): void {
  if (!listAllowedActions(followUp, 'customer', context.clock.now()).includes('cancel')) {
    return;
  }
  saveFollowUp(context, transaction, {...followUp, state: 'Cancelled'});
  for (const role of FOLLOW_UP_ROLES) {
    notifyParty(context, transaction, followUp, role, 'followUpCancelled');
  }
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
  const failureCount = await sweepFollowUps(context, query, cancelWithNotification);
  if (failureCount > 0) {
    throw new Error(`Failed to cancel ${failureCount} open follow-ups`);
  }
}
