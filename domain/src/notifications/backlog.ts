import {MISSED_DELAY_MS} from '../followUps/schedule';
import type {EpochMs} from '../time/durations';
import {isAlarmKind} from './alarms';
import type {StoredNotification} from './models';

function getSubject(notification: StoredNotification): string {
  return 'followUp' in notification ? notification.followUp.id : notification.kind;
}

function isExpired(notification: StoredNotification, now: EpochMs): boolean {
  if (!('followUp' in notification)) {
    return false;
  }
  const {kind, followUp} = notification;
  const expiresWithFollowUp = isAlarmKind(kind) || kind === 'followUpRequested';
  return now >= followUp.scheduledAt + (expiresWithFollowUp ? 0 : MISSED_DELAY_MS);
}

/**
 * Reduces `backlog`, which is oldest first, to the notifications still worth showing: the latest
 * for each follow-up whose time has not passed, and the latest of each account kind.
 */
export function listCurrentNotifications(
  backlog: StoredNotification[],
  now: EpochMs,
): StoredNotification[] {
  const latestBySubject = new Map(
    backlog.map(notification => [getSubject(notification), notification]),
  );
  return [...latestBySubject.values()].filter(notification => !isExpired(notification, now));
}
