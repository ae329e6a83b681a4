import type {FollowUp, FollowUpRole} from '../followUps/models';
import type {EpochMs} from '../time/durations';

export type FollowUpNotificationKind =
  | 'followUpRequested'
  | 'followUpConfirmed'
  | 'followUpDeclined'
  | 'followUpEdited'
  | 'followUpCancelled'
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

export interface FollowUpNotificationContent {
  kind: FollowUpNotificationKind;
  recipientRole: FollowUpRole;
  followUp: Pick<FollowUp, 'id' | 'title' | 'scheduledAt' | 'leadMinutes' | 'revision'>;
}

/** Holds data instead of text, so that the recipient's phone renders it in its own language. */
export type NotificationContent = {kind: AccountNotificationKind} | FollowUpNotificationContent;

/** A document of the `notifications` collection, without the fields that only the server uses. */
export type StoredNotification = NotificationContent & {
  id: string;
  recipientId: string;
  isAcknowledged: boolean;
  createdAt: EpochMs;
};
