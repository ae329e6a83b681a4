import type {z} from 'zod';
import {ACCOUNT_CALLABLE_SCHEMAS, type AccountCallableResults} from './accounts/callables';
import {ADMIN_CALLABLE_SCHEMAS, type AdminCallableResults} from './admin/callables';
import {AGENDA_CALLABLE_SCHEMAS, type AgendaCallableResults} from './agenda/callables';
import {CONTACT_CALLABLE_SCHEMAS, type ContactCallableResults} from './contacts/callables';
import {DELETION_CALLABLE_SCHEMAS, type DeletionCallableResults} from './deletion/callables';
import {FOLLOW_UP_CALLABLE_SCHEMAS, type FollowUpCallableResults} from './followUps/callables';
import {MEDIA_CALLABLE_SCHEMAS, type MediaCallableResults} from './media/callables';
import {MODERATION_CALLABLE_SCHEMAS, type ModerationCallableResults} from './moderation/callables';
import {
  NOTIFICATION_CALLABLE_SCHEMAS,
  type NotificationCallableResults,
} from './notifications/callables';
import {PROVIDER_CALLABLE_SCHEMAS, type ProviderCallableResults} from './providers/callables';
import {REVIEW_CALLABLE_SCHEMAS, type ReviewCallableResults} from './reviews/callables';
import {SUPPORT_CALLABLE_SCHEMAS, type SupportCallableResults} from './support/callables';
import {SYSTEM_CALLABLE_SCHEMAS, type SystemCallableResults} from './system/callables';

/** The input schema of every callable, by name. */
export const CALLABLE_SCHEMAS = {
  ...ACCOUNT_CALLABLE_SCHEMAS,
  ...ADMIN_CALLABLE_SCHEMAS,
  ...AGENDA_CALLABLE_SCHEMAS,
  ...CONTACT_CALLABLE_SCHEMAS,
  ...DELETION_CALLABLE_SCHEMAS,
  ...FOLLOW_UP_CALLABLE_SCHEMAS,
  ...MEDIA_CALLABLE_SCHEMAS,
  ...MODERATION_CALLABLE_SCHEMAS,
  ...NOTIFICATION_CALLABLE_SCHEMAS,
  ...PROVIDER_CALLABLE_SCHEMAS,
  ...REVIEW_CALLABLE_SCHEMAS,
  ...SUPPORT_CALLABLE_SCHEMAS,
  ...SYSTEM_CALLABLE_SCHEMAS,
};

type CallableResults = AccountCallableResults &
  AdminCallableResults &
  AgendaCallableResults &
  ContactCallableResults &
  DeletionCallableResults &
  FollowUpCallableResults &
  MediaCallableResults &
  ModerationCallableResults &
  NotificationCallableResults &
  ProviderCallableResults &
  ReviewCallableResults &
  SupportCallableResults &
  SystemCallableResults;

export type CallableName = keyof typeof CALLABLE_SCHEMAS;

/** What a client sends. */
export type CallableInput<Name extends CallableName> = z.input<(typeof CALLABLE_SCHEMAS)[Name]>;

/** What the handler receives after validation and normalization. */
export type ParsedInput<Name extends CallableName> = z.output<(typeof CALLABLE_SCHEMAS)[Name]>;

export type CallableResult<Name extends CallableName> = CallableResults[Name];
