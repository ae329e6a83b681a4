import type {Review} from '../reviews/models';
import type {EpochMs} from '../time/durations';

export const REPORT_TEXT_LENGTH = {min: 0, max: 500};
export const REPORT_TARGET_KINDS = ['review', 'provider'] as const;
export const REPORT_REASONS = ['offensive', 'falseInformation', 'spam', 'fraud', 'other'] as const;

/** Every public text and image that a user supplies. */
export const CONTENT_KINDS = [
  'name',
  'photo',
  'description',
  'license',
  'portfolioPhoto',
  'caption',
  'reviewText',
  'reviewerName',
  'reply',
] as const;

export type ContentKind = (typeof CONTENT_KINDS)[number];
export type ReportReason = (typeof REPORT_REASONS)[number];

/** Stops a customer from registering follow-ups with a provider. Only that provider can read it. */
export interface Block {
  id: string;
  providerUserId: string;
  /** Null, as is `customerName`, after the customer's account is deleted. */
  customerId: string | null;
  customerName: string | null;
  createdAt: EpochMs;
}

export interface Report {
  id: string;
  /** The reported provider, or the provider that the reported review is about. */
  providerId: string;
  /** Null when the provider itself is reported. */
  reviewId: string | null;
  /** Null after the reporter's account is deleted, which also empties `text`. */
  reporterId: string | null;
  reason: ReportReason;
  text: string;
  status: 'Open' | 'Closed';
  createdAt: EpochMs;
}

/** A report with the current state of its target; a deleted target is null. */
export interface ReportDetails extends Report {
  providerName: string | null;
  review: Review | null;
}

export interface PublicContent {
  kind: ContentKind;
  /** The id of the provider, license, portfolio item or review that holds the content. */
  id: string;
  /** The text, or a signed URL of the image. */
  value: string;
}
