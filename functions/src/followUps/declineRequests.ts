import type {Transaction} from 'firebase-admin/firestore';
import type {Context} from '../core/context';
import {saveFollowUp} from './saveFollowUp';

/** Declines the customer's Pending requests to the provider. It reads, so call it before any write. */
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
      .where('state', '==', 'Pending'),
  );
  // A request whose time has passed stays "Not answered".
  const requests = docs
    .map(snapshot => snapshot.data())
    .filter(({scheduledAt}) => scheduledAt > context.clock.now());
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
