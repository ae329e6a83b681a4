import type {FollowUp, FollowUpRole} from '../followUps/models';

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

/** Holds data instead of text, so that the recipient's phone renders it in its own language. */
export type NotificationContent =
  | {kind: AccountNotificationKind}
  | {
      kind: FollowUpNotificationKind;
      recipientRole: FollowUpRole;
      followUp: Pick<FollowUp, 'id' | 'title' | 'scheduledAt' | 'leadMinutes' | 'revision'>;
    };
