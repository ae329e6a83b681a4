import {
  MISSED_DELAY_MS,
  getFollowUpDisplayState,
  isAlarmKind,
  type FollowUpDisplayState,
  type FollowUpNotificationContent,
  type FollowUpNotificationKind,
  type User,
} from '@havali/domain';
import type {Context} from '../core/context';
import {hasReportedAlarm} from './alarmReports';

type OpenKind = Exclude<FollowUpNotificationKind, 'followUpCancelled' | 'followUpDeclined'>;

/** The states in which a notification about an open follow-up is still true. */
const VALID_STATES_BY_KIND: Record<OpenKind, FollowUpDisplayState[]> = {
  followUpRequested: ['Pending'],
  followUpNudge: ['Pending'],
  followUpEdited: ['Pending', 'Confirmed', 'TimeChanged', 'AwaitingDone'],
  followUpConfirmed: ['Confirmed', 'AwaitingDone'],
  followUpReminder: ['Confirmed', 'TimeChanged'],
};

async function isNotificationCurrent(
  context: Context,
  {kind, followUp}: FollowUpNotificationContent,
): Promise<boolean> {
  const now = context.clock.now();
  // These states are final, and account deletion may already have removed the document.
  if (kind === 'followUpCancelled' || kind === 'followUpDeclined') {
    return now < followUp.scheduledAt + MISSED_DELAY_MS;
  }
  const storedFollowUp = (await context.collections.followUps.doc(followUp.id).get()).data();
  return (
    storedFollowUp?.revision === followUp.revision &&
    VALID_STATES_BY_KIND[kind].includes(getFollowUpDisplayState(storedFollowUp, now))
  );
}

/** Returns false when the SMS is silenced, superseded, or covered by a local alarm. */
export async function isSmsRequired(
  context: Context,
  recipient: User,
  content: FollowUpNotificationContent,
): Promise<boolean> {
  if (!recipient.areNotificationsEnabled) {
    return false;
  }
  if (
    isAlarmKind(content.kind) &&
    (await hasReportedAlarm(context, recipient.id, content.followUp))
  ) {
    return false;
  }
  return isNotificationCurrent(context, content);
}
