import {acknowledgeNotifications} from './acknowledgeNotifications';
import {reportAlarms} from './alarmReports';
import {sendFallbackSms} from './sendFallbackSms';

export const NOTIFICATION_CALLABLES = {acknowledgeNotifications, reportAlarms};

export const NOTIFICATION_TASKS = {
  sendFallbackSms: {schedule: 'every 1 minutes', run: sendFallbackSms},
};
