import type {FollowUp, LeadMinutes} from '../followUps/models';
import type {EpochMs} from '../time/durations';

export const AGENDA_CUSTOMER_NAME_LENGTH = {min: 0, max: 50};

/** A provider's private record of a visit that was agreed outside the app. Its texts can be empty. */
export interface AgendaEntry {
  id: string;
  userId: string;
  title: string;
  customerName: string;
  customerPhone: string;
  addressText: string;
  scheduledAt: EpochMs;
  leadMinutes: LeadMinutes;
  /** The time of the reminder that the server has yet to send, if there is one. */
  reminderDueAt: EpochMs | null;
}

export type AgendaItem = FollowUp | AgendaEntry;

export function isAgendaEntry(item: AgendaItem): item is AgendaEntry {
  return !('state' in item);
}
