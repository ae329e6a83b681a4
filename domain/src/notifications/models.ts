import type {AgendaEntry} from '../agenda/models';
import type {FollowUp, FollowUpActor, FollowUpRole} from '../followUps/models';
import type {EpochMs} from '../time/durations';

export type FollowUpNotificationKind =
  | 'followUpRequested'
  | 'followUpConfirmed'
  | 'followUpDeclined'
  | 'followUpEdited'
  | 'followUpMoved'
  | 'followUpCancelled'
  | 'followUpSeriesEnded'
  | 'followUpProposed'
  | 'followUpProposalAccepted'
  | 'followUpDone'
  | 'followUpReminder'
  | 'followUpNudge';

export type AccountNotificationKind =
  | 'supportReplied'
  | 'reviewReceived'
  | 'reviewEdited'
  | 'identityApproved'
  | 'identityRejected'
  | 'licenseApproved'
  | 'licenseRejected'
  | 'profileChangeApproved'
  | 'profileChangeRejected'
  | 'providerSuspended'
  | 'providerReinstated';

export type NotificationKind =
  FollowUpNotificationKind | AccountNotificationKind | 'agendaReminder';

export type FollowUpSnapshot = Pick<
  FollowUp,
  'id' | 'title' | 'scheduledAt' | 'state' | 'proposedTime'
> & {isSeriesEnd?: true};

export interface FollowUpNotificationContent {
  kind: FollowUpNotificationKind;
  recipientRole: FollowUpRole;
  actor: FollowUpActor;
  followUp: FollowUpSnapshot;
  /** What the recipient last learned; null for a request, a reminder and a nudge. */
  previous: FollowUpSnapshot | null;
  /** The times in the notifications that this one replaced, which the recipient may have seen. */
  supersededTimes?: EpochMs[];
}

export interface AgendaNotificationContent {
  kind: 'agendaReminder';
  agendaEntry: Pick<AgendaEntry, 'id' | 'title' | 'scheduledAt'>;
}

/** Holds data instead of text, so that the recipient's phone renders it in its own language. */
export type NotificationContent =
  {kind: AccountNotificationKind} | FollowUpNotificationContent | AgendaNotificationContent;

/** A document of the `notifications` collection, without the fields that only the server uses. */
export type StoredNotification = NotificationContent & {
  id: string;
  recipientId: string;
  /** True once a phone has shown it, its SMS is sent, or it is obsolete. No phone shows it then. */
  isAcknowledged: boolean;
  createdAt: EpochMs;
};
