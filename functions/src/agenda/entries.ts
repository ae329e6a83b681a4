import {
  AppError,
  HOUR_MS,
  findReminderTime,
  isSameSchedule,
  type AgendaEntry,
} from '@havali/domain';
import type {Transaction} from 'firebase-admin/firestore';
import {defineUserCallable} from '../core/callable';
import {requireUser} from '../core/caller';
import type {Context} from '../core/context';
import {consumeRateLimit, type RateLimit} from '../core/rateLimit';
import {assertValidSchedule} from '../followUps/guards';
import {getNotifications} from '../notifications/collection';
import {getAgendaEntries} from './collection';

export const AGENDA_CHANGE_LIMIT: RateLimit = {
  name: 'agendaChange',
  maxCount: 60,
  windowMs: HOUR_MS,
};

async function readOwnEntry(
  context: Context,
  transaction: Transaction,
  userId: string,
  id: string,
): Promise<AgendaEntry | undefined> {
  const entry = (await transaction.get(getAgendaEntries(context).doc(id))).data();
  if (entry && entry.userId !== userId) {
    throw new AppError('forbidden', `Agenda entry ${id} belongs to another user`);
  }
  return entry;
}

async function withdrawReminders(
  {firestore}: Context,
  transaction: Transaction,
  id: string,
): Promise<void> {
  // This query needs no lock: whoever creates one of its results holds the entry's lock.
  const {docs} = await getNotifications(firestore).where('agendaEntry.id', '==', id).get();
  docs.forEach(({ref}) => transaction.delete(ref));
}

/** Creates or replaces the entry. Only a new time or lead sets another reminder. */
export const saveAgendaEntry = defineUserCallable(
  'saveAgendaEntry',
  async (context, user, values) => {
    await consumeRateLimit(context, AGENDA_CHANGE_LIMIT, user.phone);
    await context.firestore.runTransaction(async transaction => {
      const {providerId} = await requireUser(context, user.id, transaction);
      if (providerId === null) {
        throw new AppError('forbidden', 'The caller has no provider profile');
      }
      const now = context.clock.now();
      const previous = await readOwnEntry(context, transaction, user.id, values.id);
      const hasNewTime = values.scheduledAt !== previous?.scheduledAt;
      if (hasNewTime) {
        assertValidSchedule(values.scheduledAt, now);
      }
      const reminderDueAt =
        previous && isSameSchedule(values, previous)
          ? previous.reminderDueAt
          : findReminderTime(values, now);
      if (previous && (hasNewTime || reminderDueAt !== null)) {
        await withdrawReminders(context, transaction, values.id);
      }
      transaction.set(getAgendaEntries(context).doc(values.id), {
        ...values,
        userId: user.id,
        reminderDueAt,
      });
    });
  },
);

export const deleteAgendaEntry = defineUserCallable('deleteAgendaEntry', (context, user, {id}) =>
  context.firestore.runTransaction(async transaction => {
    if (await readOwnEntry(context, transaction, user.id, id)) {
      await withdrawReminders(context, transaction, id);
      transaction.delete(getAgendaEntries(context).doc(id));
    }
  }),
);
