import {HOUR_MS} from '@havali/domain';
import type {RateLimit} from '../core/rateLimit';

/** Counts one user's creations, edits and proposals. Cancellations are exempt. */
export const FOLLOW_UP_CHANGE_LIMIT: RateLimit = {
  name: 'followUpChange',
  maxCount: 20,
  windowMs: HOUR_MS,
};
