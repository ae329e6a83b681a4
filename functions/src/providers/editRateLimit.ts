import {HOUR_MS} from '@havali/domain';
import type {RateLimit} from '../core/rateLimit';

/** Each edit can rewrite shards that other providers share and that every app downloads again. */
export const EDIT_RATE_LIMIT: RateLimit = {name: 'editProvider', maxCount: 60, windowMs: HOUR_MS};
