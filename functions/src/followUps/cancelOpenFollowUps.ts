import {OPEN_FOLLOW_UP_STATES, listAllowedActions, type FollowUpActor} from '@havali/domain';
import type {Context} from '../core/context';
import {saveFollowUp} from './saveFollowUp';
import {sweepFollowUps} from './sweepFollowUps';

/**
 * Cancels every open follow-up of `party` on behalf of `actor`. It attempts all of
 * them and then rejects if any failed; a repeated call handles only the remainder.
 */
export async function cancelOpenFollowUps(
  context: Context,
  party: {providerId: string} | {customerId: string},
  actor: FollowUpActor = 'providerId' in party ? 'provider' : 'customer',
): Promise<void> {
  const openFollowUps = context.collections.followUps.where('state', 'in', OPEN_FOLLOW_UP_STATES);
  const query =
    'providerId' in party
      ? openFollowUps.where('providerId', '==', party.providerId)
      : openFollowUps.where('customerId', '==', party.customerId);
  const failureCount = await sweepFollowUps(context, query, async (transaction, previous) => {
    if (listAllowedActions(previous, 'customer', context.clock.now()).includes('cancel')) {
      await saveFollowUp(context, transaction, {
        previous,
        source: {
          ...previous,
          state: 'Cancelled',
          closure: {actor, reason: null, isSeriesEnd: previous.series !== undefined},
        },
        actor,
      });
    }
  });
  if (failureCount > 0) {
    throw new Error(`Failed to cancel ${failureCount} open follow-ups`);
  }
}
