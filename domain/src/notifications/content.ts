import {FOLLOW_UP_ROLES, type FollowUp, type FollowUpRole} from '../followUps/models';
import type {FollowUpNotificationContent, FollowUpNotificationKind} from './models';

export function createFollowUpNotification(
  kind: FollowUpNotificationKind,
  recipientRole: FollowUpRole,
  {id, title, scheduledAt, leadMinutes, revision}: FollowUp,
): FollowUpNotificationContent {
  return {kind, recipientRole, followUp: {id, title, scheduledAt, leadMinutes, revision}};
}

/** Returns what is due at the reminder time, for both the server's dispatch and the local alarms. */
export function listReminderNotifications(followUp: FollowUp): FollowUpNotificationContent[] {
  switch (followUp.state) {
    case 'Confirmed':
      return FOLLOW_UP_ROLES.map(role =>
        createFollowUpNotification('followUpReminder', role, followUp),
      );
    case 'Pending':
      return [createFollowUpNotification('followUpNudge', 'provider', followUp)];
    default:
      return [];
  }
}
