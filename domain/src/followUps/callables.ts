import {z} from 'zod';
import {tomanAmountSchema} from '../providers/prices/schemas';
import {
  coordinatesSchema,
  createTextSchema,
  createTitleSchema,
  epochMsSchema,
  idSchema,
} from '../schemas';
import {
  ADDRESS_TEXT_LENGTH,
  CLOSURE_REASONS,
  FOLLOW_UP_NOTE_LENGTH,
  FOLLOW_UP_TITLE_LENGTH,
  LEAD_MINUTES_OPTIONS,
  SERIES_INTERVAL_DAY_COUNTS,
  SERIES_VISIT_COUNT,
} from './models';

export const addressSchema = z.object({
  district: z.object({cityId: idSchema, id: idSchema}).nullable(),
  text: createTitleSchema(ADDRESS_TEXT_LENGTH),
  position: coordinatesSchema.nullable(),
});

export type AddressValues = z.output<typeof addressSchema>;

export const recurrenceSchema = z.object({
  intervalDayCount: z.literal(SERIES_INTERVAL_DAY_COUNTS),
  visitCount: z.int().min(SERIES_VISIT_COUNT.min).max(SERIES_VISIT_COUNT.max),
});

export type Recurrence = z.output<typeof recurrenceSchema>;

/** The range of `scheduledAt` depends on the clock, so `findScheduleError` checks it separately. */
export const followUpFormSchema = z.object({
  title: createTitleSchema(FOLLOW_UP_TITLE_LENGTH),
  note: createTextSchema(FOLLOW_UP_NOTE_LENGTH),
  scheduledAt: epochMsSchema,
  leadMinutes: z.literal(LEAD_MINUTES_OPTIONS),
  // An edit that omits one of these keeps its stored value.
  address: addressSchema.nullish(),
  amountToman: tomanAmountSchema.nullish(),
});

export type FollowUpFormValues = z.output<typeof followUpFormSchema>;

const revisionSchema = z.int().positive();

const followUpIdSchema = z.object({id: idSchema});

/** `revision` is the one that the caller saw; any other stored value fails with `staleRevision`. */
const followUpRevisionSchema = followUpIdSchema.extend({revision: revisionSchema});

const closureSchema = followUpIdSchema.extend({
  reason: z.enum([...CLOSURE_REASONS.customer, ...CLOSURE_REASONS.provider]).nullish(),
});

export const FOLLOW_UP_CALLABLE_SCHEMAS = {
  checkFollowUpEligibility: z.object({providerId: idSchema}),
  checkOtherPartyNotifications: followUpIdSchema,
  createFollowUp: followUpFormSchema.extend({
    id: idSchema,
    providerId: idSchema,
    categoryId: idSchema.nullish(),
    recurrence: recurrenceSchema.nullish(),
  }),
  editFollowUp: followUpFormSchema.extend(followUpRevisionSchema.shape),
  confirmFollowUp: followUpRevisionSchema,
  declineFollowUp: closureSchema,
  /** Without `isSeriesEnd`, cancelling a Confirmed visit of a series skips that visit. */
  cancelFollowUp: closureSchema.extend({isSeriesEnd: z.boolean().nullish()}),
  proposeFollowUpTime: followUpRevisionSchema.extend({proposedTime: epochMsSchema}),
  acceptProposedTime: followUpIdSchema.extend({proposedTime: epochMsSchema}),
  markFollowUpDone: followUpIdSchema,
  acknowledgeTimeChange: followUpRevisionSchema,
};

export type FollowUpCallableResults = Record<
  Exclude<keyof typeof FOLLOW_UP_CALLABLE_SCHEMAS, 'checkOtherPartyNotifications'>,
  void
> & {checkOtherPartyNotifications: {areNotificationsEnabled: boolean}};
