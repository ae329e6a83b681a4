import {MAX_LINKED_FOLLOW_UP_COUNT, type FollowUp} from '@havali/domain';
import {useFollowUpStore} from '../../store/followUpStore';
import {getUserId} from '../../store/sessionStore';
import {requestCheck} from '../notifications/requestCheck';
import type {SyncContext} from '../syncContext';
import {syncCalendarEvent} from './calendarEvents';

/** Returns the follow-ups that have a calendar event, up to the number that one check accepts. */
export function listLinkedFollowUpIds(): string[] {
  const {calendarLinks} = useFollowUpStore.getState();
  return Object.keys(calendarLinks).slice(0, MAX_LINKED_FOLLOW_UP_COUNT);
}

/** An id in `linkedIds` that `followUps` lacks counts as deleted. Never rejects. */
export async function syncLinkedEvents(
  {services, reportError}: SyncContext,
  linkedIds: string[],
  followUps: FollowUp[],
): Promise<void> {
  for (const linkedId of linkedIds) {
    const followUp = followUps.find(({id}) => id === linkedId) ?? null;
    await syncCalendarEvent(services.calendar, linkedId, followUp).catch(reportError);
  }
}

/** Asks the server instead of the listeners, whose connection a suspension interrupts. */
export async function refreshLinkedEvents(sync: SyncContext): Promise<void> {
  const userId = getUserId();
  const linkedIds = listLinkedFollowUpIds();
  if (userId === null || linkedIds.length === 0) {
    return;
  }
  const check = await requestCheck(sync, linkedIds);
  if (check !== null && getUserId() === userId) {
    await syncLinkedEvents(sync, linkedIds, check.linkedFollowUps);
  }
}
