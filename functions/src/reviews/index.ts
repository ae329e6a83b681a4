import {countDueFollowUps} from './doneFollowUpCount';
import {getReviewEligibility} from './eligibility';
import {deleteReply, replyToReview} from './replyToReview';
import {submitReview} from './submitReview';

export const REVIEW_CALLABLES = {getReviewEligibility, submitReview, replyToReview, deleteReply};

export const REVIEW_TASKS = {
  countDueFollowUps: {schedule: 'every 1 minutes', run: countDueFollowUps},
};
