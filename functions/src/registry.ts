import type {CallableName} from '@havali/domain';
import {ACCOUNT_CALLABLES} from './accounts';
import {ADMIN_CALLABLES} from './admin';
import {CONTACT_CALLABLES} from './contacts';
import type {Callable} from './core/callable';
import type {ScheduledJob} from './core/scheduledJob';
import {DELETION_CALLABLES, DELETION_JOBS} from './deletion';
import {FOLLOW_UP_CALLABLES, FOLLOW_UP_JOBS} from './followUps';
import {MEDIA_CALLABLES, MEDIA_JOBS} from './media';
import {MODERATION_CALLABLES} from './moderation';
import {NOTIFICATION_CALLABLES, NOTIFICATION_JOBS} from './notifications';
import {PROVIDER_CALLABLES} from './providers';
import {REVIEW_CALLABLES} from './reviews';
import {SUPPORT_CALLABLES} from './support';

export const CALLABLES: {[Name in CallableName]: Callable<Name>} = {
  ...ACCOUNT_CALLABLES,
  ...ADMIN_CALLABLES,
  ...CONTACT_CALLABLES,
  ...DELETION_CALLABLES,
  ...FOLLOW_UP_CALLABLES,
  ...MEDIA_CALLABLES,
  ...MODERATION_CALLABLES,
  ...NOTIFICATION_CALLABLES,
  ...PROVIDER_CALLABLES,
  ...REVIEW_CALLABLES,
  ...SUPPORT_CALLABLES,
};

export const SCHEDULED_JOBS: Record<string, ScheduledJob> = {
  ...DELETION_JOBS,
  ...FOLLOW_UP_JOBS,
  ...MEDIA_JOBS,
  ...NOTIFICATION_JOBS,
};
