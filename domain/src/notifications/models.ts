import type {FollowUp, FollowUpRole} from '../followUps/models';
import type {EpochMs} from '../time/durations';

export type FollowUpNotificationKind =
  | 'followUpRequested'
  | 'followUpConfirmed'
  | 'followUpDeclined'
  | 'followUpEdited'
  | 'followUpMoved'
  | 'followUpCancelled'
  | 'followUpDone'
  | 'followUpReminder'
  | 'followUpNudge';

export type AccountNotificationKind =
  | 'supportReplied'
  | 'reviewReceived'
  | 'identityApproved'
  | 'identityRejected'
  | 'licenseApproved'
  | 'licenseRejected'
  | 'profileChangeApproved'
  | 'profileChangeRejected'
  | 'providerSuspended'
  | 'providerReinstated';

export type NotificationKind = FollowUpNotificationKind | AccountNotificationKind;

/** `system` is an admin's action or the reminder time. */
export type FollowUpActor = FollowUpRole | 'system';

export type FollowUpSnapshot = Pick<FollowUp, 'id' | 'title' | 'scheduledAt' | 'state'>;

export interface FollowUpNotificationContent {
  kind: FollowUpNotificationKind;
  recipientRole: FollowUpRole;
  actor: FollowUpActor;
  followUp: FollowUpSnapshot;
  /** What the recipient last learned; null for a request, a reminder and a nudge. */
  previous: FollowUpSnapshot | null;
}

/** Holds data instead of text, so that the recipient's phone renders it in its own language. */
export type NotificationContent = {kind: AccountNotificationKind} | FollowUpNotificationContent;

/** A document of the `notifications` collection, without the fields that only the server uses. */
export type StoredNotification = NotificationContent & {
  id: string;
  recipientId: string;
  /** True once a phone has shown it, its SMS is sent, or it is obsolete. No phone shows it then. */
  isAcknowledged: boolean;
  createdAt: EpochMs;
};
