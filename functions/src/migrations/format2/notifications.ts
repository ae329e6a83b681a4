import {
  createFollowUpSnapshot,
  findReminderTime,
  getOtherRole,
  isReminderKind,
  type FollowUp,
  type FollowUpActor,
  type FollowUpNotificationKind,
  type FollowUpState,
} from '@havali/domain';
import type {Context} from '../../core/context';
import {
  ACKNOWLEDGED_FIELDS,
  getFollowUpNotifications,
  type FollowUpNotificationDocument,
} from '../../notifications/collection';
import type {MigrationStep} from '../migrationStep';

type Format1Notification = Omit<FollowUpNotificationDocument, 'actor' | 'followUp' | 'previous'> & {
  followUp: Pick<FollowUp, 'id' | 'title' | 'scheduledAt' | 'revision'>;
};

/** Format 1 abandons an SMS after this many attempts. */
const FORMAT_1_MAX_ATTEMPT_COUNT = 15;

const STATES_BY_KIND: Partial<Record<FollowUpNotificationKind, FollowUpState>> = {
  followUpRequested: 'Pending',
  followUpNudge: 'Pending',
  followUpConfirmed: 'Confirmed',
  followUpReminder: 'Confirmed',
  followUpDeclined: 'Declined',
  followUpCancelled: 'Cancelled',
};

async function listNotifications(
  {firestore}: Context,
  followUpId: string,
  kind: FollowUpNotificationKind,
): Promise<FollowUpNotificationDocument[]> {
  // The only index on followUp.id includes isAcknowledged.
  const {docs} = await getFollowUpNotifications(firestore, followUpId)
    .where('isAcknowledged', 'in', [false, true])
    .get();
  return docs.map(snapshot => snapshot.data()).filter(notification => notification.kind === kind);
}

async function inferActor(
  context: Context,
  {kind, followUp, recipientRole}: Format1Notification,
): Promise<FollowUpActor> {
  // Only a suspension or a deletion notifies both parties of a cancellation.
  const isSystemCancellation =
    kind === 'followUpCancelled' &&
    (await listNotifications(context, followUp.id, kind)).length > 1;
  return isReminderKind(kind) || isSystemCancellation ? 'system' : getOtherRole(recipientRole);
}

/** Format 1 leaves a notification unacknowledged after its SMS, and after a change supersedes it. */
function isUndelivered(notification: Format1Notification, storedFollowUp?: FollowUp): boolean {
  const {kind, followUp, isAcknowledged, smsDueAt, smsAttemptCount} = notification;
  if (isAcknowledged || (smsDueAt === null && smsAttemptCount < FORMAT_1_MAX_ATTEMPT_COUNT)) {
    return false;
  }
  if (kind === 'followUpCancelled' || kind === 'followUpDeclined') {
    return true;
  }
  return (
    storedFollowUp?.revision === followUp.revision &&
    storedFollowUp.isUpcoming &&
    (kind === 'followUpEdited' || storedFollowUp.state === STATES_BY_KIND[kind])
  );
}

const NOTIFICATION_STEP: MigrationStep = {
  name: 'format2/notifications',
  collectionName: 'notifications',
  migrateDocument: (context, reference) =>
    context.firestore.runTransaction(async transaction => {
      const document = (await transaction.get(reference)).data();
      if (!document?.followUp || document.actor) {
        return;
      }
      const notification = document as Format1Notification;
      const {kind} = notification;
      const storedFollowUp = (
        await transaction.get(context.collections.followUps.doc(notification.followUp.id))
      ).data();
      const followUp = createFollowUpSnapshot({
        ...notification.followUp,
        state: STATES_BY_KIND[kind] ?? storedFollowUp?.state ?? 'Cancelled',
      });
      transaction.update(reference, {
        followUp,
        // Format 1 does not record the values before an edit.
        previous: kind === 'followUpRequested' || isReminderKind(kind) ? null : followUp,
        actor: await inferActor(context, notification),
        smsAttemptCount: 0,
        ...(isUndelivered(notification, storedFollowUp)
          ? {smsDueAt: notification.smsDueAt ?? context.clock.now()}
          : ACKNOWLEDGED_FIELDS),
      });
    }),
};

/** Format 1 sets no reminder on a follow-up that was saved or confirmed after its reminder time. */
const LATE_REMINDER_STEP: MigrationStep = {
  name: 'format2/lateReminders',
  collectionName: 'followUps',
  migrateDocument: (context, reference) =>
    context.firestore.runTransaction(async transaction => {
      const followUp = (await transaction.get(reference)).data() as FollowUp | undefined;
      if (followUp?.state !== 'Confirmed' || followUp.reminderDueAt !== null) {
        return;
      }
      const reminders = await listNotifications(context, followUp.id, 'followUpReminder');
      if (!reminders.some(reminder => reminder.followUp.scheduledAt === followUp.scheduledAt)) {
        transaction.update(reference, {
          reminderDueAt: findReminderTime(followUp, context.clock.now()),
        });
      }
    }),
};

const ALARM_REPORT_STEP: MigrationStep = {
  name: 'format2/alarmReports',
  collectionName: 'alarmReports',
  async migrateDocument(_context, reference) {
    await reference.delete();
  },
};

export const NOTIFICATION_STEPS = [NOTIFICATION_STEP, LATE_REMINDER_STEP, ALARM_REPORT_STEP];
