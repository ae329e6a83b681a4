import {z} from 'zod';
import {createTextSchema, createTitleSchema, epochMsSchema, idSchema} from '../schemas';
import {FOLLOW_UP_NOTE_LENGTH, FOLLOW_UP_TITLE_LENGTH, LEAD_MINUTES_OPTIONS} from './models';

/** The range of `scheduledAt` depends on the clock, so `findScheduleError` checks it separately. */
export const followUpFormSchema = z.object({
  title: createTitleSchema(FOLLOW_UP_TITLE_LENGTH),
  note: createTextSchema(FOLLOW_UP_NOTE_LENGTH),
  scheduledAt: epochMsSchema,
  leadMinutes: z.literal(LEAD_MINUTES_OPTIONS),
});

export type FollowUpFormValues = z.output<typeof followUpFormSchema>;

const revisionSchema = z.int().positive();

const followUpIdSchema = z.object({id: idSchema});

/** `revision` is the one that the caller saw; any other stored value fails with `staleRevision`. */
const followUpRevisionSchema = followUpIdSchema.extend({revision: revisionSchema});

export const FOLLOW_UP_CALLABLE_SCHEMAS = {
  checkFollowUpEligibility: z.object({providerId: idSchema}),
  createFollowUp: followUpFormSchema.extend({id: idSchema, providerId: idSchema}),
  editFollowUp: followUpFormSchema.extend(followUpRevisionSchema.shape),
  confirmFollowUp: followUpRevisionSchema,
  declineFollowUp: followUpIdSchema,
  cancelFollowUp: followUpIdSchema,
  markFollowUpDone: followUpIdSchema,
  acknowledgeTimeChange: followUpRevisionSchema,
};

export type FollowUpCallableResults = Record<keyof typeof FOLLOW_UP_CALLABLE_SCHEMAS, void>;
