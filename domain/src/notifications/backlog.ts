import {MISSED_DELAY_MS} from '../followUps/schedule';
import {DAY_MS, type EpochMs} from '../time/durations';
import {isAccountNotification, isReminderKind} from './content';
import type {NotificationKind, StoredNotification} from './models';

export const NOTIFICATION_TTL_MS = 30 * DAY_MS;

/** Account kinds that report opposite outcomes for one subject. */
const OPPOSITE_KINDS: NotificationKind[][] = [
  ['identityApproved', 'identityRejected'],
  ['profileChangeApproved', 'profileChangeRejected'],
  ['providerSuspended', 'providerReinstated'],
];

/** Returns the kinds of which a newer notification supersedes an account notification of `kind`. */
export function listSupersedingKinds(kind: NotificationKind): NotificationKind[] {
  return OPPOSITE_KINDS.find(kinds => kinds.includes(kind)) ?? [kind];
}

/** Returns the time from which `notification` is no longer worth delivering. */
export function getObsoleteTime(notification: StoredNotification): EpochMs {
  if ('agendaEntry' in notification) {
    return notification.agendaEntry.scheduledAt;
  }
  if (!('followUp' in notification)) {
    return notification.createdAt + NOTIFICATION_TTL_MS;
  }
  const {kind, followUp, previous} = notification;
  if (kind === 'followUpProposed' && followUp.proposedTime) {
    return followUp.proposedTime;
  }
  if (isReminderKind(kind) || kind === 'followUpRequested') {
    return followUp.scheduledAt;
  }
  return Math.max(followUp.scheduledAt, (previous ?? followUp).scheduledAt) + MISSED_DELAY_MS;
}

/**
 * Removes the superseded account notifications from `backlog`, which is oldest first. The server
 * replaces follow-up notifications itself.
 */
export function listCurrentNotifications(backlog: StoredNotification[]): StoredNotification[] {
  return backlog.filter(
    (notification, index) =>
      !isAccountNotification(notification) ||
      !backlog
        .slice(index + 1)
        .some(({kind}) => listSupersedingKinds(notification.kind).includes(kind)),
  );
}
