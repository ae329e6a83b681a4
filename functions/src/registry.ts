import type {CallableName} from '@havali/domain';
import {ACCOUNT_CALLABLES} from './accounts';
import {ADMIN_CALLABLES, ADMIN_TASKS} from './admin';
import {AGENDA_CALLABLES, AGENDA_TASKS} from './agenda';
import {CONTACT_CALLABLES} from './contacts';
import type {Callable} from './core/callable';
import type {ScheduledTask} from './core/scheduledTask';
import {DELETION_CALLABLES, DELETION_TASKS} from './deletion';
import {FOLLOW_UP_CALLABLES, FOLLOW_UP_TASKS} from './followUps';
import {MEDIA_CALLABLES, MEDIA_TASKS} from './media';
import {MODERATION_CALLABLES} from './moderation';
import {NOTIFICATION_CALLABLES, NOTIFICATION_TASKS} from './notifications';
import {PROVIDER_CALLABLES} from './providers';
import {REVIEW_CALLABLES, REVIEW_TASKS} from './reviews';
import {SUPPORT_CALLABLES} from './support';
import {SYSTEM_CALLABLES} from './system';

export const CALLABLES: {[Name in CallableName]: Callable<Name>} = {
  ...ACCOUNT_CALLABLES,
  ...ADMIN_CALLABLES,
  ...AGENDA_CALLABLES,
  ...CONTACT_CALLABLES,
  ...DELETION_CALLABLES,
  ...FOLLOW_UP_CALLABLES,
  ...MEDIA_CALLABLES,
  ...MODERATION_CALLABLES,
  ...NOTIFICATION_CALLABLES,
  ...PROVIDER_CALLABLES,
  ...REVIEW_CALLABLES,
  ...SUPPORT_CALLABLES,
  ...SYSTEM_CALLABLES,
};

export const SCHEDULED_TASKS: Record<string, ScheduledTask> = {
  ...ADMIN_TASKS,
  ...AGENDA_TASKS,
  ...DELETION_TASKS,
  ...FOLLOW_UP_TASKS,
  ...MEDIA_TASKS,
  ...NOTIFICATION_TASKS,
  ...REVIEW_TASKS,
};
