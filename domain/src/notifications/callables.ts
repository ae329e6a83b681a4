import {z} from 'zod';
import type {AgendaEntry} from '../agenda/models';
import type {FollowUp} from '../followUps/models';
import {createIdListSchema} from '../schemas';
import type {EpochMs} from '../time/durations';
import type {StoredNotification} from './models';

export const MAX_ACKNOWLEDGED_ID_COUNT = 100;
export const MAX_LINKED_FOLLOW_UP_COUNT = 100;

/** Everything that a closed app needs when an alarm starts it. */
export interface NotificationCheck {
  /** Every reminder that was due by this time has been dispatched. */
  serverTime: EpochMs;
  areNotificationsEnabled: boolean;
  /** The unacknowledged notifications, oldest first. */
  notifications: StoredNotification[];
  upcomingFollowUps: FollowUp[];
  upcomingAgendaEntries: AgendaEntry[];
  /** Omits the ids that are deleted or belong to other users. */
  linkedFollowUps: FollowUp[];
}

export const NOTIFICATION_CALLABLE_SCHEMAS = {
  acknowledgeNotifications: z.object({
    ids: createIdListSchema({min: 1, max: MAX_ACKNOWLEDGED_ID_COUNT}),
  }),
  /** `linkedFollowUpIds` are the follow-ups that have an event in the phone's calendar. */
  checkNotifications: z.object({
    linkedFollowUpIds: createIdListSchema({min: 0, max: MAX_LINKED_FOLLOW_UP_COUNT}),
  }),
};

export interface NotificationCallableResults {
  acknowledgeNotifications: void;
  checkNotifications: NotificationCheck;
}
