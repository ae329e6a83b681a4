export const REVIEW_CALLABLES = {};
