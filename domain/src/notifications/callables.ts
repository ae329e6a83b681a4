import {z} from 'zod';
import {revisionSchema} from '../followUps/callables';
import {createIdListSchema, idSchema} from '../schemas';
import {MAX_ALARM_COUNT} from './alarms';

export const MAX_ACKNOWLEDGED_ID_COUNT = 100;

const reportedAlarmSchema = z.object({followUpId: idSchema, revision: revisionSchema});

export type ReportedAlarm = z.output<typeof reportedAlarmSchema>;

export const NOTIFICATION_CALLABLE_SCHEMAS = {
  acknowledgeNotifications: z.object({
    ids: createIdListSchema({min: 1, max: MAX_ACKNOWLEDGED_ID_COUNT}),
  }),
  /** `alarms` is every alarm that the phone holds; it replaces the caller's previous report. */
  reportAlarms: z.object({alarms: z.array(reportedAlarmSchema).max(MAX_ALARM_COUNT)}),
};

export interface NotificationCallableResults {
  acknowledgeNotifications: void;
  reportAlarms: void;
}
