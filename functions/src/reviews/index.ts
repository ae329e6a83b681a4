import {getReviewEligibility} from './eligibility';
import {replyToReview} from './replyToReview';
import {submitReview} from './submitReview';

export const REVIEW_CALLABLES = {getReviewEligibility, submitReview, replyToReview};
