import {
  MISSED_DELAY_MS,
  deriveFollowUpFields,
  getFollowUpDisplayState,
  type FollowUp,
} from '@havali/domain';
import type {Transaction} from 'firebase-admin/firestore';
import type {Context} from '../core/context';
import {writeAddress} from './addresses';
import {createNextVisit} from './series';
import {sweepFollowUps} from './sweepFollowUps';

async function expireFollowUp(
  context: Context,
  transaction: Transaction,
  followUp: FollowUp,
): Promise<void> {
  const now = context.clock.now();
  const state = getFollowUpDisplayState(followUp, now) === 'Missed' ? 'Missed' : followUp.state;
  // A visit that was moved earlier can be missed before its regular time.
  if (state === 'Missed') {
    await createNextVisit(context, transaction, followUp);
  }
  const expiredFollowUp = deriveFollowUpFields({...followUp, state, updatedAt: now}, now, followUp);
  transaction.set(context.collections.followUps.doc(followUp.id), expiredFollowUp);
  writeAddress(context, transaction, expiredFollowUp);
}

/** Stores Missed on overdue Confirmed items, and moves unanswered Pending items to the Past tab. */
export async function expireFollowUps(context: Context): Promise<number> {
  const now = context.clock.now();
  const followUps = context.collections.followUps.orderBy('scheduledAt');
  const missedFollowUps = followUps
    .where('state', '==', 'Confirmed')
    .where('scheduledAt', '<=', now - MISSED_DELAY_MS);
  const unansweredFollowUps = followUps
    .where('state', '==', 'Pending')
    .where('isUpcoming', '==', true)
    .where('scheduledAt', '<=', now);
  let failureCount = 0;
  for (const query of [missedFollowUps, unansweredFollowUps]) {
    failureCount += await sweepFollowUps(context, query, (transaction, followUp) =>
      expireFollowUp(context, transaction, followUp),
    );
  }
  return failureCount;
}
