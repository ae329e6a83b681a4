import {
  FOLLOW_UP_ROLES,
  MAX_ACKNOWLEDGED_ID_COUNT,
  MAX_ALARM_COUNT,
  USER_ID_FIELD_BY_ROLE,
  findFollowUpRole,
  type FollowUp,
} from '@havali/domain';
import {checkAgendaEntries} from '../agenda/reminders';
import {defineUserCallable} from '../core/callable';
import type {Context} from '../core/context';
import {dispatchReminderIfDue} from '../followUps/dispatchReminders';
import {getNotifications} from './collection';

async function readUpcomingFollowUps(context: Context, userId: string): Promise<FollowUp[]> {
  const pages = await Promise.all(
    FOLLOW_UP_ROLES.map(role =>
      context.collections.followUps
        .where(USER_ID_FIELD_BY_ROLE[role], '==', userId)
        .where('isUpcoming', '==', true)
        .where('scheduledAt', '>', context.clock.now())
        .orderBy('scheduledAt')
        .limit(MAX_ALARM_COUNT)
        .get(),
    ),
  );
  return pages.flatMap(({docs}) => docs.map(snapshot => snapshot.data()));
}

async function readOwnFollowUps(
  context: Context,
  userId: string,
  ids: string[],
): Promise<FollowUp[]> {
  const snapshots = await Promise.all(ids.map(id => context.collections.followUps.doc(id).get()));
  return snapshots
    .flatMap(snapshot => snapshot.data() ?? [])
    .filter(followUp => findFollowUpRole(followUp, userId) !== null);
}

/** Dispatches the caller's due reminders first, because `dispatchReminders` can be a minute away. */
export const checkNotifications = defineUserCallable(
  'checkNotifications',
  async (context, user, {linkedFollowUpIds}) => {
    const serverTime = context.clock.now();
    const [storedFollowUps, linkedFollowUps, upcomingAgendaEntries] = await Promise.all([
      readUpcomingFollowUps(context, user.id),
      readOwnFollowUps(context, user.id, linkedFollowUpIds),
      user.providerId === null ? [] : checkAgendaEntries(context, user.id),
    ]);
    const upcomingFollowUps = await Promise.all(
      storedFollowUps.map(followUp => dispatchReminderIfDue(context, followUp)),
    );
    const {docs} = await getNotifications(context.firestore)
      .where('recipientId', '==', user.id)
      .where('isAcknowledged', '==', false)
      .orderBy('createdAt')
      .limit(MAX_ACKNOWLEDGED_ID_COUNT)
      .get();
    return {
      serverTime,
      areNotificationsEnabled: user.areNotificationsEnabled,
      notifications: docs.map(snapshot => snapshot.data()),
      upcomingFollowUps,
      upcomingAgendaEntries,
      linkedFollowUps,
    };
  },
);
