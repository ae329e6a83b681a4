import {MAX_ALARM_COUNT, type AgendaEntry} from '@havali/domain';
import type {Context} from '../core/context';
import {sweepDocuments} from '../core/sweepDocuments';
import {isReminderDue} from '../followUps/dispatchReminders';
import {getAgendaEntries} from './collection';

function dispatchAgendaReminder(context: Context, id: string): Promise<void> {
  const reference = getAgendaEntries(context).doc(id);
  return context.firestore.runTransaction(async transaction => {
    const entry = (await transaction.get(reference)).data();
    if (!entry || !isReminderDue(context, entry)) {
      return;
    }
    const {userId, title, scheduledAt} = entry;
    transaction.update(reference, {reminderDueAt: null});
    if (scheduledAt > context.clock.now()) {
      context.pushSender.send(transaction, userId, {
        kind: 'agendaReminder',
        agendaEntry: {id, title, scheduledAt},
      });
    }
  });
}

/** Dispatches the user's due reminders, and returns the upcoming entries as they are afterwards. */
export async function checkAgendaEntries(context: Context, userId: string): Promise<AgendaEntry[]> {
  const {docs} = await getAgendaEntries(context)
    .where('userId', '==', userId)
    .where('scheduledAt', '>', context.clock.now())
    .orderBy('scheduledAt')
    .limit(MAX_ALARM_COUNT)
    .get();
  return Promise.all(
    docs.map(async snapshot => {
      const entry = snapshot.data();
      if (!isReminderDue(context, entry)) {
        return entry;
      }
      await dispatchAgendaReminder(context, entry.id);
      return {...entry, reminderDueAt: null};
    }),
  );
}

export function dispatchAgendaReminders(context: Context): Promise<number> {
  const dueEntries = getAgendaEntries(context)
    .where('reminderDueAt', '<=', context.clock.now())
    .orderBy('reminderDueAt');
  return sweepDocuments(dueEntries, ({id}) => dispatchAgendaReminder(context, id));
}
