import {z} from 'zod';
import {createTextSchema, epochMsSchema, idSchema} from '../schemas';
import {
  RATING_RANGE,
  REVIEW_REPLY_LENGTH,
  REVIEW_TEXT_LENGTH,
  type Review,
  type ReviewEligibility,
} from './models';

export const reviewFormSchema = z.object({
  rating: z.int().min(RATING_RANGE.min).max(RATING_RANGE.max),
  text: createTextSchema(REVIEW_TEXT_LENGTH),
});

export const replyFormSchema = z.object({reply: createTextSchema(REVIEW_REPLY_LENGTH)});

export const REVIEW_CALLABLE_SCHEMAS = {
  getReviewEligibility: z.object({providerId: idSchema}),
  submitReview: reviewFormSchema.extend({providerId: idSchema}),
  replyToReview: replyFormSchema.extend({
    reviewId: idSchema,
    /** The `editedAt` of the review that the provider read; null if it had none. */
    seenEditedAt: epochMsSchema.nullish(),
  }),
  deleteReply: z.object({reviewId: idSchema}),
};

export interface ReviewCallableResults {
  getReviewEligibility: ReviewEligibility;
  submitReview: Review;
  replyToReview: void;
  deleteReply: void;
}
