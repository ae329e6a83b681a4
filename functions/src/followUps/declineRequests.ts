import {
  OPEN_FOLLOW_UP_STATES,
  isRequestExpired,
  removeProposal,
  type FollowUp,
} from '@havali/domain';
import {FieldValue, type Transaction} from 'firebase-admin/firestore';
import type {Context} from '../core/context';
import {getFollowUpNotifications} from '../notifications/collection';
import {saveFollowUp} from './saveFollowUp';
import {truncateSeries} from './series';

async function withdrawProposal(
  context: Context,
  transaction: Transaction,
  {id}: FollowUp,
): Promise<void> {
  transaction.update(context.collections.followUps.doc(id), {
    proposedTime: FieldValue.delete(),
    updatedAt: context.clock.now(),
  });
  // This query needs no lock: whoever creates one of its results holds the follow-up's lock.
  const {docs} = await getFollowUpNotifications(context.firestore, id)
    .where('isAcknowledged', '==', false)
    .get();
  for (const snapshot of docs.filter(doc => doc.data().kind === 'followUpProposed')) {
    // The proposal's notification may have replaced an undelivered confirmation.
    if (snapshot.data().previous?.state === 'Pending') {
      transaction.update(snapshot.ref, {
        kind: 'followUpConfirmed',
        'followUp.proposedTime': FieldValue.delete(),
      });
    } else {
      transaction.delete(snapshot.ref);
    }
  }
}

/**
 * Declines the customer's Pending requests to the provider, withdraws the provider's proposals to
 * them, and ends their series. It reads, so call it before any write.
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
  await Promise.all(
    followUps
      .filter(({state, proposedTime}) => state === 'Confirmed' && proposedTime)
      .map(followUp => withdrawProposal(context, transaction, followUp)),
  );
  // An expired request stays "Not answered".
  const requests = followUps.filter(
    followUp => followUp.state === 'Pending' && !isRequestExpired(followUp, context.clock.now()),
  );
  await Promise.all(
    requests.map(previous =>
      saveFollowUp(context, transaction, {
        previous,
        source: {...removeProposal(previous), state: 'Declined'},
        actor: 'provider',
      }),
    ),
  );
}
