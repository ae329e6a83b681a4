import {
  getPartyUserId,
  listReminderNotifications,
  type AgendaItem,
  type FollowUp,
} from '@havali/domain';
import type {Transaction} from 'firebase-admin/firestore';
import type {Context} from '../core/context';
import {runFollowUpTransaction, sweepFollowUps} from './sweepFollowUps';

export function isReminderDue(context: Context, {reminderDueAt}: AgendaItem): boolean {
  return reminderDueAt !== null && reminderDueAt <= context.clock.now();
}

function dispatchReminder(context: Context, transaction: Transaction, followUp: FollowUp): void {
  if (!isReminderDue(context, followUp)) {
    return;
  }
  transaction.update(context.collections.followUps.doc(followUp.id), {reminderDueAt: null});
  // After an outage longer than leadMinutes, the reminder would announce a time that has passed.
  if (followUp.scheduledAt <= context.clock.now()) {
    return;
  }
  for (const content of listReminderNotifications(followUp)) {
    context.pushSender.send(transaction, getPartyUserId(followUp, content.recipientRole), content);
  }
}

/** Returns `followUp` with the `reminderDueAt` that remains. */
export async function dispatchReminderIfDue(
  context: Context,
  followUp: FollowUp,
): Promise<FollowUp> {
  if (!isReminderDue(context, followUp)) {
    return followUp;
  }
  await runFollowUpTransaction(context, followUp.id, (transaction, storedFollowUp) =>
    dispatchReminder(context, transaction, storedFollowUp),
  );
  return {...followUp, reminderDueAt: null};
}

/** Sends each due reminder and nudge once: the notifications commit with clearing `reminderDueAt`. */
export function dispatchReminders(context: Context): Promise<number> {
  const dueFollowUps = context.collections.followUps
    .where('reminderDueAt', '<=', context.clock.now())
    .orderBy('reminderDueAt');
  return sweepFollowUps(context, dueFollowUps, (transaction, followUp) =>
    dispatchReminder(context, transaction, followUp),
  );
}
