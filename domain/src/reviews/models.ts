import type {EpochMs} from '../time/durations';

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
  hidden: boolean;
  isEdited: boolean;
  hasDoneFollowUp: boolean;
  createdAt: EpochMs;
}
