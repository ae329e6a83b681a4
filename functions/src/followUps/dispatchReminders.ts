import {getPartyUserId, listReminderNotifications, type FollowUp} from '@havali/domain';
import type {Transaction} from 'firebase-admin/firestore';
import type {Context} from '../core/context';
import {sweepFollowUps} from './sweepFollowUps';

function dispatchReminder(context: Context, transaction: Transaction, followUp: FollowUp): void {
  const now = context.clock.now();
  if (followUp.reminderDueAt === null || followUp.reminderDueAt > now) {
    return;
  }
  transaction.update(context.collections.followUps.doc(followUp.id), {reminderDueAt: null});
  // After an outage longer than leadMinutes, the reminder would announce a time that has passed.
  if (followUp.scheduledAt <= now) {
    return;
  }
  for (const content of listReminderNotifications(followUp)) {
    context.pushSender.send(transaction, getPartyUserId(followUp, content.recipientRole), content);
  }
}

/** Sends each due reminder and nudge once: the notifications commit with clearing `reminderDueAt`. */
export async function dispatchReminders(context: Context): Promise<void> {
  const dueFollowUps = context.collections.followUps
    .where('reminderDueAt', '<=', context.clock.now())
    .orderBy('reminderDueAt');
  await sweepFollowUps(context, dueFollowUps, dispatchReminder);
}
