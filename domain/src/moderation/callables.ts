import {z} from 'zod';
import {createTextSchema, emptyInputSchema, idSchema} from '../schemas';
import {
  CONTENT_KINDS,
  REPORT_REASONS,
  REPORT_TARGET_KINDS,
  REPORT_TEXT_LENGTH,
  type PublicContent,
  type ReportDetails,
} from './models';

export const reportFormSchema = z.object({
  reason: z.enum(REPORT_REASONS),
  text: createTextSchema(REPORT_TEXT_LENGTH),
});

export const MODERATION_CALLABLE_SCHEMAS = {
  blockCustomer: z.object({followUpId: idSchema}),
  unblockCustomer: z.object({blockId: idSchema}),
  submitReport: reportFormSchema.extend({
    targetKind: z.enum(REPORT_TARGET_KINDS),
    targetId: idSchema,
    text: reportFormSchema.shape.text.nullish(),
  }),
  listReports: emptyInputSchema,
  closeReport: z.object({reportId: idSchema}),
  setReviewHidden: z.object({reviewId: idSchema, hidden: z.boolean()}),
  listPublicContent: z.object({providerId: idSchema}),
  removeContent: z.object({kind: z.enum(CONTENT_KINDS), id: idSchema}),
};

export interface ModerationCallableResults {
  blockCustomer: void;
  unblockCustomer: void;
  submitReport: void;
  listReports: ReportDetails[];
  closeReport: void;
  setReviewHidden: void;
  listPublicContent: PublicContent[];
  /** `authorId` is null when the content's author has deleted their account. */
  removeContent: {authorId: string | null};
}
