import {FOLLOW_UP_ROLES, type FollowUp, type FollowUpRole} from '../followUps/models';
import type {EpochMs} from '../time/durations';
import type {
  FollowUpNotificationContent,
  FollowUpNotificationKind,
  FollowUpSnapshot,
  NotificationContent,
  NotificationKind,
} from './models';

/** Returns whether the reminder time causes notifications of `kind`, rather than a change. */
export function isReminderKind(kind: NotificationKind): boolean {
  return kind === 'followUpReminder' || kind === 'followUpNudge' || kind === 'agendaReminder';
}

export function isAccountNotification(content: NotificationContent): boolean {
  return !('followUp' in content || 'agendaEntry' in content);
}

export function createFollowUpSnapshot({
  id,
  title,
  scheduledAt,
  state,
  proposedTime,
  closure,
}: FollowUpSnapshot & Pick<FollowUp, 'closure'>): FollowUpSnapshot {
  return {
    id,
    title,
    scheduledAt,
    state,
    ...(proposedTime && {proposedTime}),
    ...(closure?.isSeriesEnd && {isSeriesEnd: true}),
  };
}

/** Returns a notification that reports no change and that neither party caused. */
export function createFollowUpNotification(
  kind: FollowUpNotificationKind,
  recipientRole: FollowUpRole,
  followUp: FollowUp,
): FollowUpNotificationContent {
  return {
    kind,
    recipientRole,
    actor: 'system',
    followUp: createFollowUpSnapshot(followUp),
    previous: null,
  };
}

/** Returns what is due at the reminder time. */
export function listReminderNotifications(followUp: FollowUp): FollowUpNotificationContent[] {
  switch (followUp.state) {
    case 'Confirmed':
      return FOLLOW_UP_ROLES.map(role =>
        createFollowUpNotification('followUpReminder', role, followUp),
      );
    case 'Pending':
      // A proposal is the provider's answer.
      return followUp.proposedTime
        ? []
        : [createFollowUpNotification('followUpNudge', 'provider', followUp)];
    default:
      return [];
  }
}

/** Once `scheduledAt` has passed, only a proposed time can still take place. */
function getExpectedTime({scheduledAt, proposedTime}: FollowUpSnapshot, now: EpochMs): EpochMs {
  return scheduledAt <= now && proposedTime && proposedTime > now ? proposedTime : scheduledAt;
}

/** Describes the change from `previous` to `followUp`. Returns null when the recipient need not know. */
export function createChangeNotification(
  change: Omit<FollowUpNotificationContent, 'kind'>,
  now: EpochMs,
): FollowUpNotificationContent | null {
  const {recipientRole, followUp, previous} = change;
  if (
    recipientRole === 'provider' &&
    followUp.state === 'Confirmed' &&
    followUp.scheduledAt === previous?.proposedTime
  ) {
    return {...change, kind: 'followUpProposalAccepted'};
  }
  const isExpiredRequest =
    recipientRole === 'provider' &&
    previous?.state === 'Pending' &&
    getExpectedTime(previous, now) <= now;
  if (previous === null || isExpiredRequest) {
    return followUp.state === 'Pending'
      ? {...change, kind: 'followUpRequested', previous: null}
      : null;
  }
  // The recipient recognizes a closed follow-up by the title and time that they know.
  const closure = {
    ...change,
    followUp: {...previous, scheduledAt: getExpectedTime(previous, now), state: followUp.state},
  };
  switch (followUp.state) {
    case 'Cancelled':
      return {...closure, kind: followUp.isSeriesEnd ? 'followUpSeriesEnded' : 'followUpCancelled'};
    case 'Declined':
      return {...closure, kind: 'followUpDeclined'};
    case 'Done':
      return previous.scheduledAt > now ? {...closure, kind: 'followUpDone'} : null;
    case 'Missed':
      return null;
    case 'Pending':
    case 'Confirmed':
      if (recipientRole === 'customer') {
        return {...change, kind: followUp.proposedTime ? 'followUpProposed' : 'followUpConfirmed'};
      }
      return {
        ...change,
        kind: followUp.scheduledAt === previous.scheduledAt ? 'followUpEdited' : 'followUpMoved',
      };
  }
}
