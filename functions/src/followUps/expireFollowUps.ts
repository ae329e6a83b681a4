import {MISSED_DELAY_MS, getFollowUpDisplayState, type FollowUp} from '@havali/domain';
import type {Transaction} from 'firebase-admin/firestore';
import type {Context} from '../core/context';
import {saveFollowUp} from './saveFollowUp';
import {sweepFollowUps} from './sweepFollowUps';

function expireFollowUp(context: Context, transaction: Transaction, followUp: FollowUp): void {
  const isMissed = getFollowUpDisplayState(followUp, context.clock.now()) === 'Missed';
  saveFollowUp(context, transaction, {...followUp, state: isMissed ? 'Missed' : followUp.state});
}

/** Stores Missed on overdue Confirmed items, and moves unanswered Pending items to the Past tab. */
export async function expireFollowUps(context: Context): Promise<void> {
  const now = context.clock.now();
  const followUps = context.collections.followUps.orderBy('scheduledAt');
  const missedFollowUps = followUps
    .where('state', '==', 'Confirmed')
    .where('scheduledAt', '<=', now - MISSED_DELAY_MS);
  const unansweredFollowUps = followUps
    .where('state', '==', 'Pending')
    .where('isUpcoming', '==', true)
    .where('scheduledAt', '<=', now);
  await sweepFollowUps(context, missedFollowUps, expireFollowUp);
  await sweepFollowUps(context, unansweredFollowUps, expireFollowUp);
}
