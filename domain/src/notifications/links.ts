import {LINK_PREFIX} from '../links';
import type {NotificationContent} from './models';

export function createFollowUpLink(followUpId: string): string {
  return `${LINK_PREFIX}follow-up/${followUpId}`;
}

export function createAgendaEntryLink(entryId: string): string {
  return `${LINK_PREFIX}agenda-entry/${entryId}`;
}

/** Returns the link that a tap on the notification opens. */
export function createNotificationLink(content: NotificationContent): string {
  if ('agendaEntry' in content) {
    return createAgendaEntryLink(content.agendaEntry.id);
  }
  if ('followUp' in content) {
    return createFollowUpLink(content.followUp.id);
  }
  return `${LINK_PREFIX}${content.kind === 'supportReplied' ? 'support' : 'dashboard'}`;
}
