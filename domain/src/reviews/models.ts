import type {ErrorCode} from '../errors';
import type {EpochMs} from '../time/durations';

export const RATING_RANGE = {min: 1, max: 5};
export const REVIEW_TEXT_LENGTH = {min: 10, max: 1000};
export const REVIEW_REPLY_LENGTH = {min: 1, max: 1000};

export interface Review {
  id: string;
  providerId: string;
  /** Null, as is `authorName`, after the author's account is deleted. */
  authorId: string | null;
  authorName: string | null;
  rating: number;
  text: string;
  reply: string | null;
  /** Present while `reply` answers an earlier rating or text. */
  isReplyOutdated?: true;
  hidden: boolean;
  isEdited: boolean;
  /** The time of the latest edit, if one is recorded. */
  editedAt?: EpochMs;
  hasDoneFollowUp: boolean;
  createdAt: EpochMs;
}

/** The error code with which `submitReview` refuses the caller. */
export type ReviewRefusalReason = Extract<
  ErrorCode,
  'ownProfile' | 'providerUnavailable' | 'contactRequired'
>;

export interface ReviewEligibility {
  /** Null when the caller may submit a review. */
  refusalReason: ReviewRefusalReason | null;
  /** The caller's review of this provider, which a submission would edit. */
  existingReview: Review | null;
}
