import {acknowledgeNotifications} from './acknowledgeNotifications';
import {checkNotifications} from './checkNotifications';
import {sendFallbackSms} from './sendFallbackSms';

export const NOTIFICATION_CALLABLES = {acknowledgeNotifications, checkNotifications};

export const NOTIFICATION_TASKS = {
  sendFallbackSms: {schedule: 'every 1 minutes', run: sendFallbackSms},
};
