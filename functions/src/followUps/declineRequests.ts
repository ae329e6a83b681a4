import {OPEN_FOLLOW_UP_STATES} from '@havali/domain';
import type {Transaction} from 'firebase-admin/firestore';
import type {Context} from '../core/context';
import {saveFollowUp} from './saveFollowUp';
import {truncateSeries} from './series';

/**
 * Declines the customer's Pending requests to the provider, and ends their series. It reads, so call
 * it before any write.
 */
export async function declineRequests(
  context: Context,
  transaction: Transaction,
  customerId: string,
  providerId: string,
): Promise<void> {
  const {docs} = await transaction.get(
    context.collections.followUps
      .where('customerId', '==', customerId)
      .where('providerId', '==', providerId)
      .where('state', 'in', OPEN_FOLLOW_UP_STATES),
  );
  const followUps = docs.map(snapshot => snapshot.data());
  followUps.forEach(followUp => truncateSeries(context, transaction, followUp));
  // A request whose time has passed stays "Not answered".
  const requests = followUps.filter(
    ({state, scheduledAt}) => state === 'Pending' && scheduledAt > context.clock.now(),
  );
  await Promise.all(
    requests.map(previous =>
      saveFollowUp(context, transaction, {
        previous,
        source: {...previous, state: 'Declined'},
        actor: 'provider',
      }),
    ),
  );
}
